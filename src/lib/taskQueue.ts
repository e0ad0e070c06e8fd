/** Returns a function that runs each task after the previous one has resolved or rejected. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

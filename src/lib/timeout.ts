/** Settles like `promise`, or resolves with `timeoutValue` once `timeoutMs` has passed. */
export function resolveWithTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  timeoutValue: T,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns a function whose overlapping calls share one run of `operation`. */
export function createSingleFlight<T>(operation: () => Promise<T>): () => Promise<T> {
  let runningOperation: Promise<T> | null = null;
  return () => {
    runningOperation ??= operation().finally(() => {
      runningOperation = null;
    });
    return runningOperation;
  };
}

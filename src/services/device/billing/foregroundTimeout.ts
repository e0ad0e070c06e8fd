import { AppState } from 'react-native';

/**
 * Like `resolveWithTimeout`, but `timeoutMs` must pass with the app continuously active. A store sheet
 * or a payment app deactivates the app, so the user can take any length of time there.
 */
export function resolveWithTimeoutForegroundTime<T>(
  promise: Promise<T>,
  timeoutMs: number,
  timeoutValue: T,
): Promise<T> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscription = AppState.addEventListener('change', restartTimer);

    function stopWaiting() {
      clearTimeout(timer);
      subscription.remove();
    }

    function restartTimer(appState: string) {
      clearTimeout(timer);
      if (appState === 'background' || appState === 'inactive') return;
      timer = setTimeout(() => {
        stopWaiting();
        resolve(timeoutValue);
      }, timeoutMs);
    }

    restartTimer(AppState.currentState);
    promise.then(resolve, reject).finally(stopWaiting);
  });
}

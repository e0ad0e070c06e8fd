import { useRef, useState } from 'react';
import { showErrorToast } from '../components/shared/toast';
import { logError } from '../lib/logError';

/** Ignores calls made while `action` is running, and shows `errorMessage` if it rejects. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  errorMessage: string,
) {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state change has rendered.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      logError(error);
      showErrorToast(errorMessage);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning] as const;
}

import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns a function to call on each press. It is true for the second press of a double tap. */
export function useDoubleTapCheck() {
  const lastPressTime = useRef(0);

  return function isDoubleTap(): boolean {
    const elapsedMs = Date.now() - lastPressTime.current;
    lastPressTime.current = Date.now();
    return elapsedMs < DOUBLE_TAP_INTERVAL_MS;
  };
}

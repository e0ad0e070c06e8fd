import { useEffect } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { logError } from '../../lib/logError';
import { useCalculator, useSetting, useStores } from '../../state/AppContext';

const PROMPT_DELAY_MS = 1_500;

/** Mounted with the first result. If iOS withholds its prompt, the next foreground asks again. */
export function TrackingRequest() {
  const { tracking } = useStores();
  const isUnasked = useSetting('trackingStatus') === 'unasked';
  const isAppActive = useIsAppActive();
  const isDragging = useCalculator((state) => state.isDragging);
  const isTyping = useIsKeyboardOpen();
  const canAsk = isUnasked && isAppActive && !isDragging && !isTyping;

  useEffect(() => {
    if (!canAsk) return;
    const timer = setTimeout(
      () => tracking.getState().requestConsent().catch(logError),
      PROMPT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [canAsk, tracking]);

  return null;
}

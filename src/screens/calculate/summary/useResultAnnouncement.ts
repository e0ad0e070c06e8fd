import { useEffect } from 'react';
import { announceMessage } from '../../../hooks/useAnnouncement';
import { getProjection } from '../../../lib/calculations/projection';
import { describeResult } from '../../../lib/format/result';
import { useStores } from '../../../state/AppContext';

/** Speaks the result once an edit has settled, not on every frame of a drag. */
export function useResultAnnouncement(): void {
  const { calculator } = useStores();
  useEffect(
    () =>
      calculator.subscribe(({ settledInputs, isTouched }, previous) => {
        if (!isTouched || settledInputs === previous.settledInputs) return;
        const { label, headline } = describeResult(settledInputs, getProjection(settledInputs));
        announceMessage(`${label}: ${headline}`);
      }),
    [calculator],
  );
}

import { type CappedCollection, FREE_CAPS } from '../lib/limits';
import { useSetting } from '../state/AppContext';

const NOUNS: Record<CappedCollection, string> = { savedPlans: 'plans', trackedSips: 'SIPs' };

/** "7 of 10 free plans", or nothing for a Pro user or an empty list. */
export function useCapLabel(collection: CappedCollection, rowCount: number): string | undefined {
  const isPro = useSetting('isPro');
  const cap = FREE_CAPS[collection];
  if (isPro || rowCount === 0) return undefined;
  if (rowCount > cap) return `${rowCount} ${NOUNS[collection]} · Free includes ${cap}`;
  return `${rowCount} of ${cap} free ${NOUNS[collection]}`;
}

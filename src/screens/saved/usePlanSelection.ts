import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { playHaptic } from '../../components/shared/haptics';
import { showErrorToast, showToast } from '../../components/shared/toast';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { MAX_COMPARED_PLAN_COUNT, MIN_COMPARED_PLAN_COUNT } from '../../lib/limits';
import { usePlans, useSetting } from '../../state/AppContext';

/** The plans picked for Compare. `selectedIds` is null outside selection mode. */
export function usePlanSelection() {
  const planCount = usePlans((state) => state.rows.length);
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  const selectedIds = useSetting('isPro') ? pickedIds : null;
  const endSelection = useCallback(() => setPickedIds(null), []);

  useHardwareBack(endSelection, selectedIds !== null);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  function startSelection() {
    if (planCount >= MIN_COMPARED_PLAN_COUNT) setPickedIds([]);
    else showToast(`Save at least ${MIN_COMPARED_PLAN_COUNT} plans to compare them.`);
  }

  function togglePlan(id: string) {
    const ids = selectedIds ?? [];
    const nextIds = ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
    if (nextIds.length > MAX_COMPARED_PLAN_COUNT) {
      showErrorToast(`You can compare up to ${MAX_COMPARED_PLAN_COUNT} plans.`);
      return;
    }
    playHaptic('selection');
    setPickedIds(nextIds);
  }

  return { selectedIds, startSelection, endSelection, togglePlan };
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { CappedCollection } from '../lib/limits';
import type { PaywallReason } from '../navigation/routes';
import { useStores } from '../state/AppContext';

/** Returns a function that opens the Paywall and runs `action` if the user comes back with Pro. */
export function usePaywall() {
  const navigation = useNavigation();
  const { settings } = useStores();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (settings.getState().settings.isPro) action?.();
    }, [settings]),
  );

  return function openPaywall(reason: PaywallReason, action: () => void) {
    pendingAction.current = action;
    navigation.navigate('Paywall', { reason });
  };
}

/** Returns a function that runs `action`, by way of the Paywall if `collection` is at its cap. */
export function useCappedAction(collection: CappedCollection, action: () => void) {
  const openPaywall = usePaywall();
  const { settings, plans, sips } = useStores();

  return function runCappedAction() {
    const { rows } = (collection === 'savedPlans' ? plans : sips).getState();
    if (rows.length < settings.getState().getCaps()[collection]) action();
    else openPaywall(collection, action);
  };
}

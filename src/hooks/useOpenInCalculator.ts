import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { pickPlanInputs } from '../lib/plans';
import { useCalculator } from '../state/AppContext';
import type { PlanInputs } from '../types/models';

export function useOpenInCalculator() {
  const navigation = useNavigation();
  const replaceInputs = useCalculator((state) => state.replaceInputs);

  return useCallback(
    (inputs: PlanInputs, planId: string | null) => {
      replaceInputs(pickPlanInputs(inputs), planId);
      navigation.navigate('Tabs', { screen: 'Calculate', params: { openedAt: Date.now() } });
    },
    [navigation, replaceInputs],
  );
}

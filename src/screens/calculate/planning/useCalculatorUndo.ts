import { showToast } from '../../../components/shared/toast';
import { useStores } from '../../../state/AppContext';
import type { CalculatorSnapshot } from '../../../state/calculatorStore';

/** Returns a function that offers to restore `snapshot` until the inputs next change. */
export function useCalculatorUndo() {
  const { calculator } = useStores();

  return function offerUndo(message: string, snapshot: CalculatorSnapshot) {
    const { restoreSnapshot } = calculator.getState();
    const hideToast = showToast(message, {
      label: 'Undo',
      onPress: () => restoreSnapshot(snapshot),
    });
    const unsubscribe = calculator.subscribe(({ inputs }, previous) => {
      if (inputs === previous.inputs) return;
      unsubscribe();
      hideToast();
    });
  };
}

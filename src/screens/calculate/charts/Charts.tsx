import { useEffect, useState } from 'react';
import { throttle } from 'throttle-debounce';
import { useStores } from '../../../state/AppContext';
import { DonutCard } from './DonutCard';
import { GrowthCard } from './GrowthCard';

/** Drawing the charts costs more than everything else in a slider move. */
const DRAG_REDRAW_INTERVAL_MS = 150;

function useChartInputs() {
  const { calculator } = useStores();
  const [inputs, setInputs] = useState(calculator.getState().inputs);

  useEffect(() => {
    const copyInputs = () => setInputs(calculator.getState().inputs);
    const copyInputsThrottled = throttle(DRAG_REDRAW_INTERVAL_MS, copyInputs);
    const unsubscribe = calculator.subscribe(({ isDragging }) => {
      if (isDragging) copyInputsThrottled();
      else copyInputs();
    });
    return () => {
      unsubscribe();
      copyInputsThrottled.cancel();
    };
  }, [calculator]);

  return inputs;
}

export function Charts() {
  const inputs = useChartInputs();
  return (
    <>
      <DonutCard inputs={inputs} />
      <GrowthCard inputs={inputs} />
    </>
  );
}

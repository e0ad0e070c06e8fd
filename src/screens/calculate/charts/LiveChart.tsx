import { type ComponentType, memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { debounce, throttle } from 'throttle-debounce';
import { useStores } from '../../../state/AppContext';
import type { PlanInputs } from '../../../types/models';

const DRAG_REDRAW_INTERVAL_MS = 160;

interface LiveChartProps {
  Chart: ComponentType<{ inputs: PlanInputs }>;
  /** The lowest visible y coordinate of the scroll view's content. */
  getViewportBottom(): number;
}

/**
 * Gives `Chart` the calculator's inputs. Drawing a chart costs more than the rest of a slider move,
 * so during a drag it redraws at intervals, and only while it is in view.
 */
export const LiveChart = memo(function LiveChart({ Chart, getViewportBottom }: LiveChartProps) {
  const { calculator } = useStores();
  const [inputs, setInputs] = useState(calculator.getState().inputs);
  const top = useRef(0);

  useEffect(() => {
    const copyInputs = () => setInputs(calculator.getState().inputs);
    // Redrawing together with a slider move, not on a timer of its own, saves a layout pass.
    const copyInputsThrottled = throttle(DRAG_REDRAW_INTERVAL_MS, copyInputs, { noTrailing: true });
    const copyInputsDebounced = debounce(DRAG_REDRAW_INTERVAL_MS, copyInputs);

    const unsubscribe = calculator.subscribe(({ isDragging }) => {
      if (!isDragging) {
        copyInputs();
      } else if (top.current < getViewportBottom()) {
        copyInputsThrottled();
        copyInputsDebounced();
      }
    });
    return () => {
      unsubscribe();
      copyInputsDebounced.cancel();
    };
  }, [calculator, getViewportBottom]);

  return (
    <View
      onLayout={({ nativeEvent }) => {
        top.current = nativeEvent.layout.y;
      }}
    >
      <Chart inputs={inputs} />
    </View>
  );
});

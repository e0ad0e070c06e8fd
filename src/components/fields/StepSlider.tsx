import Slider from '@react-native-community/slider';
import { useEffect, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { throttle } from 'throttle-debounce';
import { findNearestStepIndex, findNextStep, findPreviousStep } from '../../lib/sliderSteps';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { commitFocusedField } from './focusedField';

const RECALCULATION_INTERVAL_MS = 16;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepSliderProps {
  label: string;
  /** What a screen reader says for `value`, with its unit. */
  valueText: string;
  value: number;
  steps: number[];
  onDragStart(): void;
  /** Must keep its identity between renders, because it is throttled. */
  onChange(value: number): void;
  onCommit(value: number): void;
}

/** The native slider moves over indexes of `steps`, since its 32-bit floats cannot hold crores. */
export function StepSlider(props: StepSliderProps) {
  const { label, valueText, value, steps, onDragStart, onChange, onCommit } = props;
  const { colors } = useTheme();
  const throttledChange = useMemo(() => throttle(RECALCULATION_INTERVAL_MS, onChange), [onChange]);
  useEffect(() => () => throttledChange.cancel({ upcomingOnly: true }), [throttledChange]);

  const stepIndex = findNearestStepIndex(steps, value);

  /** A touch that does not move the thumb keeps a typed value that lies between steps. */
  function getValueAt(index: number): number {
    return index === stepIndex ? value : (steps[Math.round(index)] ?? value);
  }

  function stepValue({ nativeEvent }: AccessibilityActionEvent) {
    const findStep = nativeEvent.actionName === 'increment' ? findNextStep : findPreviousStep;
    commitFocusedField();
    onCommit(findStep(steps, value));
  }

  return (
    // The native control can announce only a percentage, so this view stands in for it.
    <View
      accessible
      // role="slider" would not give the adjustable trait on iOS.
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
      style={styles.container}
    >
      <View aria-hidden>
        <Slider
          testID={`${label} slider`}
          tapToSeek
          step={1}
          maximumValue={steps.length - 1}
          value={stepIndex}
          onSlidingStart={() => {
            commitFocusedField();
            onDragStart();
          }}
          onValueChange={(index) => throttledChange(getValueAt(index))}
          onSlidingComplete={(index) => {
            throttledChange.cancel({ upcomingOnly: true });
            onCommit(getValueAt(index));
          }}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.controlTrack}
          thumbTintColor={colors.primary}
          thumbSize={22}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the thumb, so it can overlap the gaps around it.
  container: { height: MIN_TOUCH_SIZE, marginTop: -8, marginBottom: -2 },
  // In a row the native control stretches to this height. On Android it is otherwise about 18.
  slider: { height: MIN_TOUCH_SIZE, flexDirection: 'row' },
});

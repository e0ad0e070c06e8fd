import { type ReactNode, useRef, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';
import { spellOutUnits } from '../../lib/format/rupees';
import { DURATIONS_MS } from '../../theme/metrics';
import { useIsMotionReduced } from '../../theme/ReducedMotionContext';
import { recordPressedControl } from './screenReaderFocus';

const AnimatedPressable = createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  accessibilityLabel: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a labelled button that shows that it was pressed. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps) {
  const ref = useRef<View>(null);
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useIsMotionReduced();

  return (
    <AnimatedPressable
      ref={ref}
      role="button"
      {...pressableProps}
      accessibilityLabel={spellOutUnits(pressableProps.accessibilityLabel)}
      // Android re-enables a view only for false, not for undefined.
      disabled={pressableProps.disabled ?? false}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        recordPressedControl(ref);
        onPress();
      }}
      style={[
        style,
        {
          opacity: isPressed ? 0.75 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: DURATIONS_MS.press,
        },
        pressableProps.disabled && !pressableProps['aria-busy'] && { opacity: 0.5 },
      ]}
    />
  );
}

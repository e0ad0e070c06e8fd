import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransformTransition } from '../../hooks/useTransformTransition';
import { DURATIONS_MS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { playHaptic } from './haptics';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  children: ReactNode;
}

/** The whole row is one switch: a native switch alone is shorter than a touch target. */
export function SwitchRow({ accessibilityLabel, isOn, onChange, children }: SwitchRowProps) {
  const styles = useStyles();
  const transition = useTransformTransition(DURATIONS_MS.indicator);

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      style={styles.row}
    >
      {children}
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            transition,
            { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlTrack,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlThumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));

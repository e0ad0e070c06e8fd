import { View } from 'react-native';
import { commitFocusedField } from '../../components/fields/focusedField';
import { AppText } from '../../components/shared/AppText';
import { playHaptic } from '../../components/shared/haptics';
import { Touchable } from '../../components/shared/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { MODE_LABELS } from '../../lib/format/plan';
import { useCalculator } from '../../state/AppContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { PLAN_MODES } from '../../types/models';

const TRACK_PADDING = 3;

export function ModePicker() {
  const styles = useStyles();
  const { isCompact, isStacked } = useLayout();
  const selectedMode = useCalculator((state) => state.inputs.mode);
  const selectMode = useCalculator((state) => state.selectMode);

  return (
    <View role="radiogroup" accessibilityLabel="Calculator mode" style={styles.track}>
      {PLAN_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={MODE_LABELS[mode]}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => {
              commitFocusedField();
              playHaptic('selection');
              selectMode(mode);
            }}
            style={[
              styles.segment,
              !isCompact && styles.equalWidth,
              isStacked && styles.halfWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="small"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
            >
              {MODE_LABELS[mode]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.control + 2,
    borderWidth: 1,
    borderColor: colors.summaryOutline,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE + SPACING.xs,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control - 2,
  },
  equalWidth: { flexBasis: 0 },
  halfWidth: { flexBasis: '50%' },
  selected: { backgroundColor: colors.primary },
}));

import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Row } from '../../components/shared/Flex';
import { Icon } from '../../components/shared/Icon';
import { InfoRow } from '../../components/shared/ListRow';
import { MODE_ICONS } from '../../components/shared/modeIcons';
import { RowFigure } from '../../components/shared/RowFigure';
import { Touchable } from '../../components/shared/Touchable';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useOpenInCalculator } from '../../hooks/useOpenInCalculator';
import { getPlanDeposits } from '../../lib/calculations/projection';
import { formatDate } from '../../lib/format/dates';
import { MODE_LABELS } from '../../lib/format/plan';
import { formatRupeesShort } from '../../lib/format/rupees';
import { useStores } from '../../state/AppContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import type { SavedPlan } from '../../types/models';
import { PlanOptionsSheet } from './PlanOptionsSheet';

const TRAILING_WIDTH = 36;

function describePlan(plan: SavedPlan): string {
  const { name, mode, finalValue, updatedAt } = plan;
  return `${name}, ${MODE_LABELS[mode]}, ${formatRupeesShort(finalValue)}, updated ${formatDate(updatedAt)}`;
}

function PlanSummary({ plan }: { plan: SavedPlan }) {
  const { monthlyAmount, lumpSum } = getPlanDeposits(plan);
  const deposit = formatRupeesShort(monthlyAmount || lumpSum);
  return (
    <InfoRow
      icon={MODE_ICONS[plan.mode]}
      title={plan.name}
      subtitle={`${MODE_LABELS[plan.mode]} · ${deposit} · ${plan.years}y`}
      trailing={
        <RowFigure
          value={formatRupeesShort(plan.finalValue)}
          caption={formatDate(plan.updatedAt)}
        />
      }
    />
  );
}

export const PlanRow = memo(function PlanRow({ plan }: { plan: SavedPlan }) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const openInCalculator = useOpenInCalculator();
  const deletePlan = useDeleteWithUndo(useStores().plans);

  // The touch that opens or closes the swipe actions must not also open the plan.
  const isSwiped = useRef(false);

  function openPlan() {
    if (!isSwiped.current) openInCalculator(plan, plan.id);
  }

  function renderDeleteButton() {
    return (
      // A screen reader deletes through the options sheet.
      <View aria-hidden>
        <Touchable
          accessibilityLabel={`Delete ${plan.name}`}
          onPress={() => deletePlan(plan)}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" size={22} color="onPrimary" />
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
    >
      <Row style={styles.card}>
        <Touchable
          accessibilityLabel={describePlan(plan)}
          onPress={openPlan}
          style={styles.content}
        >
          <PlanSummary plan={plan} />
        </Touchable>
        <Touchable
          accessibilityLabel={`Options for ${plan.name}`}
          onPress={() => openSheet(<PlanOptionsSheet plan={plan} />)}
          hitSlop={{ left: MIN_TOUCH_SIZE - TRAILING_WIDTH }}
          style={styles.trailing}
        >
          <Icon name="ellipsis-vertical" size={18} color="captionText" />
        </Touchable>
      </Row>
    </Swipeable>
  );
});

interface SelectablePlanRowProps {
  plan: SavedPlan;
  isSelected: boolean;
  onToggle(id: string): void;
}

export function SelectablePlanRow({ plan, isSelected, onToggle }: SelectablePlanRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={describePlan(plan)}
      onPress={() => onToggle(plan.id)}
    >
      <Row style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.content}>
          <PlanSummary plan={plan} />
        </View>
        <View style={styles.trailing}>
          <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'stretch',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  content: { flex: 1, paddingLeft: SPACING.sm, paddingVertical: 2 },
  trailing: { width: TRAILING_WIDTH, alignItems: 'center', justifyContent: 'center' },
  deleteButton: {
    flex: 1,
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.error,
  },
}));

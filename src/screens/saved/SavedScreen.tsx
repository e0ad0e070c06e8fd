import { useNavigation } from '@react-navigation/native';
import { Button, Chip } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { TabHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenList } from '../../components/shared/ScreenList';
import { useCapLabel } from '../../hooks/useCapLabel';
import { useLayout } from '../../hooks/useLayout';
import { MAX_COMPARED_PLAN_COUNT, MIN_COMPARED_PLAN_COUNT } from '../../lib/limits';
import { usePlans, useSetting } from '../../state/AppContext';
import { PlanRow, SelectablePlanRow } from './PlanRow';
import { usePlanSelection } from './usePlanSelection';

export function SavedScreen() {
  const navigation = useNavigation();
  const { isStacked } = useLayout();
  const plans = usePlans((state) => state.rows);
  const isPro = useSetting('isPro');
  const capLabel = useCapLabel('savedPlans', plans.length);
  const { selectedIds, startSelection, endSelection, togglePlan } = usePlanSelection();

  const headerAction = selectedIds ? (
    <Chip label="Cancel" onPress={endSelection} />
  ) : (
    <Chip
      label="Compare"
      icon={isStacked ? undefined : 'git-compare-outline'}
      onPress={startSelection}
    />
  );

  return (
    <Screen
      header={<TabHeader title="Saved" subtitle={capLabel} action={isPro && headerAction} />}
      footer={selectedIds && <CompareButton planIds={selectedIds} />}
    >
      <ScreenList
        data={plans}
        renderItem={({ item }) =>
          selectedIds ? (
            <SelectablePlanRow
              plan={item}
              isSelected={selectedIds.includes(item.id)}
              onToggle={togglePlan}
            />
          ) : (
            <PlanRow plan={item} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            title="No saved plans yet — save one from Calculate."
            message="Give a plan a name and come back to it any time."
          >
            <Button
              label="Go to Calculate"
              icon="calculator-outline"
              onPress={() => navigation.navigate('Tabs', { screen: 'Calculate' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function CompareButton({ planIds }: { planIds: string[] }) {
  const navigation = useNavigation();
  const canCompare = planIds.length >= MIN_COMPARED_PLAN_COUNT;
  return (
    <Button
      label={
        canCompare
          ? `Compare ${planIds.length} plans`
          : `Pick ${MIN_COMPARED_PLAN_COUNT} or ${MAX_COMPARED_PLAN_COUNT} plans`
      }
      isDisabled={!canCompare}
      onPress={() => navigation.navigate('Compare', { planIds })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MODE_ICONS } from '../../components/shared/modeIcons';
import { Notice } from '../../components/shared/Notice';
import { showSuccessToast } from '../../components/shared/toast';
import { PlanNameSheet } from '../../components/sheets/PlanNameSheet';
import { useSheetControls } from '../../components/sheets/SheetHost';
import { getProjection } from '../../lib/calculations/projection';
import { describePlanInputs, MODE_LABELS } from '../../lib/format/plan';
import { formatRupeesShort } from '../../lib/format/rupees';
import { createPlanDetails } from '../../lib/plans';
import { useCalculator, usePlans, useStores } from '../../state/AppContext';

const COMMON_NAMES = ['Retirement', 'New home', 'Education', 'New car', 'Wedding', 'Travel'];
const SUGGESTION_COUNT = 3;

function listUnusedNames(plans: { name: string }[]): string[] {
  const usedNames = new Set(plans.map(({ name }) => name));
  return COMMON_NAMES.filter((name) => !usedNames.has(name)).slice(0, SUGGESTION_COUNT);
}

export function SavePlanSheet() {
  const navigation = useNavigation();
  const { closeSheet } = useSheetControls();
  const { plans, calculator } = useStores();
  const inputs = useCalculator((state) => state.inputs);
  const addPlan = usePlans((state) => state.addRow);
  const [suggestedNames] = useState(() => listUnusedNames(plans.getState().rows));

  async function savePlan(name: string) {
    if ((await addPlan(createPlanDetails(name, inputs))) === 'capReached') {
      closeSheet(() => navigation.navigate('Paywall', { reason: 'savedPlans' }));
      return;
    }
    calculator.getState().closePlan();
    closeSheet();
    showSuccessToast(`Saved “${name}”`);
  }

  return (
    <PlanNameSheet
      title="Save this plan"
      submitLabel="Save plan"
      suggestedNames={suggestedNames}
      onSubmit={savePlan}
    >
      <Notice
        tone="primary"
        icon={MODE_ICONS[inputs.mode]}
        title={`${MODE_LABELS[inputs.mode]} · ${formatRupeesShort(getProjection(inputs).finalValue)}`}
        message={describePlanInputs(inputs)}
      />
    </PlanNameSheet>
  );
}

import { shallow } from 'zustand/shallow';
import { commitFocusedField } from '../../components/fields/focusedField';
import { Caption, Heading } from '../../components/shared/AppText';
import { Chip, IconButton } from '../../components/shared/Button';
import { Column, Row } from '../../components/shared/Flex';
import { Icon } from '../../components/shared/Icon';
import { showSuccessToast } from '../../components/shared/toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createPlanDetails, pickPlanInputs } from '../../lib/plans';
import { useCalculator, usePlans, useStores } from '../../state/AppContext';
import type { SavedPlan } from '../../types/models';

function PlanBar({ plan }: { plan: SavedPlan }) {
  const { calculator, plans } = useStores();
  const isEdited = useCalculator((state) => !shallow(state.inputs, pickPlanInputs(plan)));
  const closePlan = useCalculator((state) => state.closePlan);

  const [updatePlan] = useAsyncAction(async () => {
    commitFocusedField();
    await plans
      .getState()
      .updateRow(plan, createPlanDetails(plan.name, calculator.getState().inputs));
    showSuccessToast(`Updated “${plan.name}”`);
  }, 'Couldn’t update the plan. Please try again.');

  return (
    <Row gap="xs">
      <Icon name="bookmark" />
      <Column style={{ flex: 1 }}>
        {/* One line, so that the sliders do not move when Update appears during a drag. */}
        <Heading numberOfLines={1}>{plan.name}</Heading>
        <Caption color="secondaryText">{isEdited ? 'Edited' : 'Saved plan'}</Caption>
      </Column>
      {isEdited && <Chip label="Update" onPress={updatePlan} />}
      <IconButton label="Close saved plan" icon="close" onPress={closePlan} />
    </Row>
  );
}

/** Names the saved plan that the calculator was opened with. */
export function OpenPlanBar() {
  const openPlanId = useCalculator((state) => state.openPlanId);
  const plan = usePlans((state) => state.rows.find(({ id }) => id === openPlanId));
  return plan && <PlanBar plan={plan} />;
}

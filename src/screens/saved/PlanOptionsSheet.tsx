import { AppText } from '../../components/shared/AppText';
import { ListCard } from '../../components/shared/Card';
import { ActionRow } from '../../components/shared/ListRow';
import { showSuccessToast } from '../../components/shared/toast';
import { PlanNameSheet } from '../../components/sheets/PlanNameSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../../components/sheets/SheetHost';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { describePlanInputs } from '../../lib/format/plan';
import { usePlans, useStores } from '../../state/AppContext';
import type { SavedPlan } from '../../types/models';

function RenamePlanSheet({ plan }: { plan: SavedPlan }) {
  const { closeSheet } = useSheetControls();
  const updatePlan = usePlans((state) => state.updateRow);

  async function renamePlan(name: string) {
    if (name !== plan.name) {
      await updatePlan(plan, { name });
      showSuccessToast(`Renamed to “${name}”`);
    }
    closeSheet();
  }

  return (
    <PlanNameSheet
      title="Rename plan"
      submitLabel="Save name"
      initialName={plan.name}
      onSubmit={renamePlan}
    />
  );
}

export function PlanOptionsSheet({ plan }: { plan: SavedPlan }) {
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const deletePlan = useDeleteWithUndo(useStores().plans);

  return (
    <Sheet title={plan.name}>
      <AppText variant="small" color="secondaryText">
        {describePlanInputs(plan)}
      </AppText>
      <ListCard>
        <ActionRow
          icon="create-outline"
          title="Rename"
          onPress={() => closeSheet(() => openSheet(<RenamePlanSheet plan={plan} />))}
        />
        <ActionRow
          icon="trash-outline"
          tone="error"
          title="Delete"
          onPress={() => closeSheet(() => deletePlan(plan))}
        />
      </ListCard>
    </Sheet>
  );
}

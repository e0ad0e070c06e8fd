import { ListCard } from '../../../components/shared/Card';
import { commitFocusedField } from '../../../components/shared/focus';
import { playHaptic } from '../../../components/shared/haptics';
import type { IconName } from '../../../components/shared/Icon';
import { ActionRow } from '../../../components/shared/ListRow';
import { RowFigure } from '../../../components/shared/RowFigure';
import { showToast } from '../../../components/shared/toast';
import { listWhatIfs, type WhatIfKind } from '../../../lib/calculations/whatIf';
import { formatRupees, formatRupeesChange, formatRupeesShort } from '../../../lib/format/rupees';
import { useStores } from '../../../state/AppContext';
import type { PlanInputs } from '../../../types/models';

const ICONS: Record<WhatIfKind, IconName> = {
  stepUp: 'trending-up-outline',
  stayLonger: 'calendar-outline',
  startLate: 'hourglass-outline',
};

export function WhatIfCard({ inputs }: { inputs: PlanInputs }) {
  const { calculator } = useStores();
  const isGoal = inputs.mode === 'goal';
  const formatAmount = isGoal ? formatRupees : formatRupeesShort;

  function applyWhatIf(kind: WhatIfKind) {
    // A field that is still being edited can be ahead of the inputs that this card shows.
    commitFocusedField();
    const snapshot = calculator.getState();
    const whatIf = listWhatIfs(snapshot.inputs).find((candidate) => candidate.kind === kind);
    if (!whatIf) return;

    snapshot.replaceInputs(whatIf.inputs);
    playHaptic('selection');
    showToast(`Applied: ${whatIf.title}`, {
      label: 'Undo',
      onPress: () => snapshot.restoreSnapshot(snapshot),
    });
  }

  return (
    <ListCard>
      {listWhatIfs(inputs).map(({ kind, title, amount, difference, isImprovement }) => {
        const change = formatRupeesChange(difference, formatAmount);
        const goalUnit = kind === 'stepUp' ? 'to start' : 'a month';
        const caption = isGoal ? `${change} ${goalUnit}` : change;
        return (
          <ActionRow
            key={kind}
            icon={ICONS[kind]}
            title={title}
            accessibilityLabel={`${title}: ${formatAmount(amount)}, ${caption}`}
            onPress={() => applyWhatIf(kind)}
            trailing={
              <RowFigure
                value={formatAmount(amount)}
                caption={caption}
                captionColor={isImprovement ? 'gain' : 'secondaryText'}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}

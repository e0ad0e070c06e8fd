import { commitFocusedField } from '../../../components/fields/focusedField';
import { ListCard } from '../../../components/shared/Card';
import { playHaptic } from '../../../components/shared/haptics';
import type { IconName } from '../../../components/shared/Icon';
import { ActionRow } from '../../../components/shared/ListRow';
import { RowFigure } from '../../../components/shared/RowFigure';
import { useDoubleTapCheck } from '../../../hooks/useDoubleTapCheck';
import { listWhatIfs, type WhatIfKind } from '../../../lib/calculations/whatIf';
import { formatRupees, formatRupeesChange, formatRupeesShort } from '../../../lib/format/rupees';
import { useStores } from '../../../state/AppContext';
import type { PlanInputs } from '../../../types/models';
import { useCalculatorUndo } from './useCalculatorUndo';

const ICONS: Record<WhatIfKind, IconName> = {
  stepUp: 'trending-up-outline',
  stayLonger: 'calendar-outline',
  startLate: 'hourglass-outline',
};

export function WhatIfCard({ inputs }: { inputs: PlanInputs }) {
  const { calculator } = useStores();
  const offerUndo = useCalculatorUndo();
  const isDoubleTap = useDoubleTapCheck();
  const isGoal = inputs.mode === 'goal';
  const formatAmount = isGoal ? formatRupees : formatRupeesShort;

  function describeDifference(kind: WhatIfKind, difference: number): string {
    if (difference === 0) return 'No change';
    const change = formatRupeesChange(difference, formatAmount);
    if (!isGoal) return change;
    return `${change} ${kind === 'stepUp' ? 'to start' : 'a month'}`;
  }

  function applyWhatIf(kind: WhatIfKind) {
    if (isDoubleTap()) return;
    // A field that is still being edited can be ahead of the inputs that this card shows.
    commitFocusedField();
    const snapshot = calculator.getState();
    const whatIf = listWhatIfs(snapshot.inputs).find((candidate) => candidate.kind === kind);
    if (!whatIf) return;

    snapshot.replaceInputs(whatIf.inputs);
    playHaptic('selection');
    offerUndo(`Applied: ${whatIf.title}`, snapshot);
  }

  return (
    <ListCard>
      {listWhatIfs(inputs).map(({ kind, title, amount, difference, isImprovement }) => {
        const caption = describeDifference(kind, difference);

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

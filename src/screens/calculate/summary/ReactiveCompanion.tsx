import { useEffect, useState } from 'react';
import { debounce } from 'throttle-debounce';
import { Companion } from '../../../components/companion/Companion';
import type { CompanionMood } from '../../../components/companion/moods';
import { getProjection } from '../../../lib/calculations/projection';
import { useStores } from '../../../state/AppContext';
import type { PlanInputs } from '../../../types/models';
import { useMilestoneEffects } from '../useMilestoneEffects';

const REACTION_DURATION_MS = 900;

/** For one and the same goal, a lower monthly amount is the better result. */
function isImprovement(previousInputs: PlanInputs, nextInputs: PlanInputs): boolean {
  const previous = getProjection(previousInputs);
  const next = getProjection(nextInputs);
  const isSameGoal = nextInputs.mode === 'goal' && nextInputs.amount === previousInputs.amount;
  if (isSameGoal && next.monthlyAmount !== previous.monthlyAmount) {
    return next.monthlyAmount < previous.monthlyAmount;
  }
  return next.finalValue > previous.finalValue;
}

/** The companion, reacting to every change of the calculator's inputs. */
export function ReactiveCompanion({ size }: { size: number }) {
  const { calculator } = useStores();
  const { isCelebrating } = useMilestoneEffects();
  const [mood, setMood] = useState<CompanionMood>('idle');

  useEffect(() => {
    const scheduleIdle = debounce(REACTION_DURATION_MS, () => setMood('idle'));
    const unsubscribe = calculator.subscribe(({ inputs }, previous) => {
      if (inputs === previous.inputs) return;
      setMood(isImprovement(previous.inputs, inputs) ? 'excited' : 'thinking');
      scheduleIdle();
    });
    return () => {
      unsubscribe();
      scheduleIdle.cancel();
    };
  }, [calculator]);

  return <Companion mood={isCelebrating ? 'celebrating' : mood} size={size} />;
}

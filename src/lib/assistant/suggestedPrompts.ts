import type { PlanInputs } from '../../types/models';
import { MILESTONES } from '../calculations/milestones';
import { calculateProjection } from '../calculations/projection';
import { DEFAULT_STEP_UP_PCT, DEFAULT_TARGET } from '../defaults';
import { formatPercent } from '../format/quantities';
import { formatRupeesLabel } from '../format/rupees';
import { INPUT_LIMITS } from '../limits';
import type { AssistantContext } from './types';

const MAX_PROMPT_COUNT = 6;
const EXAMPLE_SAVINGS_FRACTION = 0.05;

function createModePrompt({ mode, amount }: PlanInputs): string {
  switch (mode) {
    case 'sip':
      return `What if I step up ${formatPercent(DEFAULT_STEP_UP_PCT)} a year?`;
    case 'stepup':
      return 'What if my plan has no step-up?';
    case 'lumpsum':
      return 'What if I double my lump sum?';
    case 'goal':
      return `What if I already have ${formatRupeesLabel(amount * EXAMPLE_SAVINGS_FRACTION)}?`;
  }
}

function createTargetPrompt(inputs: PlanInputs): string | null {
  const { finalValue } = calculateProjection(inputs);
  const minTarget = inputs.mode === 'lumpsum' ? 0 : DEFAULT_TARGET;
  const milestone = MILESTONES.find(({ amount }) => amount > finalValue && amount >= minTarget);
  if (!milestone || inputs.mode === 'goal') return null;
  return `When do I reach ${formatRupeesLabel(milestone.amount)}?`;
}

/** Four to six questions that the calculator can answer without a model. */
export function getSuggestedPrompts({
  currentInputs,
  savedPlans: [savedPlan],
  trackedSips,
}: Pick<AssistantContext, 'currentInputs' | 'savedPlans' | 'trackedSips'>): string[] {
  const prompts = [
    createTargetPrompt(currentInputs),
    trackedSips.length > 0 ? 'How are my SIPs doing?' : null,
    createModePrompt(currentInputs),
    savedPlan ? `Explain “${savedPlan.name}”` : null,
    currentInputs.years > INPUT_LIMITS.years.min
      ? 'What if I start a year late?'
      : 'What if I stay 5 more years?',
    'Show my plan in today’s money',
    'Explain my plan',
    'What is compounding?',
  ];
  return prompts.filter((prompt) => prompt !== null).slice(0, MAX_PROMPT_COUNT);
}

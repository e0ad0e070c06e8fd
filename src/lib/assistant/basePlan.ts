import type { PlanInputs, SavedPlan, TrackedSip } from '../../types/models';
import { pickPlanInputs } from '../plans';
import { findSlots, setsAmount } from './parser/slots';
import { hasTag, type Token } from './parser/tokenize';
import type { AssistantContext } from './types';

/** The plan that a question changes, and what a comparison calls it. */
export interface BasePlan {
  inputs: PlanInputs;
  label: string;
  /** Opens the answer when the plan could be mistaken for another. */
  heading?: string;
}

const MAX_FRAGMENT_TOKEN_COUNT = 4;
/** Two exchanges, so that one clarifying question or definition does not lose the scenario. */
const FOLLOW_UP_MESSAGE_COUNT = 4;

/** "25 years?" and "one time" only make sense after the previous answer. */
export function isFragment(tokens: Token[]): boolean {
  return tokens.length <= MAX_FRAGMENT_TOKEN_COUNT && !hasTag(tokens, 'when');
}

export function createItemBasePlan(
  item: SavedPlan | TrackedSip,
  currentInputs: PlanInputs,
): BasePlan {
  if ('mode' in item) {
    return {
      inputs: pickPlanInputs(item),
      label: 'the saved plan',
      heading: `For “${item.name}”:`,
    };
  }

  // `PlanInputs` has no start date, stop date or current value, so the scenario is a new SIP.
  const { monthlyAmount: amount, returnPct, horizonYears: years, stepUpPct } = item;
  const mode = stepUpPct > 0 ? 'stepup' : 'sip';
  return {
    inputs: { ...currentInputs, mode, amount, returnPct, years, stepUpPct },
    label: 'before the change',
    heading: `For a new SIP like “${item.name}”, starting today:`,
  };
}

/** The previous scenario for a follow-up question, otherwise the calculator's inputs. */
export function selectBasePlan(
  tokens: Token[],
  { chatMessages, currentInputs, trackedSips }: AssistantContext,
): BasePlan {
  const previousInputs = chatMessages
    .slice(-FOLLOW_UP_MESSAGE_COUNT)
    .findLast(({ scenarioInputs }) => scenarioInputs)?.scenarioInputs;
  // After the user has described another plan, a what-if without an amount is about that plan.
  const variesPreviousPlan =
    previousInputs?.amount !== currentInputs.amount &&
    hasTag(tokens, 'whatIf') &&
    !findSlots(tokens).some(setsAmount);
  const isFollowUp =
    variesPreviousPlan ||
    isFragment(tokens) ||
    hasTag([tokens[0]], 'joiner') ||
    hasTag(tokens, 'followUp');
  if (previousInputs && isFollowUp && !hasTag(tokens, 'currentPlan')) {
    return { inputs: previousInputs, label: 'the previous answer' };
  }
  const mayMeanTrackedSips = trackedSips.length > 0 && hasTag(tokens, 'trackedSips');
  const heading = mayMeanTrackedSips ? 'For the plan in Calculate:' : undefined;
  return { inputs: currentInputs, label: 'your current plan', heading };
}

import type { CalendarDate, PlanInputs } from '../../../types/models';
import { delayStart } from '../../calculations/whatIf';
import { formatPercent, formatQuantity, formatYears } from '../../format/quantities';
import { formatRupees } from '../../format/rupees';
import { INPUT_LIMITS, OPTIMISTIC_RETURN_PCT } from '../../limits';
import type { BasePlan } from '../basePlan';
import type { InputRole } from '../parser/roleRules';
import type { Scenario } from '../parser/scenario';
import { hasTag, type Token } from '../parser/tokenize';
import type { ComputedAnswer } from '../types';
import { CLARIFYING_QUESTIONS } from './fixedAnswers';
import {
  describeDifference,
  describeFutureAmount,
  describeGains,
  describeGoalStepUp,
  describeOutcome,
  describeRealValue,
  describeTax,
} from './planAnswers';
import { createAnswer, joinSentences } from './compose';
import { answerTargetTime, describeTargetTime } from './targetAnswer';

const INPUT_LABELS: Record<InputRole, string> = {
  monthlyAmount: 'monthly amount',
  lumpSum: 'lump sum',
  target: 'target',
  existingSavings: 'amount already saved',
  returnPct: 'return',
  stepUpPct: 'step-up',
  inflationPct: 'inflation rate',
  years: 'duration',
};

function describeClampedValues({ clampedValues }: Scenario): string[] {
  return clampedValues.map(({ role, value }) => {
    const { max, unit } = INPUT_LIMITS[role];
    const bound = value === max ? 'maximum' : 'minimum';
    return `I used the ${bound} ${INPUT_LABELS[role]}, ${formatQuantity(value, unit)}.`;
  });
}

/** Only a goal counts existing savings. */
function describeOmittedSavings(inputs: PlanInputs, base: PlanInputs): string {
  if (base.mode !== 'goal' || inputs.mode === 'goal' || base.existingSavings === 0) return '';
  return `I left out the ${formatRupees(base.existingSavings)} you already have.`;
}

/** The plan keeps its end date, so a late start leaves fewer years. */
function answerDelay(inputs: PlanInputs, delayYears: number): ComputedAnswer {
  if (!Number.isInteger(delayYears)) {
    return createAnswer('clarification', CLARIFYING_QUESTIONS.fractionalYears);
  }
  if (delayYears >= inputs.years) {
    return createAnswer(
      'clarification',
      `This plan runs for ${formatYears(inputs.years)}, so that wait leaves no time to invest. Shall we try a longer plan?`,
    );
  }
  const lateInputs = delayStart(inputs, delayYears);
  const text = joinSentences([
    `Waiting ${formatYears(delayYears)} leaves ${formatYears(lateInputs.years)} to invest.`,
    describeOutcome(lateInputs),
    describeDifference(lateInputs, inputs, 'starting now'),
  ]);
  return { kind: 'computed', text, scenarioInputs: lateInputs };
}

/** For answers that cannot allow for the inflation or tax that the question mentions. */
function markAsUnadjusted(answer: ComputedAnswer, tokens: Token[]): ComputedAnswer {
  if (answer.kind !== 'computed' || !hasTag(tokens, 'inflation', 'tax')) return answer;
  return { ...answer, text: `${answer.text} That is before inflation and tax.` };
}

function answerTopic(
  { inputs, statedValues }: Scenario,
  tokens: Token[],
  base: BasePlan,
  currentDate: CalendarDate,
): ComputedAnswer {
  const isGoal = inputs.mode === 'goal';
  const hasStatedValues = Object.keys(statedValues).length > 0;
  const baseGoal = base.inputs.mode === 'goal' ? base.inputs : null;
  const { delayYears, futureAmount, target = baseGoal?.amount ?? null } = statedValues;

  if (futureAmount !== undefined)
    return createAnswer('computed', describeFutureAmount(futureAmount, inputs));
  if (hasTag(tokens, 'when')) {
    if (target === null) return createAnswer('clarification', CLARIFYING_QUESTIONS.missingTarget);
    return markAsUnadjusted(answerTargetTime(inputs, target, currentDate), tokens);
  }
  if (delayYears !== undefined || (hasTag(tokens, 'delay') && !hasStatedValues)) {
    return markAsUnadjusted(answerDelay(inputs, delayYears ?? 1), tokens);
  }
  const text = joinSentences([
    describeOutcome(inputs),
    describeDifference(inputs, base.inputs, base.label),
    !hasStatedValues && !hasTag(tokens, 'inflation', 'tax') && describeGains(inputs),
    !isGoal && target !== null && `It ${describeTargetTime(inputs, target, currentDate)}`,
    isGoal && 'stepUpPct' in statedValues && describeGoalStepUp(inputs),
    hasTag(tokens, 'inflation') && describeRealValue(inputs),
    hasTag(tokens, 'tax') && describeTax(inputs),
  ]);
  return { kind: 'computed', text, scenarioInputs: inputs };
}

export function answerScenario(
  scenario: Scenario,
  tokens: Token[],
  base: BasePlan,
  currentDate: CalendarDate,
): ComputedAnswer {
  const answer = answerTopic(scenario, tokens, base, currentDate);
  if (answer.kind !== 'computed') return answer;
  const notes = [
    ...describeClampedValues(scenario),
    describeOmittedSavings(scenario.inputs, base.inputs),
  ];
  const { returnPct } = scenario.inputs;
  const isOptimistic = 'returnPct' in scenario.statedValues && returnPct > OPTIMISTIC_RETURN_PCT;
  const caution = isOptimistic && `${formatPercent(returnPct)} a year is optimistic.`;
  return { ...answer, text: joinSentences([base.heading, ...notes, answer.text, caution]) };
}

import type { PlanInputs } from '../../types/models';
import { DEFAULT_STEP_UP_PCT } from '../defaults';
import { formatCount, formatPercent } from '../format/quantities';
import { clampToLimit, INPUT_LIMITS, isWithinLimit } from '../limits';
import { calculateGoalMonthlyAmount } from './goal';
import { calculateProjection, getHeadlineAmount } from './projection';
import { compoundYearly } from './simulation';

const EXTRA_YEARS = 5;
const EXTRA_STEP_UP_PCT = 5;
const RETURN_RANGE_POINTS = 2;

export type WhatIfKind = 'stepUp' | 'stayLonger' | 'startLate';

interface Variation {
  kind: WhatIfKind;
  title: string;
  inputs: PlanInputs;
}

interface WhatIf extends Variation {
  /** The final value, or the monthly amount when the current plan is a goal. */
  amount: number;
  difference: number;
  isImprovement: boolean;
}

interface ReturnOutcome {
  returnPct: number;
  /** The final value, or the monthly amount in Goal mode. */
  amount: number;
}

/** The same plan, started later with the same end date. Existing savings grow in the meantime. */
export function delayStart(inputs: PlanInputs, delayYears: number): PlanInputs {
  const years = inputs.years - delayYears;
  if (inputs.mode !== 'goal') return { ...inputs, years };
  const grownSavings = compoundYearly(inputs.existingSavings, inputs.returnPct, delayYears);
  return {
    ...inputs,
    years,
    existingSavings: clampToLimit(grownSavings, INPUT_LIMITS.existingSavings),
  };
}

function createStepUpInputs(inputs: PlanInputs): PlanInputs | null {
  switch (inputs.mode) {
    case 'lumpsum':
      return null;
    case 'sip':
      return { ...inputs, mode: 'stepup', stepUpPct: DEFAULT_STEP_UP_PCT };
    case 'stepup': {
      const stepUpPct = clampToLimit(inputs.stepUpPct + EXTRA_STEP_UP_PCT, INPUT_LIMITS.stepUpPct);
      return stepUpPct > inputs.stepUpPct ? { ...inputs, stepUpPct } : null;
    }
    case 'goal': {
      // The step-up SIP that reaches the target. Step-Up mode cannot hold existing savings.
      const amount = calculateGoalMonthlyAmount(inputs, DEFAULT_STEP_UP_PCT);
      if (inputs.existingSavings > 0 || !isWithinLimit(amount, INPUT_LIMITS.monthlyAmount)) {
        return null;
      }
      return { ...inputs, mode: 'stepup', amount, stepUpPct: DEFAULT_STEP_UP_PCT };
    }
  }
}

function listVariations(inputs: PlanInputs): Variation[] {
  const variations: Variation[] = [];
  const spansSeveralYears = inputs.years > INPUT_LIMITS.years.min;

  const stepUpInputs = spansSeveralYears ? createStepUpInputs(inputs) : null;
  if (stepUpInputs) {
    const title = `Step up ${formatPercent(stepUpInputs.stepUpPct)} a year`;
    variations.push({ kind: 'stepUp', title, inputs: stepUpInputs });
  }

  const years = clampToLimit(inputs.years + EXTRA_YEARS, INPUT_LIMITS.years);
  if (years > inputs.years) {
    const title = `Stay ${formatCount(years - inputs.years, 'more year')}`;
    variations.push({ kind: 'stayLonger', title, inputs: { ...inputs, years } });
  }

  if (spansSeveralYears) {
    const lateInputs = delayStart(inputs, 1);
    variations.push({ kind: 'startLate', title: 'Start a year late', inputs: lateInputs });
  }
  return variations;
}

/** The variations of `inputs` that fit its mode and stay within the input limits. */
export function listWhatIfs(inputs: PlanInputs): WhatIf[] {
  const currentAmount = getHeadlineAmount(inputs.mode, calculateProjection(inputs));
  return listVariations(inputs).map((variation) => {
    const amount = getHeadlineAmount(inputs.mode, calculateProjection(variation.inputs));
    const difference = amount - currentAmount;
    const isImprovement = inputs.mode === 'goal' ? difference < 0 : difference > 0;
    return { ...variation, amount, difference, isImprovement };
  });
}

/** The result at the expected return and at 2 points either side of it, never below 0%. */
export function calculateReturnRange(inputs: PlanInputs) {
  function calculateOutcome(pointOffset: number): ReturnOutcome {
    const returnPct = Math.max(0, inputs.returnPct + pointOffset);
    const projection = calculateProjection({ ...inputs, returnPct });
    return { returnPct, amount: getHeadlineAmount(inputs.mode, projection) };
  }
  return {
    lower: calculateOutcome(-RETURN_RANGE_POINTS),
    expected: calculateOutcome(0),
    higher: calculateOutcome(RETURN_RANGE_POINTS),
  };
}

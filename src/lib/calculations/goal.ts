import type { PlanInputs } from '../../types/models';
import { compoundYearly, MONTHS_PER_YEAR, simulateDeposits } from './simulation';

const GOAL_ROUNDING_STEP = 100;

type GoalInputs = Pick<PlanInputs, 'amount' | 'returnPct' | 'years' | 'existingSavings'>;

function roundToPaise(amount: number): number {
  return Math.round(amount * 100) / 100;
}

function calculateShortfall({ amount, existingSavings, returnPct, years }: GoalInputs): number {
  return roundToPaise(amount - compoundYearly(existingSavings, returnPct, years));
}

/** The monthly deposit that ends exactly on the target, before rounding. */
export function calculateExactMonthlyAmount(goal: GoalInputs, stepUpPct = 0): number {
  const valuePerRupee = simulateDeposits({
    monthlyAmount: 1,
    stepUpPct,
    returnPct: goal.returnPct,
    monthCount: goal.years * MONTHS_PER_YEAR,
  }).value;
  return calculateShortfall(goal) / valuePerRupee;
}

/** The monthly deposit rounded up to ₹100, or 0 when `existingSavings` alone reach the target. */
export function calculateGoalMonthlyAmount(goal: GoalInputs, stepUpPct = 0): number {
  if (calculateShortfall(goal) <= 0) return 0;
  // Rounding to paise first keeps 5,000.0001 from becoming 5,100.
  const exactAmount = roundToPaise(calculateExactMonthlyAmount(goal, stepUpPct));
  return Math.max(1, Math.ceil(exactAmount / GOAL_ROUNDING_STEP)) * GOAL_ROUNDING_STEP;
}

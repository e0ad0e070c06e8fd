import type { PlanInputs } from '../../types/models';
import { calculateGoalMonthlyAmount } from './goal';
import { compoundYearly } from './simulation';

interface GoalInflation {
  /** What the target is worth in today's money. */
  realTarget: number;
  /** The future amount that buys what the target buys today. */
  inflatedTarget: number;
  /** The monthly deposit that reaches `inflatedTarget`. */
  inflatedMonthlyAmount: number;
}

export function calculateRealValue(value: number, inflationPct: number, years: number): number {
  return Math.round(value / compoundYearly(1, inflationPct, years));
}

export function calculateGoalInflation(goal: PlanInputs): GoalInflation {
  const inflatedTarget = compoundYearly(goal.amount, goal.inflationPct, goal.years);
  return {
    realTarget: calculateRealValue(goal.amount, goal.inflationPct, goal.years),
    inflatedTarget: Math.round(inflatedTarget),
    inflatedMonthlyAmount: calculateGoalMonthlyAmount({ ...goal, amount: inflatedTarget }),
  };
}

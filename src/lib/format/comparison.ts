import type { PlanDetails } from '../../types/models';
import { calculateProjection } from '../calculations/projection';
import { formatYears } from './quantities';
import { formatRupeesShort } from './rupees';

function describeInvestedGap(gap: number): string {
  if (gap === 0) return 'for the same amount invested';
  return `for ${formatRupeesShort(Math.abs(gap))} ${gap > 0 ? 'more' : 'less'} invested`;
}

function describeDurationGap(gap: number): string {
  if (gap === 0) return '';
  return ` It takes ${formatYears(Math.abs(gap))} ${gap > 0 ? 'longer' : 'less'}.`;
}

/** Compares the two plans with the highest final values. */
export function describeComparison(plans: PlanDetails[]): string {
  const [first, second] = plans
    .map((plan) => ({ ...plan, ...calculateProjection(plan) }))
    .sort((left, right) => right.finalValue - left.finalValue);
  if (!first || !second) throw new Error(`plans has length ${plans.length}; expected at least 2`);

  const valueGap = first.finalValue - second.finalValue;
  const position = valueGap === 0 ? 'level with' : `${formatRupeesShort(valueGap)} ahead of`;
  const investedGap = describeInvestedGap(first.investedAmount - second.investedAmount);
  const durationGap = describeDurationGap(first.years - second.years);
  return `“${first.name}” ends ${position} “${second.name}”, ${investedGap}.${durationGap}`;
}

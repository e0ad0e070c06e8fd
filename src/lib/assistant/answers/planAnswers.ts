import type { PlanInputs } from '../../../types/models';
import { calculateGoalMonthlyAmount } from '../../calculations/goal';
import { calculateGoalInflation, calculateRealValue } from '../../calculations/inflation';
import { calculateProjection, getHeadlineAmount } from '../../calculations/projection';
import { estimateTax, TAX_RULES } from '../../calculations/tax';
import { formatPercent, formatYears } from '../../format/quantities';
import { formatRupees, formatRupeesShort } from '../../format/rupees';
import { AMOUNT_KINDS } from '../../limits';

/** "₹5,000 a month", "₹1,00,000 invested once". */
export function describeInvestment(inputs: PlanInputs): string {
  const amount = formatRupees(inputs.amount);
  switch (inputs.mode) {
    case 'sip':
      return `${amount} a month`;
    case 'stepup':
      return `${amount} a month, rising ${formatPercent(inputs.stepUpPct)} a year,`;
    case 'lumpsum':
      return `${amount} invested once`;
    case 'goal': {
      const instalment = `${formatRupees(calculateGoalMonthlyAmount(inputs))} a month`;
      if (inputs.existingSavings === 0) return instalment;
      return `${instalment} on top of the ${formatRupees(inputs.existingSavings)} you already have`;
    }
  }
}

/** The inputs and the result in one sentence. */
export function describeOutcome(inputs: PlanInputs): string {
  const { finalValue, monthlyAmount } = calculateProjection(inputs);
  const terms = `${formatYears(inputs.years)} at ${formatPercent(inputs.returnPct)}`;
  if (inputs.mode !== 'goal') {
    return `${describeInvestment(inputs)} for ${terms} could grow to ${formatRupeesShort(finalValue)}.`;
  }
  const target = `${formatRupees(inputs.amount)} in ${terms}`;
  if (monthlyAmount > 0) return `To reach ${target}, you would need ${describeInvestment(inputs)}.`;
  return `The ${formatRupees(inputs.existingSavings)} you already have could cover ${target} on its own.`;
}

export function describeGains(inputs: PlanInputs): string {
  const { investedAmount, gainAmount } = calculateProjection(inputs);
  return `You would put in ${formatRupeesShort(investedAmount)}, and gains could add ${formatRupeesShort(gainAmount)}.`;
}

/** Empty when the results are equal, or when the plans' amounts are of different kinds. */
export function describeDifference(
  inputs: PlanInputs,
  base: PlanInputs,
  baseLabel: string,
): string {
  const isGoal = inputs.mode === 'goal';
  const difference =
    getHeadlineAmount(inputs.mode, calculateProjection(inputs)) -
    getHeadlineAmount(base.mode, calculateProjection(base));
  if (difference === 0 || AMOUNT_KINDS[inputs.mode] !== AMOUNT_KINDS[base.mode]) return '';

  const amount = `${formatRupeesShort(Math.abs(difference))}${isGoal ? ' a month' : ''}`;
  return `That is ${amount} ${difference > 0 ? 'more' : 'less'} than ${baseLabel}.`;
}

export function describeGoalStepUp(goal: PlanInputs): string {
  const firstAmount = calculateGoalMonthlyAmount(goal, goal.stepUpPct);
  if (firstAmount === 0) return '';
  return `With a yearly step-up of ${formatPercent(goal.stepUpPct)}, you could start at ${formatRupees(firstAmount)} a month.`;
}

export function describeRealValue(inputs: PlanInputs): string {
  const assumption = `At ${formatPercent(inputs.inflationPct)} inflation`;
  if (inputs.mode !== 'goal') {
    const { finalValue, realValue } = calculateProjection(inputs);
    return `${assumption}, ${formatRupeesShort(finalValue)} then is worth ${formatRupeesShort(realValue)} in today’s money.`;
  }
  const { realTarget, inflatedTarget, inflatedMonthlyAmount } = calculateGoalInflation(inputs);
  return `${assumption}, the target is worth ${formatRupeesShort(realTarget)} in today’s money. Keeping its value takes ${formatRupeesShort(inflatedTarget)}, or ${formatRupees(inflatedMonthlyAmount)} a month.`;
}

export function describeFutureAmount(amount: number, { inflationPct, years }: PlanInputs): string {
  const realValue = calculateRealValue(amount, inflationPct, years);
  return `At ${formatPercent(inflationPct)} inflation, ${formatRupeesShort(amount)} in ${formatYears(years)} is worth ${formatRupeesShort(realValue)} in today’s money.`;
}

export function describeTax(inputs: PlanInputs): string {
  const { totalTax, afterTaxValue } = estimateTax(inputs);
  const estimate =
    totalTax === 0
      ? 'There may be no tax to pay'
      : `Tax could be about ${formatRupeesShort(totalTax)}, leaving ${formatRupeesShort(afterTaxValue)}`;
  return `${estimate}. This assumes equity funds, ${TAX_RULES.taxYear} rates and everything withdrawn at the end.`;
}

import type { CalendarDate, PlanInputs } from '../../../types/models';
import { addMonths } from '../../calculations/calendar';
import { getPlanDeposits } from '../../calculations/projection';
import { compoundYearly, MONTHS_PER_YEAR, simulateDeposits } from '../../calculations/simulation';
import { formatMonthYear } from '../../format/dates';
import { formatCount, formatPercent, formatYears } from '../../format/quantities';
import { formatRupeesLabel } from '../../format/rupees';
import { INPUT_LIMITS } from '../../limits';
import type { ComputedAnswer } from '../types';
import { describeInvestment } from './planAnswers';

/** Continues the plan's deposits past its end. Null when the longest duration is not enough. */
function countMonthsToTarget(inputs: PlanInputs, target: number): number | null {
  const deposits = getPlanDeposits(inputs);
  let balance = 0;
  for (let monthCount = 1; monthCount <= INPUT_LIMITS.years.max * MONTHS_PER_YEAR; monthCount++) {
    const month = { firstMonthIndex: monthCount - 1, monthCount, openingBalance: balance };
    balance = simulateDeposits({ ...deposits, ...month }).value;
    const lumpSumValue = compoundYearly(
      deposits.lumpSum,
      inputs.returnPct,
      monthCount / MONTHS_PER_YEAR,
    );
    if (Math.round(balance + lumpSumValue) >= target) return monthCount;
  }
  return null;
}

function formatDuration(monthCount: number): string {
  const years = formatYears(Math.floor(monthCount / MONTHS_PER_YEAR));
  const months = formatCount(monthCount % MONTHS_PER_YEAR, 'month');
  if (monthCount < MONTHS_PER_YEAR) return months;
  return monthCount % MONTHS_PER_YEAR === 0 ? years : `${years} and ${months}`;
}

/** A verb phrase: "could reach ₹1 Cr in 25 years and 6 months, around Jul 2052." */
export function describeTargetTime(
  inputs: PlanInputs,
  target: number,
  currentDate: CalendarDate,
): string {
  const monthCount = countMonthsToTarget(inputs, target);
  const targetLabel = formatRupeesLabel(target);
  if (monthCount === null) {
    return `would not reach ${targetLabel} within ${formatYears(INPUT_LIMITS.years.max)}.`;
  }
  const month = formatMonthYear(addMonths(currentDate, monthCount));
  return `could reach ${targetLabel} in ${formatDuration(monthCount)}, around ${month}.`;
}

export function answerTargetTime(
  inputs: PlanInputs,
  target: number,
  currentDate: CalendarDate,
): ComputedAnswer {
  const monthCount = countMonthsToTarget(inputs, target);
  // Changing the years of a goal would also change its monthly amount.
  const hasScenario = monthCount !== null && inputs.mode !== 'goal';
  return {
    kind: 'computed',
    text: `${describeInvestment(inputs)} at ${formatPercent(inputs.returnPct)} ${describeTargetTime(inputs, target, currentDate)}`,
    scenarioInputs: hasScenario
      ? { ...inputs, years: Math.ceil(monthCount / MONTHS_PER_YEAR) }
      : null,
  };
}

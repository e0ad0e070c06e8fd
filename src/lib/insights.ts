import type { PlanInputs } from '../types/models';
import { findCrossedMilestone, type Milestone, MILESTONES } from './calculations/milestones';
import { calculateProjection, getPlanDeposits, type Projection } from './calculations/projection';
import { compoundYearly, getDepositAmount, MONTHS_PER_YEAR } from './calculations/simulation';
import { formatMultiple, formatPercent, formatYears } from './format/quantities';
import { formatRupees, formatRupeesLabel, formatRupeesShort } from './format/rupees';
import { CRORE, OPTIMISTIC_RETURN_PCT } from './limits';

/** The summary card reserves room for a line of this length. */
export const MAX_INSIGHT_LENGTH = 60;

const NOTABLE_STEP_UP_GAIN_PCT = 30;
const SHORT_PLAN_YEARS = 3;
const DAYS_PER_YEAR = 365;

/** Returns the companion's line, or null when the rule does not apply. */
type InsightRule = (inputs: PlanInputs, projection: Projection) => string | null;

const describeOptimisticReturn: InsightRule = ({ returnPct }) => {
  if (returnPct <= OPTIMISTIC_RETURN_PCT) return null;
  return `${formatPercent(returnPct)} a year is optimistic. See how 10–12% looks too.`;
};

const describeFundedGoal: InsightRule = ({ mode }, { monthlyAmount }) => {
  if (mode !== 'goal' || monthlyAmount > 0) return null;
  return 'Your savings could get there on their own. Give them time!';
};

const describeInflation: InsightRule = ({ inflationOn, inflationPct, years }) => {
  if (!inflationOn || inflationPct === 0) return null;
  const futurePrice = formatRupees(compoundYearly(100, inflationPct, years));
  return `What costs ₹100 today could cost ${futurePrice} in ${formatYears(years)}.`;
};

const describeStepUpGain: InsightRule = (inputs, { finalValue }) => {
  if (inputs.mode !== 'stepup') return null;
  const flatValue = calculateProjection({ ...inputs, mode: 'sip' }).finalValue;
  const gainPct = (finalValue / flatValue - 1) * 100;
  if (gainPct <= NOTABLE_STEP_UP_GAIN_PCT) return null;
  return `Stepping up adds ${formatRupeesShort(finalValue - flatValue)} over a flat SIP.`;
};

const describeLargeGains: InsightRule = (_, { gainAmount, investedAmount }) => {
  if (gainAmount <= 2 * investedAmount) return null;
  return `Gains are ${formatMultiple(gainAmount / investedAmount)} what you put in. That’s compounding!`;
};

const describeGainsCrossover: InsightRule = (_, { yearRows }) => {
  const row = yearRows.find(({ gainAmount, investedAmount }) => gainAmount > investedAmount);
  return row ? `In year ${row.year}, your gains overtake what you put in.` : null;
};

const describeReachedMilestone: InsightRule = (inputs, { finalValue, yearRows }) => {
  const milestone = findCrossedMilestone(getPlanDeposits(inputs).lumpSum, finalValue);
  const row = milestone && yearRows.find(({ value }) => value >= milestone.amount);
  if (!row) return null;
  return `You cross ${formatRupeesLabel(milestone.amount)} in year ${row.year}. Drop by drop!`;
};

const describeShortPlan: InsightRule = ({ years }) => {
  if (years > SHORT_PLAN_YEARS) return null;
  return `Markets can swing a lot in ${formatYears(years)}. Time smooths the ride.`;
};

const describeNextMilestone: InsightRule = (_, { finalValue }) => {
  const milestone = MILESTONES.find(({ amount }) => amount > finalValue);
  if (!milestone) return null;
  const shortfall = formatRupeesShort(milestone.amount - finalValue);
  return `${shortfall} more and this plan reaches ${formatRupeesLabel(milestone.amount)}.`;
};

const describeDailyAmount: InsightRule = (_, { monthlyAmount }) => {
  if (monthlyAmount === 0) return null;
  const dailyAmount = formatRupeesShort((monthlyAmount * MONTHS_PER_YEAR) / DAYS_PER_YEAR);
  return `${formatRupeesShort(monthlyAmount)} a month is about ${dailyAmount} a day.`;
};

const describeLastInstalment: InsightRule = (inputs) => {
  if (inputs.mode !== 'stepup' || inputs.stepUpPct === 0 || inputs.years === 1) return null;
  const deposits = getPlanDeposits(inputs);
  const lastAmount = formatRupeesShort(getDepositAmount(deposits, deposits.monthCount - 1));
  return `By year ${inputs.years} you would invest ${lastAmount} a month.`;
};

const describeLastYearGain: InsightRule = (_, { gainAmount, yearRows }) => {
  const previousRow = yearRows.at(-2);
  if (!previousRow) return null;
  return `The last year alone could earn ${formatRupeesShort(gainAmount - previousRow.gainAmount)}.`;
};

const describeDoublingTime: InsightRule = ({ returnPct }) => {
  const doublingYears = Math.round(Math.LN2 / Math.log1p(returnPct / 100));
  return `At ${formatPercent(returnPct)}, money doubles about every ${formatYears(doublingYears)}.`;
};

/** In order of priority. The last rule always applies. */
const INSIGHT_RULES = [
  describeOptimisticReturn,
  describeFundedGoal,
  describeInflation,
  describeStepUpGain,
  describeLargeGains,
  describeGainsCrossover,
  describeReachedMilestone,
  describeShortPlan,
  describeNextMilestone,
  describeDailyAmount,
  describeLastInstalment,
  describeLastYearGain,
  describeDoublingTime,
];

export function listInsights(inputs: PlanInputs, projection: Projection): string[] {
  return INSIGHT_RULES.map((rule) => rule(inputs, projection)).filter((line) => line !== null);
}

export function describeMilestone({ amount }: Milestone): string {
  const exclamation = amount >= CRORE ? 'Crorepati!' : 'Milestone!';
  return `${exclamation} This plan crosses ${formatRupeesLabel(amount)}.`;
}

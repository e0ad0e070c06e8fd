import type { CalendarDate } from '../../types/models';

export interface CashFlow {
  date: CalendarDate;
  /** Negative when paid in, positive when received. */
  amount: number;
}

interface TimedAmount {
  timeInYears: number;
  amount: number;
}

const MS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;
const BISECTION_STEP_COUNT = 45;

// The search runs over logRate = ln(1 + rate), which stays finite as the rate nears −100%.
const FIRST_BRACKET_BOUND = 0.25;
const LAST_BRACKET_BOUND = 64;

/** Nets the flows of each date and sorts them by date. */
function toTimedAmounts(cashFlows: CashFlow[]): TimedAmount[] {
  const amountsByDate = new Map<CalendarDate, number>();
  for (const { date, amount } of cashFlows) {
    amountsByDate.set(date, (amountsByDate.get(date) ?? 0) + amount);
  }
  // Date.parse reads a date without a time as UTC, so every day lasts 24 hours.
  return [...amountsByDate]
    .filter(([, amount]) => amount !== 0)
    .map(([date, amount]) => ({ timeInYears: Date.parse(date) / MS_PER_YEAR, amount }))
    .sort((left, right) => left.timeInYears - right.timeInYears);
}

/** Narrows `[0, outerBound]`, over which `getSign` changes, to the point where it changes. */
function bisectBracket(getSign: (logRate: number) => number, outerBound: number): number {
  const innerSign = getSign(0);
  let inner = 0;
  let outer = outerBound;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const midpoint = (inner + outer) / 2;
    if (getSign(midpoint) === innerSign) inner = midpoint;
    else outer = midpoint;
  }
  return inner;
}

/** The yearly rate (Actual/365) at which `cashFlows` net to zero, or null if there is none. */
export function calculateXirr(cashFlows: CashFlow[]): number | null {
  const flows = toTimedAmounts(cashFlows);
  const firstTime = flows.at(0)?.timeInYears ?? 0;
  const lastTime = flows.at(-1)?.timeInYears ?? 0;

  function getNetValueSign(logRate: number): number {
    // The reference time keeps every exponent at or below 0, so no term overflows.
    const referenceTime = logRate < 0 ? lastTime : firstTime;
    let netValue = 0;
    for (const flow of flows) {
      netValue += flow.amount * Math.exp(logRate * (referenceTime - flow.timeInYears));
    }
    return Math.sign(netValue);
  }

  const signAtZero = getNetValueSign(0);
  for (let bound = FIRST_BRACKET_BOUND; bound <= LAST_BRACKET_BOUND; bound *= 2) {
    for (const outerBound of [bound, -bound]) {
      if (getNetValueSign(outerBound) !== signAtZero) {
        return Math.expm1(bisectBracket(getNetValueSign, outerBound));
      }
    }
  }
  return null;
}

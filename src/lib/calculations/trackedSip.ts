import type { CalendarDate, SipDetails } from '../../types/models';
import { clampToLimit, INPUT_LIMITS } from '../limits';
import { addMonths, countMonthlyDatesBefore } from './calendar';
import { calculateInvestedBefore, countInstalmentsBefore, createSipSchedule } from './instalments';
import { type Balance, getDepositAmount, MONTHS_PER_YEAR, simulateDeposits } from './simulation';
import { calculateValuation, type Valuation } from './valuation';

const HORIZON_EXTENSION_YEARS = 5;

export interface SipSummary {
  /** The sum of the instalments dated before `currentDate`. */
  investedAmount: number;
  gainPct: number | null;
  projectedValue: number;
  valuation: Valuation | null;
  /** The next instalment after step-ups, or 0 when none remains. */
  currentMonthlyAmount: number;
  /** Null when the SIP has no instalment left before `stopDate`. */
  nextInstalmentDate: CalendarDate | null;
  paidInstalmentCount: number;
  /** The instalments that fall before the horizon. */
  plannedInstalmentCount: number;
  horizonDate: CalendarDate;
  isPastHorizon: boolean;
  yearEndBalances: Balance[];
}

export function summarizeTrackedSip(sip: SipDetails, currentDate: CalendarDate): SipSummary {
  const horizonMonthCount = sip.horizonYears * MONTHS_PER_YEAR;
  const horizonDate = addMonths(sip.startDate, horizonMonthCount);
  const paidInstalmentCount = countInstalmentsBefore(sip, currentDate);
  const nextDate = addMonths(sip.startDate, paidInstalmentCount);
  const isStopped = Boolean(sip.stopDate && nextDate >= sip.stopDate);
  const projection = simulateDeposits(createSipSchedule(sip, horizonMonthCount));
  const valuation = calculateValuation(sip, currentDate);

  return {
    investedAmount: calculateInvestedBefore(sip, currentDate),
    gainPct: valuation?.gainPct ?? null,
    projectedValue: Math.round(projection.value),
    valuation,
    currentMonthlyAmount: isStopped ? 0 : Math.round(getDepositAmount(sip, paidInstalmentCount)),
    nextInstalmentDate: isStopped ? null : nextDate,
    paidInstalmentCount,
    plannedInstalmentCount: countInstalmentsBefore(sip, horizonDate),
    horizonDate,
    isPastHorizon: currentDate >= horizonDate,
    yearEndBalances: projection.yearEndBalances,
  };
}

/** The years since `startDate`, rounded up to a month. */
export function getElapsedYears(sip: SipDetails, currentDate: CalendarDate): number {
  return countMonthlyDatesBefore(sip.startDate, currentDate) / MONTHS_PER_YEAR;
}

/** A horizon about five years from now, or null if the limit leaves none in the future. */
export function getExtendedHorizon(sip: SipDetails, currentDate: CalendarDate): number | null {
  const elapsedYears = getElapsedYears(sip, currentDate);
  const horizonYears = clampToLimit(elapsedYears + HORIZON_EXTENSION_YEARS, INPUT_LIMITS.years);
  return horizonYears > elapsedYears ? horizonYears : null;
}

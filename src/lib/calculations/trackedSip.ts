import type { CalendarDate, SipDetails } from '../../types/models';
import { addMonths } from './calendar';
import { calculateInvestedBefore, countInstalmentsBefore, createSipSchedule } from './instalments';
import { type Balance, getDepositAmount, MONTHS_PER_YEAR, simulateDeposits } from './simulation';
import { calculateValuation, type Valuation } from './valuation';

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

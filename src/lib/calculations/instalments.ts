import type { CalendarDate, TrackedSip } from '../../types/models';
import { addMonths, countMonthlyDatesBefore } from './calendar';
import { type DepositSchedule, getDepositAmount, simulateDeposits } from './simulation';
import type { CashFlow } from './xirr';

/** The fields of a tracked SIP that decide its instalments. */
export type SipTerms = Pick<
  TrackedSip,
  'monthlyAmount' | 'stepUpPct' | 'returnPct' | 'startDate' | 'stopDate'
>;

export function createSipSchedule(sip: SipTerms, monthCount: number): DepositSchedule {
  return {
    monthlyAmount: sip.monthlyAmount,
    stepUpPct: sip.stepUpPct,
    returnPct: sip.returnPct,
    monthCount,
    depositCount: sip.stopDate ? countMonthlyDatesBefore(sip.startDate, sip.stopDate) : monthCount,
  };
}

export function countInstalmentsBefore(
  { startDate, stopDate }: Pick<SipTerms, 'startDate' | 'stopDate'>,
  date: CalendarDate,
): number {
  return countMonthlyDatesBefore(startDate, stopDate && stopDate < date ? stopDate : date);
}

export function calculateInvestedBefore(sip: SipTerms, date: CalendarDate): number {
  const schedule = createSipSchedule(sip, countInstalmentsBefore(sip, date));
  return Math.round(simulateDeposits(schedule).investedAmount);
}

export function listInstalmentFlowsBefore(sip: SipTerms, date: CalendarDate): CashFlow[] {
  return Array.from({ length: countInstalmentsBefore(sip, date) }, (_, monthIndex) => ({
    date: addMonths(sip.startDate, monthIndex),
    amount: -getDepositAmount(sip, monthIndex),
  }));
}

import type { CalendarDate, SipDetails } from '../../types/models';
import { addYears } from './calendar';
import { listInstalmentFlowsBefore } from './instalments';
import { summarizeTrackedSip } from './trackedSip';
import { calculateGainPct } from './valuation';
import { calculateXirr, type CashFlow } from './xirr';

export type SipXirr =
  { status: 'solved'; ratePct: number } | { status: 'noValue' | 'underOneYear' | 'noSolution' };

export interface SipTotals {
  monthlyAmount: number;
  investedAmount: number;
  projectedValue: number;
  /** Like `projectedValue`, but from the current value of each SIP that has one. */
  projectedFromValues: number;
  pastHorizonCount: number;
  /** The fields below cover only the SIPs that have a current value. */
  valuedSipCount: number;
  valuedInvestedAmount: number;
  currentValue: number;
  gainPct: number | null;
  xirr: SipXirr;
}

/** The XIRR of those `sips` that have a value, each taken as redeemed on its `currentValueAt`. */
export function calculateSipXirr(sips: SipDetails[]): SipXirr {
  const cashFlows: CashFlow[] = [];
  let hasYearOfHistory = false;
  for (const sip of sips) {
    if (sip.currentValue === null || sip.currentValueAt === null) continue;
    cashFlows.push(...listInstalmentFlowsBefore(sip, sip.currentValueAt));
    cashFlows.push({ date: sip.currentValueAt, amount: sip.currentValue });
    hasYearOfHistory ||= sip.currentValueAt >= addYears(sip.startDate, 1);
  }
  if (cashFlows.length === 0) return { status: 'noValue' };
  if (!hasYearOfHistory) return { status: 'underOneYear' };

  const rate = calculateXirr(cashFlows);
  return rate === null ? { status: 'noSolution' } : { status: 'solved', ratePct: rate * 100 };
}

export function calculateSipTotals(sips: SipDetails[], currentDate: CalendarDate): SipTotals {
  const sums = {
    monthlyAmount: 0,
    investedAmount: 0,
    projectedValue: 0,
    projectedFromValues: 0,
    pastHorizonCount: 0,
    valuedSipCount: 0,
    valuedInvestedAmount: 0,
    currentValue: 0,
  };
  for (const sip of sips) {
    const summary = summarizeTrackedSip(sip, currentDate);
    sums.monthlyAmount += summary.currentMonthlyAmount;
    sums.investedAmount += summary.investedAmount;
    sums.projectedValue += summary.projectedValue;
    sums.projectedFromValues += summary.valuation?.projectedValue ?? summary.projectedValue;
    if (summary.isPastHorizon) sums.pastHorizonCount += 1;
    if (summary.valuation) {
      sums.valuedSipCount += 1;
      sums.valuedInvestedAmount += summary.valuation.investedAmount;
      sums.currentValue += summary.valuation.value;
    }
  }
  return {
    ...sums,
    gainPct: calculateGainPct(sums.currentValue, sums.valuedInvestedAmount),
    xirr: calculateSipXirr(sips),
  };
}

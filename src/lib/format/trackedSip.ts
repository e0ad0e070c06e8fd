import type { CalendarDate, SipDetails } from '../../types/models';
import type { SipXirr } from '../calculations/sipTotals';
import type { SipSummary } from '../calculations/trackedSip';
import { formatDate } from './dates';
import { formatCount, formatPercentChange, NO_VALUE } from './quantities';
import { formatRupees } from './rupees';

const XIRR_NOTES: Record<SipXirr['status'], string> = {
  solved: 'Your yearly return, counting when each instalment went in.',
  noValue: 'Your yearly return. It needs a current value.',
  underOneYear: 'Your yearly return. It shows after 12 months.',
  noSolution: 'No yearly return fits these figures.',
};

export function describeXirr(xirr: SipXirr): { value: string; note: string } {
  const value = xirr.status === 'solved' ? formatPercentChange(xirr.ratePct) : NO_VALUE;
  return { value, note: XIRR_NOTES[xirr.status] };
}

/** "36 of 180 instalments", "First instalment today", "Starts 1 Jun 2027". */
export function describeSipProgress(summary: SipSummary, currentDate: CalendarDate): string {
  const { paidInstalmentCount, plannedInstalmentCount, nextInstalmentDate } = summary;
  if (nextInstalmentDate === null || summary.isPastHorizon) {
    return formatCount(paidInstalmentCount, 'instalment');
  }
  if (paidInstalmentCount > 0) {
    return `${paidInstalmentCount} of ${formatCount(plannedInstalmentCount, 'instalment')}`;
  }
  return nextInstalmentDate === currentDate
    ? 'First instalment today'
    : `Starts ${formatDate(nextInstalmentDate)}`;
}

/** "₹10,000 a month" or "Stopped from 1 Apr 2026". */
export function describeSipPayment({ stopDate }: SipDetails, summary: SipSummary): string {
  if (stopDate && summary.nextInstalmentDate === null)
    return `Stopped from ${formatDate(stopDate)}`;
  return `${formatRupees(summary.currentMonthlyAmount)} a month`;
}

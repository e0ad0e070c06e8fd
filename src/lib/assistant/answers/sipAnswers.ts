import type { CalendarDate, TrackedSip } from '../../../types/models';
import { calculateSipTotals, calculateSipXirr, type SipXirr } from '../../calculations/sipTotals';
import { summarizeTrackedSip } from '../../calculations/trackedSip';
import type { TrackStatus } from '../../calculations/valuation';
import { formatDate, formatMonthYear } from '../../format/dates';
import { formatCount, formatPercent, formatPercentChange } from '../../format/quantities';
import { formatRupees, formatRupeesShort } from '../../format/rupees';
import { joinSentences } from './compose';

const TRACK_STATUS_PHRASES: Record<TrackStatus, string> = {
  ahead: 'ahead of',
  onTrack: 'on track for',
  behind: 'behind',
};

function describeValue(value: number, gainPct: number | null): string {
  return formatRupeesShort(value) + (gainPct === null ? '' : ` (${formatPercentChange(gainPct)})`);
}

function describeXirr(xirr: SipXirr): string {
  if (xirr.status !== 'solved') return '';
  return `The yearly return so far (XIRR) is ${formatPercentChange(xirr.ratePct)}.`;
}

export function describeTrackedSip(sip: TrackedSip, currentDate: CalendarDate): string {
  const { valuation, ...summary } = summarizeTrackedSip(sip, currentDate);
  const status =
    summary.currentMonthlyAmount > 0
      ? `${formatRupees(summary.currentMonthlyAmount)} a month`
      : 'stopped';
  const progress =
    sip.startDate < currentDate
      ? `with ${formatRupeesShort(summary.investedAmount)} invested so far`
      : `starting on ${formatDate(sip.startDate)}`;
  // After a stated value, a projection that ignored it could read as growth to a lower figure.
  const projectedValue = valuation?.projectedValue ?? summary.projectedValue;
  return joinSentences([
    `“${sip.name}” is ${status}, ${progress}.`,
    valuation &&
      `It was worth ${describeValue(valuation.value, valuation.gainPct)} on ${formatDate(valuation.date)}, ${TRACK_STATUS_PHRASES[valuation.trackStatus]} the return you expect.`,
    describeXirr(calculateSipXirr([sip])),
    !summary.isPastHorizon &&
      `At ${formatPercent(sip.returnPct)} ${valuation ? 'that value' : 'it'} could grow to ${formatRupeesShort(projectedValue)} by ${formatMonthYear(summary.horizonDate)}.`,
  ]);
}

export function describeSipTotals(sips: TrackedSip[], currentDate: CalendarDate): string {
  if (sips.length === 0) return 'You are not tracking any SIPs yet. Add one in My SIPs.';

  const totals = calculateSipTotals(sips, currentDate);
  const coverage =
    totals.valuedSipCount < sips.length
      ? `, for ${totals.valuedSipCount} of ${sips.length} SIPs`
      : '';
  return joinSentences([
    `You have put ${formatRupeesShort(totals.investedAmount)} into ${formatCount(sips.length, 'SIP')} so far.`,
    totals.monthlyAmount > 0 &&
      `Instalments come to ${formatRupees(totals.monthlyAmount)} a month.`,
    totals.valuedSipCount > 0 &&
      `The latest value is ${describeValue(totals.currentValue, totals.gainPct)}${coverage}.`,
    describeXirr(totals.xirr),
    totals.projectedFromValues > Math.max(totals.currentValue, totals.investedAmount) &&
      `In time, the total could grow to ${formatRupeesShort(totals.projectedFromValues)}.`,
    totals.valuedSipCount === 0 && 'Add a current value in My SIPs to see your gain.',
  ]);
}

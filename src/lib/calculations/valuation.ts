import type { CalendarDate, SipDetails } from '../../types/models';
import { addMonths, countDaysBetween, countMonthlyDatesBefore } from './calendar';
import { calculateInvestedBefore, createSipSchedule } from './instalments';
import { getMonthlyRate, MONTHS_PER_YEAR, simulateDeposits } from './simulation';

const ON_TRACK_TOLERANCE = 0.02;
export const MAX_VALUE_AGE_DAYS = 30;

export type TrackStatus = 'ahead' | 'onTrack' | 'behind';

/** What the user's last entered value implies. Every figure is as of `date`. */
export interface Valuation {
  date: CalendarDate;
  value: number;
  isStale: boolean;
  investedAmount: number;
  gainAmount: number;
  gainPct: number | null;
  expectedValue: number;
  trackStatus: TrackStatus;
  /** `value` plus the remaining instalments at the horizon. Null once the horizon has passed. */
  projectedValue: number | null;
}

export function calculateGainPct(value: number, investedAmount: number): number | null {
  return investedAmount > 0 ? ((value - investedAmount) / investedAmount) * 100 : null;
}

function getTrackStatus(value: number, expectedValue: number): TrackStatus {
  if (Math.abs(value - expectedValue) <= expectedValue * ON_TRACK_TOLERANCE) return 'onTrack';
  return value > expectedValue ? 'ahead' : 'behind';
}

/** The growth factor from `date` to the start of `nextMonthIndex`, which is under a month away. */
function calculatePartialMonthGrowth(sip: SipDetails, date: CalendarDate, nextMonthIndex: number) {
  const monthEnd = addMonths(sip.startDate, nextMonthIndex);
  const monthStart = addMonths(sip.startDate, nextMonthIndex - 1);
  const fraction = countDaysBetween(date, monthEnd) / countDaysBetween(monthStart, monthEnd);
  return (1 + getMonthlyRate(sip.returnPct)) ** fraction;
}

export function calculateValuation(sip: SipDetails, currentDate: CalendarDate): Valuation | null {
  const { currentValue: value, currentValueAt: date } = sip;
  if (value === null || date === null) return null;

  const nextMonthIndex = countMonthlyDatesBefore(sip.startDate, date);
  const horizonMonthCount = sip.horizonYears * MONTHS_PER_YEAR;
  const partialGrowth = calculatePartialMonthGrowth(sip, date, nextMonthIndex);
  const expectedValue = Math.round(
    simulateDeposits(createSipSchedule(sip, nextMonthIndex)).value / partialGrowth,
  );
  const projection = simulateDeposits({
    ...createSipSchedule(sip, horizonMonthCount),
    firstMonthIndex: nextMonthIndex,
    openingBalance: value * partialGrowth,
  });
  const investedAmount = calculateInvestedBefore(sip, date);

  return {
    date,
    value,
    isStale: countDaysBetween(date, currentDate) > MAX_VALUE_AGE_DAYS,
    investedAmount,
    gainAmount: Math.round(value) - investedAmount,
    gainPct: calculateGainPct(value, investedAmount),
    expectedValue,
    trackStatus: getTrackStatus(value, expectedValue),
    projectedValue: nextMonthIndex <= horizonMonthCount ? Math.round(projection.value) : null,
  };
}

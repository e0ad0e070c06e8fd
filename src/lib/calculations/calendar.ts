import dayjs from 'dayjs';
import type { CalendarDate } from '../../types/models';
import { MONTHS_PER_YEAR } from './simulation';

function splitDate(date: CalendarDate) {
  return {
    monthNumber: Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1,
    day: Number(date.slice(8, 10)),
  };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const SHORTEST_MONTH_DAY_COUNT = 28;

/**
 * Falls back to the month's last day: 31 Jan + 1 month is 28 Feb. XIRR calls this for every
 * instalment of every SIP, so it avoids creating dayjs objects.
 */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const { monthNumber, day } = splitDate(date);
  const year = Math.floor((monthNumber + monthCount) / MONTHS_PER_YEAR);
  const month = ((monthNumber + monthCount) % MONTHS_PER_YEAR) + 1;
  const validDay =
    day <= SHORTEST_MONTH_DAY_COUNT
      ? day
      : Math.min(day, new Date(Date.UTC(year, month, 0)).getUTCDate());
  return `${year}-${padToTwoDigits(month)}-${padToTwoDigits(validDay)}`;
}

export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  return addMonths(date, yearCount * MONTHS_PER_YEAR);
}

/** How many of the dates `startDate + k months` (k = 0, 1, …) fall before `endDate`. */
export function countMonthlyDatesBefore(startDate: CalendarDate, endDate: CalendarDate): number {
  if (endDate <= startDate) return 0;
  const monthCount = splitDate(endDate).monthNumber - splitDate(startDate).monthNumber;
  return addMonths(startDate, monthCount) < endDate ? monthCount + 1 : monthCount;
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return dayjs(endDate).diff(startDate, 'day');
}

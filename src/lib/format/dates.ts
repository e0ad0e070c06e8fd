import dayjs from 'dayjs';
import type { CalendarDate, Timestamp } from '../../types/models';

/** Uses the local fields of `date`; `toISOString` gives the previous day before 05:30 in India. */
export function toCalendarDate(date: dayjs.ConfigType): CalendarDate {
  return dayjs(date).format('YYYY-MM-DD');
}

/** "8 Jan 2027". */
export function formatDate(date: CalendarDate | Timestamp): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "Jan 2039". */
export function formatMonthYear(date: CalendarDate): string {
  return dayjs(date).format('MMM YYYY');
}

import dayjs from 'dayjs';
import * as fc from 'fast-check';
import { addMonths, countDaysBetween } from '../../../src/lib/calculations/calendar';
import { formatDate, toCalendarDate } from '../../../src/lib/format/dates';
import { PROPERTY_OPTIONS } from '../../support/arbitraries';

it('adds months as dayjs does', () => {
  fc.assert(
    fc.property(fc.nat(15_000), fc.integer({ min: -1, max: 480 }), (dayOffset, monthCount) => {
      const date = dayjs('1990-01-01').add(dayOffset, 'day');

      expect(addMonths(toCalendarDate(date), monthCount)).toBe(
        toCalendarDate(date.add(monthCount, 'month')),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['2026-03-01', '2026-04-01', 31],
  ['2026-10-15', '2026-11-15', 31],
  ['2024-02-28', '2024-03-01', 2],
])('counts the days from %s to %s as %d', (startDate, endDate, expected) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});

it.each([0, 23])('keeps the local date at %d:30', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 8, hour, 30))).toBe('2027-01-08');
});

it('formats a calendar date without shifting the day', () => {
  expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
});

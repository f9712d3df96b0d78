import { setTimeZone } from '../../../../test/timeZone';
import {
  countDaysBetween,
  getRangeEndingOn,
  isLocalDate,
  listDates,
  shiftDate,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../localDate';

it('takes the day from local time, not UTC', () => {
  setTimeZone('Asia/Kolkata');

  expect(toLocalDate(new Date('2027-01-05T19:00:00Z'))).toBe('2027-01-06');
});

it('shifts by calendar days across a clock change', () => {
  expect(shiftDate('2027-03-27', 2)).toBe('2027-03-29');
});

it('counts calendar days across a clock change', () => {
  expect(countDaysBetween('2027-10-30', '2027-11-01')).toBe(2);
});

it('moves a skipped wall-clock time forward', () => {
  expect(toLocalTime(toInstant('2027-03-28', '02:30'))).toBe('03:30');
});

it('includes both end days in a range', () => {
  expect(listDates(getRangeEndingOn('2027-01-01', 3))).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
});

it.each(['2027-02-29', '2027-13-01', '2027-1-1', '2027-01-10T00:00', ''])('rejects the date "%s"', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

import { getMonthRange, shiftMonth } from '../calendarMonth';

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-01')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('shifts a month across the new year', () => {
  expect(shiftMonth('2027-01-01', -1)).toBe('2026-12-01');
});

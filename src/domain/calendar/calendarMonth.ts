import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import {
  getWeekdayDate,
  listDates,
  shiftDate,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

/** A month is identified by its first day. */
export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function shiftMonth(monthStart: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toInstant(monthStart), monthCount));
}

export function getMonthRange(monthStart: LocalDate): DateRange {
  return { startDate: monthStart, endDate: toLocalDate(endOfMonth(toInstant(monthStart))) };
}

export function listMonthsOfYear(year: number): LocalDate[] {
  return Array.from({ length: 12 }, (_, monthIndex) => toLocalDate(new Date(year, monthIndex, 1, 12)));
}

/** Returns seven consecutive dates that start on `firstWeekday` (0 is Sunday), for the column names. */
export function listWeekdayDates(firstWeekday: number): LocalDate[] {
  const startDate = getWeekdayDate(firstWeekday);
  return listDates({ startDate, endDate: shiftDate(startDate, 6) });
}

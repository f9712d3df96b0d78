import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A calendar day, `YYYY-MM-DD`. Values sort chronologically as strings. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A calendar day and wall-clock time, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** Both end days are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The `endDate` of a range that has no end. */
export const MAX_LOCAL_DATE: LocalDate = '9999-12-31';

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

export function padNumber(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

export function toLocalDate(date: Date): LocalDate {
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export function toLocalTime(date: Date): LocalTime {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function toLocalDateTime(date: Date): LocalDateTime {
  return `${toLocalDate(date)}T${toLocalTime(date)}`;
}

/**
 * Returns the instant of `date` and `time` in the device's zone. The default, noon, exists on every day.
 * A time skipped by a clock change moves forward; a repeated time gives its first occurrence.
 */
export function toInstant(date: LocalDate, time: LocalTime = '12:00'): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  );
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toLocalDate(toInstant(text)) === text;
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isLocalDateTime(text: string): boolean {
  return isLocalDate(text.slice(0, 10)) && text[10] === 'T' && isLocalTime(text.slice(11));
}

export function splitLocalDateTime(dateTime: LocalDateTime): { date: LocalDate; time: LocalTime } {
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11) };
}

/** Returns an arbitrary date with the weekday `weekdayIndex` (0 is Sunday), to format that weekday's name. */
export function getWeekdayDate(weekdayIndex: number): LocalDate {
  return shiftDate(REFERENCE_SUNDAY, weekdayIndex);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date), dayCount));
}

/** Returns 0 for the same day, and a negative number when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toInstant(endDate), toInstant(startDate));
}

/** Returns the range of `dayCount` days whose last day is `endDate`. */
export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => shiftDate(startDate, dayIndex));
}

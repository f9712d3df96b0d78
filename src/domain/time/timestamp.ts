import { isLocalDateTime, padNumber, toLocalDateTime, type LocalDate, type LocalTime } from './localDate';

/**
 * An instant with the UTC offset at which it was recorded, such as `2027-01-10T14:05:00+01:00`.
 * Offset zero is `+00:00`, never `Z`. Order timestamps by `toEpochMs`, not as strings.
 */
export type Timestamp = string;

const SECONDS_AND_OFFSET_PATTERN = /^:[0-5]\d(\.\d{1,9})?[+-](0\d|1[0-4]):[0-5]\d$/;

export function toTimestamp(date: Date): Timestamp {
  const offsetMinutes = Math.round(-date.getTimezoneOffset());
  const absoluteMinutes = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const offset = `${sign}${padNumber(Math.floor(absoluteMinutes / 60))}:${padNumber(absoluteMinutes % 60)}`;
  return `${toLocalDateTime(date)}:${padNumber(date.getSeconds())}${offset}`;
}

export function isTimestamp(text: string): boolean {
  return isLocalDateTime(text.slice(0, 16)) && SECONDS_AND_OFFSET_PATTERN.test(text.slice(16));
}

export function toEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

/** Returns the day at the timestamp's own offset, whatever the device's zone is now. */
export function getRecordedDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the wall-clock time at the timestamp's own offset. */
export function getRecordedTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

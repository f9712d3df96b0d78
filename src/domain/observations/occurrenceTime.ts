import {
  splitLocalDateTime,
  toInstant,
  toLocalTime,
  type LocalDate,
  type LocalDateTime,
} from '../time/localDate';
import { getRecordedDate, toEpochMs, toTimestamp, type Timestamp } from '../time/timestamp';

const MAX_FUTURE_MS = 5 * 60_000;

export function isTooFarInFuture(occurredAt: Timestamp, currentTime: Date): boolean {
  return toEpochMs(occurredAt) - currentTime.getTime() > MAX_FUTURE_MS;
}

/** Returns `currentTime`, or its time of day on `date`. */
export function getInitialOccurredAt(currentTime: Date, date?: LocalDate): Timestamp {
  const currentTimestamp = toTimestamp(currentTime);
  if (date === undefined || date === getRecordedDate(currentTimestamp)) return currentTimestamp;
  return toTimestamp(toInstant(date, toLocalTime(currentTime)));
}

export function getRecordedDateTime(occurredAt: Timestamp): LocalDateTime {
  return occurredAt.slice(0, 16);
}

function getOffset(timestamp: Timestamp): string {
  return timestamp.slice(-6);
}

/**
 * Returns the timestamp of `dateTime` in the device's zone. An observation recorded in another zone keeps
 * its offset while it stays on its day, because the corrected time is still a time in that zone.
 */
export function changeOccurredAt(occurredAt: Timestamp, dateTime: LocalDateTime): Timestamp {
  if (dateTime === getRecordedDateTime(occurredAt)) return occurredAt;
  const { date, time } = splitLocalDateTime(dateTime);
  const isFromAnotherZone = getOffset(occurredAt) !== getOffset(toTimestamp(new Date(toEpochMs(occurredAt))));
  if (isFromAnotherZone && date === getRecordedDate(occurredAt)) {
    return `${dateTime}:00${getOffset(occurredAt)}`;
  }
  return toTimestamp(toInstant(date, time));
}

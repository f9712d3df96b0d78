import { isLocalDateTime, toInstant } from '../time/localDate';
import { toTimestamp } from '../time/timestamp';

const ISO_TIME_PATTERN = /^(.{10})[T ](.{5})(?::([0-5]\d)(?:[.,](\d+))?)?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/i;
const MAX_FRACTION_DIGITS = 9;

/**
 * Rewrites an ISO 8601 time as a `Timestamp`, and returns any other text unchanged. A time in `Z`, or with
 * no zone, takes the device's offset at that instant.
 */
export function normalizeTimestamp(text: string): string {
  const [, date = '', time = '', seconds = '00', digits = '', utcMark, offsetHours, offsetMinutes = '00'] =
    ISO_TIME_PATTERN.exec(text) ?? [];
  const dateTime = `${date}T${time}`;
  const fraction = digits === '' ? '' : `.${digits.slice(0, MAX_FRACTION_DIGITS)}`;
  if (offsetHours !== undefined) return `${dateTime}:${seconds}${fraction}${offsetHours}:${offsetMinutes}`;
  if (!isLocalDateTime(dateTime)) return text;

  const minuteStart = toTimestamp(utcMark ? new Date(`${dateTime}:00Z`) : toInstant(date, time));
  const significantFraction = Number(fraction) === 0 ? '' : fraction;
  return `${minuteStart.slice(0, 16)}:${seconds}${significantFraction}${minuteStart.slice(19)}`;
}

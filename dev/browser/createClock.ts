import { toInstant, toLocalDate, type LocalDate, type LocalTime } from '../../src/domain/time/localDate';
import type { Clock } from '../../src/platform/Clock';

/** Returns the system clock, shifted so that it now reads `startTime` on `startDate` when that is given. */
export function createClock(startTime?: LocalTime, startDate: LocalDate = toLocalDate(new Date())): Clock {
  const offsetMs = startTime ? toInstant(startDate, startTime).getTime() - Date.now() : 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

import { toInstant, toLocalDate, type LocalTime } from '../../src/domain/time/localDate';
import type { Clock } from '../../src/platform/Clock';

/** Returns the system clock, shifted so that it now reads `startTime` today when that is given. */
export function createClock(startTime?: LocalTime): Clock {
  const offsetMs = startTime ? toInstant(toLocalDate(new Date()), startTime).getTime() - Date.now() : 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

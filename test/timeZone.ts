import { runInThisContext } from 'node:vm';

export const DEFAULT_TIME_ZONE = 'Europe/Paris';

/** Changes the zone of `Date` and `Intl`. The test setup restores the default after each test. */
export function setTimeZone(timeZone: string): void {
  // Jest gives each test file a copy of `process`; only the real object resets V8's zone cache.
  const realProcess = runInThisContext('process') as NodeJS.Process;
  realProcess.env.TZ = timeZone;
}

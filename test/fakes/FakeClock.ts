import type { Clock } from '../../src/platform/Clock';

/** Stands still until a test sets `currentTime`. The default is Sunday 10 January 2027, 14:05 local time. */
export class FakeClock implements Clock {
  currentTime = new Date(2027, 0, 10, 14, 5);

  getCurrentTime(): Date {
    return new Date(this.currentTime);
  }

  getTimeZone(): string {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}

import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { NotificationTrigger } from '../../src/platform/Scheduler';

const DAYS_PER_WEEK = 7;

/** Returns the trigger's first delivery after `currentTime`, or null when it has none. */
export function getNextDeliveryTime(trigger: NotificationTrigger, currentTime: Date): Date | null {
  if (trigger.type === 'date') return trigger.date > currentTime ? trigger.date : null;

  const timeOfDay = { hours: trigger.hour, minutes: trigger.minute, seconds: 0, milliseconds: 0 };
  const candidateTimes = Array.from({ length: DAYS_PER_WEEK + 1 }, (_, dayOffset) =>
    set(addDays(currentTime, dayOffset), timeOfDay),
  );
  const deliveryTime = candidateTimes.find(
    (time) => time > currentTime && (trigger.type === 'daily' || time.getDay() === trigger.weekday),
  );
  return deliveryTime ?? null;
}

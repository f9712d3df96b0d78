import { listScheduledDoses, type DoseSources } from '../doses/dayDoses';
import { shiftDate, toInstant, toLocalDate, type LocalDate, type LocalTime } from '../time/localDate';
import { findNextDoseDate } from '../treatments/doseDates';
import { WEEKDAYS } from '../treatments/schedule';
import { listDoseTimes, type Treatment } from '../treatments/treatment';
import type { DatedReminder, DoseSubject, Reminder, RepeatingTrigger } from './reminder';

/** A repeating trigger has no first or last day, so it suits only a started, open-ended treatment. */
export function canUseRepeatingTriggers(
  { schedule, startDate, endDate }: Treatment,
  today: LocalDate,
): boolean {
  return (schedule.type === 'daily' || schedule.type === 'weekly') && startDate <= today && endDate === null;
}

/** Names the minute in which a dose reminder fires, such as `daily:08:00` or `2027-01-10:08:00`. */
function getTimeKey(trigger: Reminder['trigger'], { date, time }: DoseSubject): string {
  return `${trigger.type === 'weekly' ? WEEKDAYS[trigger.weekday] : (date ?? 'daily')}:${time}`;
}

function createDoseReminder<Trigger extends Reminder['trigger']>(
  treatment: Treatment,
  trigger: Trigger,
  date: LocalDate | null,
  time: LocalTime,
): Reminder<Trigger> {
  const subject: DoseSubject = { type: 'dose', treatments: [treatment], date, time };
  return { identifier: `dose:${treatment.id}:${getTimeKey(trigger, subject)}`, trigger, subject };
}

export function listRepeatingDoseReminders(treatment: Treatment): Reminder[] {
  const { schedule } = treatment;
  return listDoseTimes(treatment).flatMap((time) => {
    const clockTime = { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
    const triggers: RepeatingTrigger[] =
      schedule.type === 'weekly'
        ? [...new Set(schedule.weekdays)].map((weekday) => ({
            type: 'weekly',
            weekday: WEEKDAYS.indexOf(weekday),
            ...clockTime,
          }))
        : [{ type: 'daily', ...clockTime }];
    return triggers.map((trigger) => createDoseReminder(treatment, trigger, null, time));
  });
}

function listOpenTimes(treatment: Treatment, sources: DoseSources, date: LocalDate): LocalTime[] {
  const hasRecords = sources.doseRecords.some(({ scheduledFor }) => scheduledFor?.startsWith(date));
  if (!hasRecords) return listDoseTimes(treatment);
  return listScheduledDoses(sources, date).flatMap((dose) =>
    dose.treatment === treatment && dose.record === null && dose.time !== null ? [dose.time] : [],
  );
}

/** Returns a reminder for each of the next `maxCount` open doses after `currentTime`. */
export function listDatedDoseReminders(
  treatment: Treatment,
  sources: DoseSources & { currentTime: Date },
  maxCount: number,
): DatedReminder[] {
  if (listDoseTimes(treatment).length === 0) return [];
  const reminders: DatedReminder[] = [];
  let date = findNextDoseDate(treatment, toLocalDate(sources.currentTime));
  while (date !== null && reminders.length < maxCount) {
    for (const time of listOpenTimes(treatment, sources, date)) {
      const instant = toInstant(date, time);
      if (instant <= sources.currentTime) continue;
      reminders.push(createDoseReminder(treatment, { type: 'date', date: instant }, date, time));
    }
    date = findNextDoseDate(treatment, shiftDate(date, 1));
  }
  return reminders.sort(compareFireTimes).slice(0, maxCount);
}

export function compareFireTimes(first: DatedReminder, second: DatedReminder): number {
  return first.trigger.date.getTime() - second.trigger.date.getTime();
}

/** Replaces the dose reminders that have the same trigger by one that names all their treatments. */
export function mergeDoseReminders<Item extends Reminder>(reminders: readonly Item[]): Item[] {
  const remindersByKey = new Map<string, Item>();
  for (const reminder of reminders) {
    const { identifier, trigger, subject } = reminder;
    const key = subject.type === 'dose' ? `doses:${getTimeKey(trigger, subject)}` : identifier;
    const sharedSubject = remindersByKey.get(key)?.subject;
    if (subject.type === 'dose' && sharedSubject?.type === 'dose') {
      const treatments = [...sharedSubject.treatments, ...subject.treatments];
      remindersByKey.set(key, { ...reminder, identifier: key, subject: { ...subject, treatments } });
    } else {
      remindersByKey.set(key, reminder);
    }
  }
  return [...remindersByKey.values()];
}

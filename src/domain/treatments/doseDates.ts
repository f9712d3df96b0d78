import { countDaysBetween, shiftDate, toInstant, type LocalDate } from '../time/localDate';
import { WEEKDAYS, type Schedule } from './schedule';
import type { Treatment } from './treatment';

type DoseCalendar = Pick<Treatment, 'schedule' | 'startDate' | 'endDate'>;

/** Returns 0 when `date` is a day of the schedule, and null for a schedule without days. */
function countDaysToNextDose(schedule: Schedule, date: LocalDate): number | null {
  switch (schedule.type) {
    case 'daily':
      return 0;
    case 'weekly': {
      const weekdayIndex = toInstant(date).getDay();
      const dayCounts = schedule.weekdays.map((day) => (WEEKDAYS.indexOf(day) - weekdayIndex + 7) % 7);
      return dayCounts.length === 0 ? null : Math.min(...dayCounts);
    }
    case 'interval': {
      // The cycle begins on anchorDate, so moving it forward postpones the next dose.
      const elapsedDays = countDaysBetween(schedule.anchorDate, date);
      return (
        Math.ceil(Math.max(elapsedDays, 0) / schedule.intervalDays) * schedule.intervalDays - elapsedDays
      );
    }
    case 'asNeeded':
      return null;
  }
}

/** Returns the first day with a dose on or after `fromDate`, or null when none is left. */
export function findNextDoseDate(treatment: DoseCalendar, fromDate: LocalDate): LocalDate | null {
  const { schedule, startDate, endDate } = treatment;
  const firstDate = fromDate > startDate ? fromDate : startDate;
  const dayCount = countDaysToNextDose(schedule, firstDate);
  if (dayCount === null) return null;
  const doseDate = shiftDate(firstDate, dayCount);
  return endDate === null || doseDate < endDate ? doseDate : null;
}

/** Returns the last day with a dose, or null when the treatment has no `endDate` or no dose at all. */
export function findLastDoseDate(treatment: DoseCalendar): LocalDate | null {
  const { schedule, endDate } = treatment;
  if (endDate === null) return null;
  const cycleDays = schedule.type === 'interval' ? schedule.intervalDays : 7;
  let lastDate: LocalDate | null = null;
  let nextDate = findNextDoseDate(treatment, shiftDate(endDate, -cycleDays));
  while (nextDate !== null) {
    lastDate = nextDate;
    nextDate = findNextDoseDate(treatment, shiftDate(nextDate, 1));
  }
  return lastDate;
}

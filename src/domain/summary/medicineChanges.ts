import { compareSortKeys } from '../text/compareText';
import type { DateRange, LocalDate } from '../time/localDate';
import { groupTreatmentChains, isDoseChange } from '../treatments/succession';
import type { Treatment } from '../treatments/treatment';

export type MedicineChange =
  | { type: 'started' | 'stopped'; date: LocalDate; treatment: Treatment }
  | {
      type: 'doseChanged' | 'scheduleChanged';
      date: LocalDate;
      treatment: Treatment;
      previousTreatment: Treatment;
    };

/** A late injection that moves `anchorDate`, or a dose moved to another hour, is the same rate. */
function getDoseRateKey({ schedule, reminderTimes, frequency }: Treatment): string {
  const weekdayCount = schedule.type === 'weekly' ? schedule.weekdays.length : null;
  const intervalDays = schedule.type === 'interval' ? schedule.intervalDays : null;
  return JSON.stringify([schedule.type, weekdayCount, intervalDays, reminderTimes.length, frequency]);
}

function listStartChanges(treatment: Treatment, previousTreatment: Treatment | undefined): MedicineChange[] {
  const date = treatment.startDate;
  if (!previousTreatment) return [{ type: 'started', date, treatment }];
  if (isDoseChange({ predecessor: previousTreatment, successor: treatment })) {
    return [{ type: 'doseChanged', date, treatment, previousTreatment }];
  }
  const hasSameRate = getDoseRateKey(previousTreatment) === getDoseRateKey(treatment);
  return hasSameRate ? [] : [{ type: 'scheduleChanged', date, treatment, previousTreatment }];
}

function listChainChanges(chain: readonly Treatment[]): MedicineChange[] {
  // A treatment that was replaced on its first day is a correction, not a step of its own.
  const steps = chain.filter(
    ({ startDate, endDate }, index) => startDate !== endDate || index === chain.length - 1,
  );
  const changes = steps.flatMap((treatment, index) => listStartChanges(treatment, steps[index - 1]));
  const treatment = steps.at(-1);
  return treatment?.endDate ? [...changes, { type: 'stopped', date: treatment.endDate, treatment }] : changes;
}

/** Returns the changes in the range, oldest first. */
export function listMedicineChanges(
  { startDate, endDate }: DateRange,
  treatments: readonly Treatment[],
): MedicineChange[] {
  return groupTreatmentChains(treatments)
    .flatMap(listChainChanges)
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((first, second) => compareSortKeys(first.date, second.date));
}

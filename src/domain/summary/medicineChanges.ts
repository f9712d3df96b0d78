import { isSameLabel } from '../text/labels';
import type { DateRange, LocalDate } from '../time/localDate';
import type { Treatment } from '../treatments/treatment';

export type MedicineChange =
  | { type: 'started' | 'stopped'; date: LocalDate; treatment: Treatment }
  | { type: 'doseChanged'; date: LocalDate; treatment: Treatment; previousTreatment: Treatment };

/**
 * Returns the changes in the range, oldest first. A treatment that starts on the day when another of the
 * same name stops is a dose change. One that stops on its own start day never ran, and is no change.
 */
export function listMedicineChanges(
  { startDate, endDate }: DateRange,
  treatments: readonly Treatment[],
): MedicineChange[] {
  const courses = treatments.filter((treatment) => treatment.startDate !== treatment.endDate);
  const coursesWithoutSuccessor = new Set(courses);
  const changes: MedicineChange[] = [];

  for (const treatment of courses) {
    const date = treatment.startDate;
    const previousTreatment = [...coursesWithoutSuccessor].find(
      (candidate) => candidate.endDate === date && isSameLabel(candidate.name, treatment.name),
    );
    if (previousTreatment) {
      coursesWithoutSuccessor.delete(previousTreatment);
      changes.push({ type: 'doseChanged', date, treatment, previousTreatment });
    } else {
      changes.push({ type: 'started', date, treatment });
    }
  }
  for (const treatment of coursesWithoutSuccessor) {
    if (treatment.endDate !== null) changes.push({ type: 'stopped', date: treatment.endDate, treatment });
  }

  return changes
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((first, second) => first.date.localeCompare(second.date));
}

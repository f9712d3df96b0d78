import type { LocalDate } from '../time/localDate';
import { groupTreatmentChains } from '../treatments/succession';
import { isTreatmentCurrent, sortTreatments, type Treatment } from '../treatments/treatment';

/**
 * Returns the as-needed medicines to offer for an observation on `date`, each with the dose of that day.
 * `treatments` stop on or after `date`, since a pen is often used and stopped on one day. A medicine that
 * was entered after `date` is offered while it is current.
 */
export function listMedicineChoices(
  treatments: readonly Treatment[],
  date: LocalDate,
  today: LocalDate,
): Treatment[] {
  const choices = groupTreatmentChains(treatments).flatMap(
    (chain) =>
      chain.filter(({ startDate }) => startDate <= date).at(-1) ??
      chain.filter((treatment) => isTreatmentCurrent(treatment, today)),
  );
  return sortTreatments(choices.filter(({ schedule }) => schedule.type === 'asNeeded'));
}

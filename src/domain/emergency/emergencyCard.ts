import type { Doctor } from '../doctors/doctor';
import { isProfileEmpty, type ProfileFields } from '../profile/profile';
import type { Result } from '../results/result';
import type { LocalDate } from '../time/localDate';
import { isTreatmentCurrent, type Treatment } from '../treatments/treatment';

export interface EmergencyCard {
  /** The day for which the medicines are current. */
  date: LocalDate;
  profile: ProfileFields;
  rescueMedicines: Treatment[];
  /** The current medicines that are not rescue medicines. */
  otherMedicines: Treatment[];
  baselineTryptase: Result | null;
  doctors: (Pick<Doctor, 'name' | 'specialty'> & { phone: string })[];
}

interface EmergencyRecords extends Pick<EmergencyCard, 'profile' | 'baselineTryptase'> {
  treatments: readonly Treatment[];
  doctors: readonly Doctor[];
}

export function createEmergencyCard(
  { profile, baselineTryptase, treatments, doctors }: EmergencyRecords,
  today: LocalDate,
): EmergencyCard {
  const currentTreatments = treatments.filter((treatment) => isTreatmentCurrent(treatment, today));
  return {
    date: today,
    profile,
    rescueMedicines: currentTreatments.filter(({ isRescue }) => isRescue),
    otherMedicines: currentTreatments.filter(({ isRescue }) => !isRescue),
    baselineTryptase,
    doctors: doctors.flatMap(({ name, specialty, phone }) => (phone ? [{ name, specialty, phone }] : [])),
  };
}

export function isEmergencyCardEmpty(card: EmergencyCard): boolean {
  const lists = [card.rescueMedicines, card.otherMedicines, card.doctors];
  return (
    isProfileEmpty(card.profile) && card.baselineTryptase === null && lists.every((list) => list.length === 0)
  );
}

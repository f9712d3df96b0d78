import type { EmergencyCard } from '../domain/emergency/emergencyCard';
import { formatPhoneNumber } from '../domain/phone/phoneNumber';
import type { ProfileFields } from '../domain/profile/profile';
import { formatResultWithUnit } from '../domain/results/formatResultValue';
import type { Result } from '../domain/results/result';
import { joinDetails } from '../domain/text/joinDetails';
import type { LocalDate } from '../domain/time/localDate';
import { getExpiryStatus } from '../domain/treatments/expiry';
import type { Treatment } from '../domain/treatments/treatment';
import type { Localization } from './createLocalization';
import { formatProfileValues } from './formatProfile';
import { formatSchedule, formatTreatmentTitle } from './formatTreatment';

/** In order of urgency. */
const SECTION_IDS = [
  'emergencyNotes',
  'allergies',
  'medicinesToAvoid',
  'rescueMedicines',
  'emergencyContacts',
  'doctors',
  'currentMedicines',
  'triggers',
  'medicinesTolerated',
  'baselineTryptase',
] as const;

export type CardSectionId = (typeof SECTION_IDS)[number];

export interface CardEntry {
  title: string;
  /** Belongs with the title wherever it is shown: an expiry date, a phone number, a sample's date. */
  detail?: string;
  /** Left out where room is short. */
  note?: string;
  isExpired?: boolean;
  /** E.164. */
  phone?: string;
}

export interface CardSection {
  id: CardSectionId;
  title: string;
  entries: CardEntry[];
}

/** The wording of the card, shared by the screen and the printed page. A missing text is ''. */
export interface EmergencyCardText {
  diagnosis: string;
  diagnosisDetails: string;
  fullName: string;
  /** Birth and sex, then blood group and weight. */
  identityLines: string[];
  /** Only the sections that have an entry. */
  sections: CardSection[];
}

function formatDiagnosis(
  { text }: Localization,
  { diagnosis, diagnosisDetails }: ProfileFields,
): Pick<EmergencyCardText, 'diagnosis' | 'diagnosisDetails'> {
  // "Other diagnosis" tells a helper nothing, so the patient's own description takes its place.
  if (diagnosis === null || (diagnosis === 'other' && diagnosisDetails !== '')) {
    return { diagnosis: diagnosisDetails, diagnosisDetails: '' };
  }
  return { diagnosis: text.profile.diagnoses[diagnosis], diagnosisDetails };
}

function formatIdentityLines(localization: Localization, profile: ProfileFields): string[] {
  const { text } = localization;
  const { birthDate, sex, bloodGroup, weightKg } = formatProfileValues(localization, profile);
  return [
    joinDetails(birthDate && text.emergency.born(birthDate), sex),
    joinDetails(bloodGroup && `${text.profile.fields.bloodGroup} ${bloodGroup}`, weightKg),
  ].filter((line) => line !== '');
}

/** The expiry is always a date, because the printed card is read on a later day. */
function toMedicineEntry(localization: Localization, treatment: Treatment, today: LocalDate): CardEntry {
  const { text, formatDate } = localization;
  const { expiresOn, isRescue } = treatment;
  const entry = {
    title: formatTreatmentTitle(localization, treatment),
    note: formatSchedule(localization, treatment),
  };
  if (expiresOn === null || !isRescue) return entry;

  const { expiry } = text.medicines;
  const isExpired = getExpiryStatus(expiresOn, today) === 'expired';
  const date = formatDate(expiresOn);
  return { ...entry, isExpired, detail: isExpired ? `${expiry.expired} (${date})` : expiry.onDate(date) };
}

/** The international form can be dialled from a helper's phone in any country. */
function toContactEntry(title: string, phone: string, note?: string): CardEntry {
  return { title, phone, note, detail: formatPhoneNumber(phone, null) };
}

function toResultEntry(localization: Localization, result: Result): CardEntry {
  return {
    title: formatResultWithUnit(localization, result),
    detail: localization.formatDate(result.takenOn),
    note: result.testName,
  };
}

function toLabelEntries(labels: readonly string[]): CardEntry[] {
  return labels.filter((label) => label.trim() !== '').map((title) => ({ title }));
}

export function formatEmergencyCard(localization: Localization, card: EmergencyCard): EmergencyCardText {
  const { text } = localization;
  const { profile, baselineTryptase } = card;
  const titles: Record<CardSectionId, string> = { ...text.profile.fields, ...text.emergency.sections };
  const toMedicineEntries = (treatments: Treatment[]): CardEntry[] =>
    treatments.map((treatment) => toMedicineEntry(localization, treatment, card.date));

  const entries: Record<CardSectionId, CardEntry[]> = {
    emergencyNotes: toLabelEntries([profile.emergencyNotes]),
    allergies: toLabelEntries(profile.allergies.length > 0 ? profile.allergies : [text.profile.noneRecorded]),
    medicinesToAvoid: toLabelEntries(profile.medicinesToAvoid),
    rescueMedicines: toMedicineEntries(card.rescueMedicines),
    emergencyContacts: profile.emergencyContacts.map(({ name, phone }) =>
      toContactEntry(name || text.profile.contacts.unnamed, phone),
    ),
    doctors: card.doctors.map(({ name, phone, specialty }) => toContactEntry(name, phone, specialty)),
    currentMedicines: toMedicineEntries(card.otherMedicines),
    triggers: toLabelEntries(profile.triggers),
    medicinesTolerated: toLabelEntries(profile.medicinesTolerated),
    baselineTryptase: baselineTryptase ? [toResultEntry(localization, baselineTryptase)] : [],
  };

  return {
    ...formatDiagnosis(localization, profile),
    fullName: profile.fullName ?? '',
    identityLines: formatIdentityLines(localization, profile),
    sections: SECTION_IDS.filter((id) => entries[id].length > 0).map((id) => ({
      id,
      title: titles[id],
      entries: entries[id],
    })),
  };
}

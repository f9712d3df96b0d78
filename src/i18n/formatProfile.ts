import { formatPhoneNumber } from '../domain/phone/phoneNumber';
import type { ProfileFields } from '../domain/profile/profile';
import { joinDetails } from '../domain/text/joinDetails';
import type { Localization } from './createLocalization';

type ProfileValues = {
  [Name in keyof ProfileFields]: ProfileFields[Name] extends string[] ? string[] : string;
};

/** Returns the text of each field, which is '' for one that is not set. Each contact is a line. */
export function formatProfileValues(
  { text, locale, formatDate, formatNumber }: Localization,
  profile: ProfileFields,
): ProfileValues {
  const { birthDate, sex, weightKg, diagnosis, diagnosisDate } = profile;
  const contactLines = profile.emergencyContacts.map(({ name, phone }) =>
    joinDetails(name, formatPhoneNumber(phone, locale.regionCode)),
  );
  return {
    ...profile,
    fullName: profile.fullName ?? '',
    birthDate: birthDate ? formatDate(birthDate) : '',
    sex: sex ? text.profile.sexes[sex] : '',
    bloodGroup: profile.bloodGroup ?? '',
    weightKg: weightKg === null ? '' : `${formatNumber(weightKg)}\u00a0${text.profile.weightUnit}`,
    diagnosis: diagnosis ? text.profile.diagnoses[diagnosis] : '',
    diagnosisDate: diagnosisDate ? formatDate(diagnosisDate) : '',
    emergencyContacts: contactLines.join('\n'),
  };
}

import { array, object, string, type ObjectSchema } from 'yup';
import type { Formatter } from '../../i18n/createFormatter';
import type { DeviceLocale } from '../../platform/LocaleSource';
import { parsePositiveNumber, type NumberError } from '../numbers/parseNumber';
import {
  createPhoneTextSchema,
  formatPhoneNumber,
  parsePhoneText,
  type PhoneError,
} from '../phone/phoneNumber';
import { labelListSchema, textSchema } from '../records/fieldSchemas';
import { deduplicateLabels } from '../text/labels';
import type { LocalDate } from '../time/localDate';
import { DIAGNOSES, SEXES, type ProfileFields } from './profile';

/** The parts in which the profile is shown and edited, with their fields. */
export const PROFILE_GROUPS = {
  identity: ['fullName', 'birthDate', 'sex', 'bloodGroup', 'weightKg'],
  diagnosis: ['diagnosis', 'diagnosisDate', 'diagnosisDetails', 'history'],
  reactions: ['allergies', 'triggers', 'medicinesToAvoid', 'medicinesTolerated'],
  emergency: ['emergencyNotes', 'emergencyContacts'],
} as const satisfies Record<string, readonly (keyof ProfileFields)[]>;

export type ProfileGroup = keyof typeof PROFILE_GROUPS;

type TypedField = 'fullName' | 'bloodGroup' | 'weightKg';

/** Each contact's `phone` is the text as typed. */
export type ProfileFormValues = Omit<ProfileFields, TypedField> & Record<TypedField, string>;

type FormLocale = Pick<DeviceLocale, 'regionCode' | 'decimalSeparator'>;

interface ProfileFormMessages {
  futureDate: string;
  diagnosisBeforeBirth: string;
  phoneRequired: string;
  phoneErrors: Record<PhoneError, string>;
  formatNumberError: (error: NumberError) => string;
}

export function createProfileFormSchema(
  locale: FormLocale,
  today: LocalDate,
  messages: ProfileFormMessages,
): ObjectSchema<ProfileFormValues> {
  const pastDateSchema = string()
    .nullable()
    .defined()
    .test('notInFuture', messages.futureDate, (date) => date === null || date <= today);
  const contactSchema = object({
    name: textSchema,
    phone: createPhoneTextSchema(locale.regionCode, messages.phoneErrors).when('name', ([name], schema) =>
      String(name).trim() === '' ? schema : schema.trim().required(messages.phoneRequired),
    ),
  });

  return object({
    fullName: textSchema,
    birthDate: pastDateSchema,
    sex: string().oneOf(SEXES).nullable().defined(),
    bloodGroup: textSchema,
    weightKg: textSchema.test('positiveNumber', (text, { createError }) => {
      const parsedWeight = parsePositiveNumber(text, locale.decimalSeparator);
      return (
        parsedWeight.type === 'valid' || createError({ message: messages.formatNumberError(parsedWeight) })
      );
    }),
    diagnosis: string().oneOf(DIAGNOSES).nullable().defined(),
    diagnosisDate: pastDateSchema.test(
      'notBeforeBirth',
      messages.diagnosisBeforeBirth,
      (date, { parent }) => {
        const { birthDate } = parent as ProfileFormValues;
        return date === null || birthDate === null || date >= birthDate;
      },
    ),
    diagnosisDetails: textSchema,
    history: textSchema,
    allergies: labelListSchema,
    triggers: labelListSchema,
    medicinesToAvoid: labelListSchema,
    medicinesTolerated: labelListSchema,
    emergencyNotes: textSchema,
    emergencyContacts: array(contactSchema).defined(),
  });
}

export function toProfileFormValues(
  profile: ProfileFields,
  { formatNumber, locale }: Pick<Formatter, 'formatNumber'> & { locale: FormLocale },
): ProfileFormValues {
  return {
    ...profile,
    fullName: profile.fullName ?? '',
    bloodGroup: profile.bloodGroup ?? '',
    weightKg: profile.weightKg === null ? '' : formatNumber(profile.weightKg),
    emergencyContacts: profile.emergencyContacts.map(({ name, phone }) => ({
      name,
      phone: formatPhoneNumber(phone, locale.regionCode),
    })),
  };
}

/** `values` must have passed the form's schema. A contact that was left blank is dropped. */
export function toProfileFields(values: ProfileFormValues, locale: FormLocale): ProfileFields {
  const parsedWeight = parsePositiveNumber(values.weightKg, locale.decimalSeparator);
  return {
    ...values,
    fullName: values.fullName.trim() || null,
    bloodGroup: values.bloodGroup.trim() || null,
    weightKg: parsedWeight.type === 'valid' ? parsedWeight.value : null,
    diagnosisDetails: values.diagnosisDetails.trim(),
    history: values.history.trim(),
    allergies: deduplicateLabels(values.allergies),
    triggers: deduplicateLabels(values.triggers),
    medicinesToAvoid: deduplicateLabels(values.medicinesToAvoid),
    medicinesTolerated: deduplicateLabels(values.medicinesTolerated),
    emergencyNotes: values.emergencyNotes.trim(),
    emergencyContacts: values.emergencyContacts.flatMap((contact) => {
      const { phone } = parsePhoneText(contact.phone, locale.regionCode);
      return phone === null ? [] : [{ name: contact.name.trim(), phone }];
    }),
  };
}

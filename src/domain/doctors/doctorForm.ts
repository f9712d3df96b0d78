import { object, string, type ObjectSchema } from 'yup';
import {
  createPhoneTextSchema,
  formatPhoneNumber,
  parsePhoneText,
  type PhoneError,
} from '../phone/phoneNumber';
import { textSchema } from '../records/fieldSchemas';
import type { Doctor } from './doctor';

export type DoctorFields = Omit<Doctor, 'id'>;
export type DoctorFormValues = Record<keyof DoctorFields, string>;

interface DoctorFormMessages {
  nameRequired: string;
  emailInvalid: string;
  phoneErrors: Record<PhoneError, string>;
}

/** Unlike yup's `email`, it accepts accented addresses and requires a dot in the domain. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function createDoctorFormSchema(
  regionCode: string | null,
  messages: DoctorFormMessages,
): ObjectSchema<DoctorFormValues> {
  return object({
    name: string().trim().required(messages.nameRequired),
    specialty: textSchema,
    phone: createPhoneTextSchema(regionCode, messages.phoneErrors),
    email: string()
      .defined()
      .trim()
      .matches(EMAIL_PATTERN, { message: messages.emailInvalid, excludeEmptyString: true }),
    address: textSchema,
    notes: textSchema,
  });
}

export function toDoctorFormValues(doctor: Doctor | null, regionCode: string | null): DoctorFormValues {
  return {
    name: doctor?.name ?? '',
    specialty: doctor?.specialty ?? '',
    phone: doctor?.phone ? formatPhoneNumber(doctor.phone, regionCode) : '',
    email: doctor?.email ?? '',
    address: doctor?.address ?? '',
    notes: doctor?.notes ?? '',
  };
}

export function toDoctorFields(values: DoctorFormValues, regionCode: string | null): DoctorFields {
  return {
    name: values.name.trim(),
    specialty: values.specialty.trim(),
    phone: parsePhoneText(values.phone, regionCode).phone,
    email: values.email.trim() || null,
    address: values.address.trim(),
    notes: values.notes.trim(),
  };
}

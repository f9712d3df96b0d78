import { array, object, string, type ObjectSchema } from 'yup';
import {
  finiteNumberSchema,
  labelListSchema,
  localDateSchema,
  phoneSchema,
  textSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import type { LocalDate } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export const DIAGNOSES = ['systemicMastocytosis', 'cutaneousMastocytosis', 'mcas', 'other'] as const;
export type Diagnosis = (typeof DIAGNOSES)[number];

export interface EmergencyContact {
  name: string;
  /** E.164. */
  phone: string;
}

export interface Profile {
  fullName: string | null;
  birthDate: LocalDate | null;
  sex: Sex | null;
  bloodGroup: string | null;
  weightKg: number | null;
  diagnosis: Diagnosis | null;
  diagnosisDate: LocalDate | null;
  diagnosisDetails: string;
  history: string;
  allergies: string[];
  triggers: string[];
  medicinesToAvoid: string[];
  medicinesTolerated: string[];
  emergencyNotes: string;
  emergencyContacts: EmergencyContact[];
  updatedAt: Timestamp;
}

export const profileSchema: ObjectSchema<Profile> = object({
  fullName: string().nullable().default(null),
  birthDate: localDateSchema.nullable().default(null),
  sex: string().oneOf(SEXES).nullable().default(null),
  bloodGroup: string().nullable().default(null),
  weightKg: finiteNumberSchema.positive().nullable().default(null),
  diagnosis: string().oneOf(DIAGNOSES).nullable().default(null),
  diagnosisDate: localDateSchema.nullable().default(null),
  diagnosisDetails: textSchema,
  history: textSchema,
  allergies: labelListSchema,
  triggers: labelListSchema,
  medicinesToAvoid: labelListSchema,
  medicinesTolerated: labelListSchema,
  emergencyNotes: textSchema,
  emergencyContacts: array(object({ name: textSchema, phone: phoneSchema }).defined())
    .defined()
    .default([]),
  updatedAt: timestampSchema,
}).strict();

export type ProfileFields = Omit<Profile, 'updatedAt'>;

export function createEmptyProfileFields(): ProfileFields {
  return profileSchema.omit(['updatedAt']).getDefault() as ProfileFields;
}

export function isProfileEmpty(profile: ProfileFields): boolean {
  const fieldNames = Object.keys(createEmptyProfileFields()) as (keyof ProfileFields)[];
  return fieldNames
    .map((name) => profile[name])
    .every((value) => (Array.isArray(value) ? value.length === 0 : !value));
}

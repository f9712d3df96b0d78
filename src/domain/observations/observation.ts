import { array, object, string, type ObjectSchema } from 'yup';
import {
  createIntegerSchema,
  idSchema,
  labelListSchema,
  textSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import type { Timestamp } from '../time/timestamp';

export const MAX_NOTES_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 10;

export const MOODS = [1, 2, 3, 4, 5];

export const SERIOUS_EVENTS = ['anaphylaxis', 'fainting', 'emergencyCare'] as const;
export type SeriousEvent = (typeof SERIOUS_EVENTS)[number];

export interface Observation {
  id: string;
  occurredAt: Timestamp;
  symptoms: string[];
  /** From 0 to 10. 0 is an entered value; null is none. */
  severity: number | null;
  /** From 1 (very low) to 5 (very good). */
  mood: number | null;
  notes: string;
  triggers: string[];
  durationMinutes: number | null;
  seriousEvents: SeriousEvent[];
  /** In display order. */
  attachmentIds: string[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

type DetailFields = Pick<Observation, 'symptoms' | 'severity' | 'mood' | 'notes'>;

export function hasDetail({ symptoms, severity, mood, notes }: DetailFields): boolean {
  // yup calls this before it checks the fields, so they may still have any type.
  return String(symptoms) !== '' || severity !== null || mood !== null || String(notes).trim() !== '';
}

export const observationSchema: ObjectSchema<Observation> = object({
  id: idSchema,
  occurredAt: timestampSchema,
  symptoms: labelListSchema,
  severity: createIntegerSchema(0, 10).nullable().default(null),
  mood: createIntegerSchema(1, 5).nullable().default(null),
  notes: textSchema.max(MAX_NOTES_LENGTH),
  triggers: labelListSchema,
  durationMinutes: createIntegerSchema(0, Number.MAX_SAFE_INTEGER).nullable().default(null),
  seriousEvents: array(string().defined().oneOf(SERIOUS_EVENTS)).defined().default([]),
  attachmentIds: array(idSchema).defined().max(MAX_PHOTO_COUNT).default([]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
  .strict()
  .test('hasDetail', 'one of symptoms, severity, mood and notes is required', hasDetail);

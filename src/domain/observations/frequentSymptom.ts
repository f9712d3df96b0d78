import { object, type ObjectSchema } from 'yup';
import { createIntegerSchema, idSchema, labelSchema } from '../records/fieldSchemas';

export const MAX_FREQUENT_SYMPTOM_LENGTH = 40;

export interface FrequentSymptom {
  id: string;
  /** Unique by `getLabelKey`. */
  label: string;
  useCount: number;
  sortOrder: number;
}

export const frequentSymptomSchema: ObjectSchema<FrequentSymptom> = object({
  id: idSchema,
  label: labelSchema.max(MAX_FREQUENT_SYMPTOM_LENGTH),
  useCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER).default(0),
  sortOrder: createIntegerSchema(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER).default(0),
}).strict();

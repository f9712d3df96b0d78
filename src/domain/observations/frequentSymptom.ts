import { object, type ObjectSchema } from 'yup';
import { createIntegerSchema, idSchema, labelSchema } from '../records/fieldSchemas';
import { cleanLabel, isSameLabel } from '../text/labels';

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

export type FrequentLabelProblem = 'blank' | 'tooLong' | 'duplicate';

export function findFrequentLabelProblem(
  label: string,
  otherSymptoms: readonly Pick<FrequentSymptom, 'label'>[],
): FrequentLabelProblem | null {
  const { length } = cleanLabel(label);
  if (length === 0) return 'blank';
  if (length > MAX_FREQUENT_SYMPTOM_LENGTH) return 'tooLong';
  return otherSymptoms.some((symptom) => isSameLabel(symptom.label, label)) ? 'duplicate' : null;
}

/** While all symptoms share one `sortOrder`, `useCount` alone orders them. */
export function hasManualOrder(symptoms: readonly FrequentSymptom[]): boolean {
  return new Set(symptoms.map(({ sortOrder }) => sortOrder)).size > 1;
}

/** Returns the `sortOrder` of a new symptom: last in a manual order, and otherwise the shared value. */
export function getNextSortOrder(symptoms: readonly FrequentSymptom[]): number {
  if (!hasManualOrder(symptoms)) return symptoms[0]?.sortOrder ?? 0;
  return Math.max(...symptoms.map(({ sortOrder }) => sortOrder)) + 1;
}

/** Moves the symptom with `id` by `offset` positions, and gives each symptom its index as `sortOrder`. */
export function reorderSymptoms(
  symptoms: readonly FrequentSymptom[],
  id: string,
  offset: number,
): FrequentSymptom[] {
  const sourceIndex = symptoms.findIndex((symptom) => symptom.id === id);
  const reorderedSymptoms = symptoms.filter((symptom) => symptom.id !== id);
  const movedSymptom = symptoms[sourceIndex];
  if (movedSymptom) reorderedSymptoms.splice(Math.max(0, sourceIndex + offset), 0, movedSymptom);
  return reorderedSymptoms.map((symptom, sortOrder) => ({ ...symptom, sortOrder }));
}

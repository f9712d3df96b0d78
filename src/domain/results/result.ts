import { object, string, type ObjectSchema } from 'yup';
import {
  finiteNumberSchema,
  idSchema,
  labelSchema,
  localDateSchema,
  localTimeSchema,
  textSchema,
} from '../records/fieldSchemas';
import type { LocalDate, LocalTime } from '../time/localDate';

export const SAMPLE_CONTEXTS = ['baseline', 'reaction'] as const;
export type SampleContext = (typeof SAMPLE_CONTEXTS)[number];

export interface Result {
  id: string;
  testName: string;
  value: number | null;
  /** A value that is not a plain number, such as `<1.0` or `positive`. */
  valueText: string | null;
  /** As typed; may be empty. */
  unit: string;
  takenOn: LocalDate;
  takenTime: LocalTime | null;
  sampleContext: SampleContext | null;
  referenceRange: string;
  comment: string;
  documentId: string | null;
}

export const resultSchema: ObjectSchema<Result> = object({
  id: idSchema,
  testName: labelSchema,
  value: finiteNumberSchema.nullable().default(null),
  valueText: string().nullable().default(null),
  unit: textSchema,
  takenOn: localDateSchema,
  takenTime: localTimeSchema.nullable().default(null),
  sampleContext: string().oneOf(SAMPLE_CONTEXTS).nullable().default(null),
  referenceRange: textSchema,
  comment: textSchema,
  documentId: idSchema.nullable().default(null),
})
  .strict()
  .test(
    'hasValue',
    'one of value and valueText is required',
    ({ value, valueText }) => value !== null || Boolean(valueText),
  );

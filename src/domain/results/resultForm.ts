import { object, string, type ObjectSchema } from 'yup';
import type { Formatter } from '../../i18n/createFormatter';
import { parseNumber, type NumberError } from '../numbers/parseNumber';
import { idSchema, textSchema } from '../records/fieldSchemas';
import { cleanLabel } from '../text/labels';
import type { LocalDate } from '../time/localDate';
import { formatResultValue } from './formatResultValue';
import { SAMPLE_CONTEXTS, type Result } from './result';

type ResultValue = Pick<Result, 'value' | 'valueText'>;

export type ParsedResultValue = ({ type: 'valid' } & ResultValue) | { type: 'empty' } | NumberError;

export interface ResultFormValues extends Omit<Result, keyof ResultValue> {
  /** The value as typed. */
  value: string;
}

export interface ResultFormContext extends Pick<Formatter, 'formatNumber'> {
  decimalSeparator: string;
  /** Null for a new result. */
  storedResult: Result | null;
}

interface ResultFormMessages {
  testNameRequired: string;
  valueRequired: string;
  futureDate: string;
  formatNumberError: (error: NumberError) => string;
}

/** Text that is not a number, such as `<1.0`, becomes `valueText`. A malformed number is an error. */
export function parseResultValue(text: string, context: ResultFormContext): ParsedResultValue {
  const { storedResult, decimalSeparator } = context;
  // An imported result can have both fields, or text that reads as a number. Unedited, it stays as it is.
  if (storedResult && text === formatResultValue(context, storedResult)) {
    return { type: 'valid', value: storedResult.value, valueText: storedResult.valueText };
  }

  const parsedNumber = parseNumber(text, decimalSeparator);
  if (parsedNumber.type === 'valid') {
    const { value } = parsedNumber;
    return value === null ? { type: 'empty' } : { type: 'valid', value, valueText: null };
  }
  const isText = parsedNumber.type === 'invalid' && parsedNumber.cause === 'notANumber';
  return isText ? { type: 'valid', value: null, valueText: text.trim() } : parsedNumber;
}

export function createResultFormSchema(
  context: ResultFormContext,
  today: LocalDate,
  messages: ResultFormMessages,
): ObjectSchema<ResultFormValues> {
  return object({
    id: idSchema,
    takenTime: string().nullable().defined(),
    sampleContext: string().oneOf(SAMPLE_CONTEXTS).nullable().defined(),
    documentId: string().nullable().defined(),
    testName: string().trim().required(messages.testNameRequired),
    value: textSchema.test('resultValue', (text, { createError }) => {
      const parsedValue = parseResultValue(text, context);
      if (parsedValue.type === 'valid') return true;
      if (parsedValue.type === 'empty') return createError({ message: messages.valueRequired });
      return createError({ message: messages.formatNumberError(parsedValue) });
    }),
    unit: textSchema,
    takenOn: textSchema.test('notInFuture', messages.futureDate, (date) => date <= today),
    referenceRange: textSchema,
    comment: textSchema,
  });
}

type SampleFields = Pick<Result, 'takenOn' | 'takenTime' | 'sampleContext' | 'documentId'>;

/** Returns the form of a new result, for a sample that may be partly known. */
export function createResultFormValues(
  id: string,
  {
    takenOn,
    takenTime = null,
    sampleContext = null,
    documentId = null,
  }: Partial<SampleFields> & Pick<Result, 'takenOn'>,
): ResultFormValues {
  const blankFields = { testName: '', value: '', unit: '', referenceRange: '', comment: '' };
  return { id, ...blankFields, takenOn, takenTime, sampleContext, documentId };
}

export function toResultFormValues(result: Result, context: ResultFormContext): ResultFormValues {
  const { value, valueText, ...fields } = result;
  return { ...fields, value: formatResultValue(context, { value, valueText }) };
}

/** `values` must have passed the form's schema. */
export function toResult(values: ResultFormValues, context: ResultFormContext): Result {
  const parsedValue = parseResultValue(values.value, context);
  if (parsedValue.type !== 'valid') throw new Error(`value must be valid, received ${parsedValue.type} text`);
  return {
    ...values,
    testName: cleanLabel(values.testName),
    value: parsedValue.value,
    valueText: parsedValue.valueText,
    unit: values.unit.trim(),
    referenceRange: values.referenceRange.trim(),
    comment: values.comment.trim(),
  };
}

import { array, number, string, type NumberSchema, type StringSchema } from 'yup';
import { isLocalDate, isLocalDateTime, isLocalTime } from '../time/localDate';
import { isTimestamp } from '../time/timestamp';

// A field with a default is optional in a backup. Messages are yup templates.

function createFormatSchema(formatName: string, hasFormat: (text: string) => boolean): StringSchema<string> {
  return string()
    .defined()
    .test(
      'format',
      `\${path} must be ${formatName}, received \${originalValue}`,
      (text: string | null | undefined) => text === null || text === undefined || hasFormat(text),
    );
}

export function createIntegerSchema(minimum: number, maximum: number): NumberSchema<number> {
  const message = `\${path} must be an integer from ${minimum} to ${maximum}, received \${originalValue}`;
  return number().defined().integer(message).min(minimum, message).max(maximum, message);
}

export const idSchema = string().required();
export const textSchema = string().defined().default('');
export const labelSchema = createFormatSchema('non-blank text', (text) => text.trim() !== '');
export const labelListSchema = array(labelSchema).defined().default([]);
export const finiteNumberSchema = number().defined().min(-Number.MAX_VALUE).max(Number.MAX_VALUE);
export const localDateSchema = createFormatSchema('a date (YYYY-MM-DD)', isLocalDate);
export const localTimeSchema = createFormatSchema('a time (HH:mm)', isLocalTime);
export const localDateTimeSchema = createFormatSchema('a local time (YYYY-MM-DDTHH:mm)', isLocalDateTime);
export const timestampSchema = createFormatSchema('an ISO 8601 time with an offset', isTimestamp);
export const phoneSchema = createFormatSchema('an E.164 number', (text) => /^\+[1-9]\d{1,14}$/.test(text));

import { ArraySchema, ObjectSchema, type AnyObject, type AnySchema, type ISchema } from 'yup';
import { isJsonObject } from './backupFormat';
import { normalizeTimestamp } from './normalizeTimestamp';

const TIMESTAMP_FIELDS = new Set(['occurredAt', 'startsAt', 'takenAt', 'createdAt', 'updatedAt']);
const LOCAL_TIME_PATTERN = /^(.{10})[T ](.{5})(:[0-5]\d(\.\d+)?)?$/;

const allowedValuesBySchema = new WeakMap<AnySchema, unknown[]>();

function getAllowedValues(schema: AnySchema): unknown[] {
  const allowedValues = allowedValuesBySchema.get(schema) ?? schema.describe().oneOf;
  allowedValuesBySchema.set(schema, allowedValues);
  return allowedValues;
}

/** NFKC maps the micro sign to the Greek mu. */
function getEnumKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');
}

function normalizeText(schema: AnySchema, text: string, fieldName: string): unknown {
  if (text === '' && schema.spec.nullable && !schema.isValidSync(text)) return null;
  if (TIMESTAMP_FIELDS.has(fieldName)) return normalizeTimestamp(text);
  if (fieldName === 'scheduledFor') return text.replace(LOCAL_TIME_PATTERN, '$1T$2');

  const allowedValues = getAllowedValues(schema);
  if (allowedValues.length === 0 || allowedValues.includes(text)) return text;
  const enumKey = getEnumKey(text);
  return allowedValues.find((value) => typeof value === 'string' && getEnumKey(value) === enumKey) ?? text;
}

function normalizeValue(lazySchema: ISchema<unknown>, value: unknown, fieldName: string): unknown {
  const schema = lazySchema.resolve({ value }) as AnySchema;
  if (value === undefined || value === null) return schema.getDefault();
  if (typeof value === 'string') return normalizeText(schema, value, fieldName);

  if (schema instanceof ArraySchema && Array.isArray(value)) {
    const elementSchema = schema.innerType as ISchema<unknown>;
    return value.map((element) => normalizeValue(elementSchema, element, fieldName));
  }
  return schema instanceof ObjectSchema ? normalizeRecord(schema as ObjectSchema<AnyObject>, value) : value;
}

/**
 * Rewrites the equivalent spellings that another program may use: an absent or null field takes its default,
 * unknown keys are dropped, and enum values and times take their stored form. It converts no type, and
 * leaves anything invalid for `schema` to report.
 */
export function normalizeRecord(schema: Pick<ObjectSchema<AnyObject>, 'fields'>, record: unknown): unknown {
  if (!isJsonObject(record)) return record;
  const normalizedRecord: Record<string, unknown> = {};
  for (const [fieldName, fieldSchema] of Object.entries(schema.fields)) {
    normalizedRecord[fieldName] = normalizeValue(
      fieldSchema as ISchema<unknown>,
      record[fieldName],
      fieldName,
    );
  }
  return normalizedRecord;
}

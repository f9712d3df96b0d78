import { object, string, type AnyObject, type ObjectSchema } from 'yup';
import { appointmentSchema } from '../appointments/appointment';
import { attachmentSchema } from '../attachments/attachment';
import { doctorSchema } from '../doctors/doctor';
import { documentSchema } from '../documents/document';
import { doseRecordSchema } from '../doses/doseRecord';
import { frequentSymptomSchema } from '../observations/frequentSymptom';
import { observationSchema } from '../observations/observation';
import { profileSchema, type Profile } from '../profile/profile';
import { resultSchema } from '../results/result';
import {
  DEFAULT_SETTINGS,
  LANGUAGE_PREFERENCES,
  THEME_PREFERENCES,
  type PortableSettings,
} from '../settings/settings';
import { treatmentSchema } from '../treatments/treatment';
import { createRecordError, createRecordReference, type RecordKind } from './BackupError';
import { isJsonObject, type RecordTypes } from './backupFormat';
import { normalizeRecord } from './normalizeRecord';

type ParsedTypes = RecordTypes & { profile: Profile; settings: PortableSettings };

const portableSettingsSchema: ObjectSchema<PortableSettings> = object({
  theme: string().oneOf(THEME_PREFERENCES).default(DEFAULT_SETTINGS.theme),
  language: string().oneOf(LANGUAGE_PREFERENCES).default(DEFAULT_SETTINGS.language),
}).strict();

const SCHEMAS = {
  profile: profileSchema,
  settings: portableSettingsSchema,
  observations: observationSchema,
  documents: documentSchema,
  attachments: attachmentSchema,
  frequentSymptoms: frequentSymptomSchema,
  doctors: doctorSchema,
  appointments: appointmentSchema,
  treatments: treatmentSchema,
  doseRecords: doseRecordSchema,
  results: resultSchema,
} satisfies { [Kind in RecordKind]: ObjectSchema<ParsedTypes[Kind]> };

/** Returns the stored form of one record of a backup, or throws a `BackupError` that identifies the record. */
export function parseRecord<Kind extends RecordKind>(
  kind: Kind,
  record: unknown,
  recordNumber: number | null = null,
): ParsedTypes[Kind] {
  const schema = SCHEMAS[kind] as ObjectSchema<AnyObject>;
  try {
    if (!isJsonObject(record)) throw new TypeError('a record must be an object');
    return schema.validateSync(normalizeRecord(schema, record)) as ParsedTypes[Kind];
  } catch (error) {
    const reference = createRecordReference(kind, recordNumber, record);
    throw createRecordError('invalidRecord', reference, (error as Error).message);
  }
}

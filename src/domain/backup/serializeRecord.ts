import { createRecordError, createRecordReference, type RecordKind } from './BackupError';
import { MAX_RECORD_LENGTH } from './backupFormat';

/** The format has these fields, but notification identifiers derive from record ids and are never stored. */
const NOTIFICATION_FIELDS: Partial<Record<RecordKind, object>> = {
  appointments: { notificationId: null },
  treatments: { notificationIds: [] },
};

/** Leaves room for the keys and separators that an import counts with the record. */
const MAX_JSON_LENGTH = MAX_RECORD_LENGTH - 1024;

/** Returns the record's JSON text, or throws when an import would refuse it for its length. */
export function serializeRecord(kind: RecordKind, record: object): string {
  const json = JSON.stringify({ ...record, ...NOTIFICATION_FIELDS[kind] });
  if (json.length <= MAX_JSON_LENGTH) return json;
  const detail = `a record must have at most ${MAX_JSON_LENGTH} characters, received ${json.length}`;
  throw createRecordError('invalidRecord', createRecordReference(kind, null, record), detail);
}

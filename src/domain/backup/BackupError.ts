import { isJsonObject, type CollectionName } from './backupFormat';

export type RecordKind = CollectionName | 'profile' | 'settings';

/** Tells the patient which record a problem concerns. */
export interface RecordReference {
  kind: RecordKind;
  /** The position among the records of its kind, from 1. Null where no position applies. */
  recordNumber: number | null;
  /** The record's name or date, when it has a readable one. */
  label: string | null;
}

export type BackupProblem =
  | {
      type:
        | 'notABackup'
        | 'empty'
        | 'truncated'
        | 'damaged'
        | 'newerSchema'
        | 'tooLarge'
        | 'limitExceeded'
        | 'mixedBackups'
        | 'unreadable';
    }
  | { type: 'notEnoughSpace'; missingByteCount: number }
  | { type: 'missingParts'; partNumbers: number[]; partCount: number }
  | { type: 'invalidRecord' | 'missingAttachment' | 'damagedAttachment'; record: RecordReference };

/** A message can quote a value from the file, which may have any length. */
const MAX_MESSAGE_LENGTH = 300;
const MAX_LABEL_LENGTH = 60;

const NAME_FIELDS = ['name', 'testName', 'title', 'label'];
const DATE_FIELDS = ['occurredAt', 'startsAt', 'scheduledFor', 'takenAt', 'createdAt'];

/** A refusal whose cause is known. `problem` selects the patient's text; `message` is for support. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly problem: BackupProblem,
    message: string,
  ) {
    super(message.slice(0, MAX_MESSAGE_LENGTH));
  }
}

function findText(record: unknown, fieldNames: readonly string[]): string | undefined {
  if (!isJsonObject(record)) return undefined;
  return fieldNames
    .map((fieldName) => record[fieldName])
    .find((value): value is string => typeof value === 'string' && value.trim() !== '');
}

/** `record` may be invalid in any way. */
export function createRecordReference(
  kind: RecordKind,
  recordNumber: number | null,
  record?: unknown,
): RecordReference {
  const label =
    findText(record, NAME_FIELDS)?.slice(0, MAX_LABEL_LENGTH) ?? findText(record, DATE_FIELDS)?.slice(0, 10);
  return { kind, recordNumber, label: label ?? null };
}

export function createRecordError(
  type: 'invalidRecord' | 'missingAttachment' | 'damagedAttachment',
  record: RecordReference,
  detail: string,
): BackupError {
  const indexText = record.recordNumber === null ? '' : `[${record.recordNumber - 1}]`;
  return new BackupError({ type, record }, `${record.kind}${indexText}: ${detail}`);
}

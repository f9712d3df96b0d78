import { isTimestamp, type Timestamp } from '../time/timestamp';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  COLLECTION_NAMES,
  isJsonObject,
  MAX_PART_COUNT,
} from './backupFormat';
import { normalizeTimestamp } from './normalizeTimestamp';

/** The top-level values of a file. Its record and file arrays are already emptied. */
export type Envelope = Record<string, unknown>;

export interface BackupHeader {
  exportedAt: Timestamp | null;
  backupId: unknown;
  partIndex: number;
  partCount: number;
}

function isIntegerInRange(value: unknown, minimum: number, maximum: number): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum;
}

function createLayoutError(message: string): BackupError {
  return new BackupError({ type: 'damaged' }, message);
}

function checkOptionalArray(value: unknown, path: string): void {
  if (!Array.isArray(value ?? [])) throw createLayoutError(`${path} must be an array`);
}

export function createFormatError(detail: string): BackupError {
  return new BackupError(
    { type: 'notABackup' },
    `expected a JSON object with format "${BACKUP_FORMAT}": ${detail}`,
  );
}

/** Refuses another format or a newer schema as soon as the values read so far show it. */
export function checkCompatibility({ format, schemaVersion }: Envelope): void {
  if (format === undefined) return;
  if (format !== BACKUP_FORMAT) throw createFormatError(`received ${JSON.stringify(format)}`);
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      { type: 'newerSchema' },
      `schemaVersion must be at most ${BACKUP_SCHEMA_VERSION}, received ${schemaVersion}`,
    );
  }
}

/** Checks the layout of a complete file. A file that is not split is part 1 of 1. */
export function parseHeader(envelope: Envelope): BackupHeader {
  const { format, schemaVersion, exportedAt, backupId, records, files } = envelope;
  const partCount = envelope.partCount ?? 1;
  const partIndex = envelope.partIndex ?? (partCount === 1 ? 1 : null);

  if (format === undefined) throw createFormatError('format is missing');
  if (schemaVersion !== BACKUP_SCHEMA_VERSION) {
    throw createLayoutError(
      `schemaVersion must be ${BACKUP_SCHEMA_VERSION}, received ${JSON.stringify(schemaVersion)}`,
    );
  }
  if (!isIntegerInRange(partCount, 1, MAX_PART_COUNT) || !isIntegerInRange(partIndex, 0, partCount)) {
    throw createLayoutError(
      `partIndex and partCount are invalid, received ${JSON.stringify([partIndex, partCount])}`,
    );
  }
  if (!isJsonObject(records)) throw createLayoutError('records must be an object');
  for (const name of COLLECTION_NAMES) checkOptionalArray(records[name], `records.${name}`);
  checkOptionalArray(files, 'files');

  const timestamp = typeof exportedAt === 'string' ? normalizeTimestamp(exportedAt) : '';
  return { exportedAt: isTimestamp(timestamp) ? timestamp : null, backupId, partIndex, partCount };
}

/** Checks that `headers` are all the parts of one backup. The first `partIndex` may be 0 or 1. */
export function checkPartSet(headers: readonly BackupHeader[]): void {
  const { backupId, partCount = 1 } = headers[0] ?? {};
  const numberOffset = headers.some(({ partIndex }) => partIndex === 0) ? 1 : 0;
  const partNumbers = new Set(headers.map(({ partIndex }) => partIndex + numberOffset));

  const isOneBackup = headers.every(
    (header) => header.backupId === backupId && header.partCount === partCount,
  );
  if (!isOneBackup || partNumbers.size < headers.length || partNumbers.has(partCount + 1)) {
    throw new BackupError({ type: 'mixedBackups' }, 'the files must be distinct parts with one backupId');
  }

  const missingNumbers = Array.from({ length: partCount }, (_, index) => index + 1).filter(
    (partNumber) => !partNumbers.has(partNumber),
  );
  if (missingNumbers.length > 0) {
    throw new BackupError(
      { type: 'missingParts', partNumbers: missingNumbers, partCount },
      `missing part ${missingNumbers.join(', ')} of ${partCount}`,
    );
  }
}

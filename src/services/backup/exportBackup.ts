import { countAllRecords, readRecordPages } from '../../data/repositories/backupRepository';
import { profileTable } from '../../data/repositories/profileRepository';
import { readSettings } from '../../data/repositories/settingsRepository';
import { MAX_ATTACHMENT_BYTES, type Attachment } from '../../domain/attachments/attachment';
import { AttachmentSelection } from '../../domain/backup/AttachmentSelection';
import type { RecordReference } from '../../domain/backup/BackupError';
import {
  COLLECTION_NAMES,
  getBase64Length,
  mapCollections,
  MAX_EXPORTED_PART_BYTES,
  sumRecordCounts,
  type RecordCounts,
} from '../../domain/backup/backupFormat';
import { IntegrityChecker } from '../../domain/backup/IntegrityChecker';
import { parseRecord } from '../../domain/backup/parseRecord';
import { serializeRecord } from '../../domain/backup/serializeRecord';
import { toTimestamp, type Timestamp } from '../../domain/time/timestamp';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import type { Services } from '../Services';
import { BackupWriter, type BackupPart } from './BackupWriter';
import { checkFreeSpace, deleteWorkingDirectory } from './fileAccess';
import type { PartPreamble } from './PartWriter';
import { ProgressTracker, type TaskOptions } from './ProgressTracker';

export interface ExportedBackup {
  directory: string;
  parts: BackupPart[];
  exportedAt: Timestamp;
  counts: RecordCounts;
  /** The owner of each attachment that was left out because its file is gone from the device. */
  omissions: RecordReference[];
}

export interface ExportOptions extends TaskOptions {
  maxPartBytes?: number;
}

const TYPICAL_RECORD_BYTES = 400;
/** Validating a record takes about as long as encoding this many bytes of a file. */
const WORK_PER_RECORD = 20_000;

async function findReadableAttachments(
  { fileStore }: Services,
  sql: SqlExecutor,
): Promise<Map<string, Attachment>> {
  const attachmentsById = new Map<string, Attachment>();
  await readRecordPages(sql, 'attachments', async (attachments) => {
    for (const attachment of attachments) {
      const sizeBytes = (await fileStore.getSize(attachment.fileUri)) ?? 0;
      const isReadable = sizeBytes > 0 && sizeBytes <= MAX_ATTACHMENT_BYTES;
      if (isReadable) attachmentsById.set(attachment.id, { ...attachment, sizeBytes });
    }
  });
  return attachmentsById;
}

async function readPreamble({ clock }: Services, sql: SqlExecutor): Promise<PartPreamble> {
  const storedProfile = await profileTable.findValue(sql);
  const profile = storedProfile && parseRecord('profile', storedProfile);
  if (profile) serializeRecord('profile', profile);
  const settings = parseRecord('settings', await readSettings(sql));
  return { exportedAt: toTimestamp(clock.getCurrentTime()), profile, settings };
}

/** Applies the importer's own checks to each record, so that no backup is written that an import would refuse. */
async function writeRecords(
  sql: SqlExecutor,
  writer: BackupWriter,
  selection: AttachmentSelection,
  progress: ProgressTracker,
): Promise<IntegrityChecker> {
  const checker = new IntegrityChecker();
  for (const name of COLLECTION_NAMES) {
    await readRecordPages(sql, name, async (storedRecords) => {
      for (const storedRecord of storedRecords) {
        const selectedRecord = selection.selectRecord(name, storedRecord);
        if (selectedRecord === null) continue;
        const record = parseRecord(name, selectedRecord);
        checker.addRecord(name, record);
        await writer.writeRecord(name, serializeRecord(name, record));
      }
      await progress.addWork(storedRecords.length * WORK_PER_RECORD);
    });
  }
  checker.checkReferences();
  return checker;
}

/**
 * Writes every record and file into the temporary directory. The database is held throughout, so the backup
 * is one snapshot and none of its files can be deleted meanwhile. After a rejection no file remains.
 */
export function exportBackup(services: Services, options: ExportOptions = {}): Promise<ExportedBackup> {
  const { maxPartBytes = MAX_EXPORTED_PART_BYTES } = options;
  return services.database.runRead(async (sql) => {
    const attachmentsById = await findReadableAttachments(services, sql);
    const recordCount = sumRecordCounts(await countAllRecords(sql));
    const fileByteCount = [...attachmentsById.values()].reduce(
      (total, { sizeBytes }) => total + sizeBytes,
      0,
    );
    const estimatedByteCount = getBase64Length(fileByteCount) + recordCount * TYPICAL_RECORD_BYTES;
    await checkFreeSpace(services.fileStore, estimatedByteCount);

    const preamble = await readPreamble(services, sql);
    const progress = new ProgressTracker(fileByteCount + recordCount * WORK_PER_RECORD, options);
    const selection = new AttachmentSelection(attachmentsById);
    const writer = new BackupWriter(
      services.fileStore,
      preamble,
      maxPartBytes,
      estimatedByteCount > maxPartBytes,
    );
    try {
      const checker = await writeRecords(sql, writer, selection, progress);
      for (const attachment of checker.listAttachments()) await writer.writeFile(attachment, progress);
      return {
        directory: writer.directory,
        parts: await writer.finishParts(),
        exportedAt: preamble.exportedAt,
        counts: {
          profile: preamble.profile ? 1 : 0,
          ...mapCollections((name) => checker.countRecords(name)),
        },
        omissions: selection.omissions,
      };
    } catch (error) {
      await writer.deleteParts();
      throw error;
    }
  });
}

/** Never rejects. A shared file may still be in use by the receiving app, so leave that for the next launch. */
export function deleteExportedBackup({ fileStore }: Services, { directory }: ExportedBackup): Promise<void> {
  return deleteWorkingDirectory(fileStore, directory);
}

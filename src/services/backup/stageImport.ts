import { BackupError } from '../../domain/backup/BackupError';
import { MAX_PART_BYTES, type RecordCounts } from '../../domain/backup/backupFormat';
import { checkPartSet, type BackupHeader } from '../../domain/backup/backupHeader';
import { BackupParser } from '../../domain/backup/BackupParser';
import type { Timestamp } from '../../domain/time/timestamp';
import { StorageFullError } from '../../platform/errors';
import type { PickedFile } from '../../platform/FilePicker';
import type { Services } from '../Services';
import { checkFreeSpace, readChunks } from './fileAccess';
import { ProgressTracker, type TaskOptions } from './ProgressTracker';
import { StagingArea } from './StagingArea';

/** A validated backup that has changed nothing yet. Pass it to `commitImport` or `discardImport`. */
export interface StagedImport {
  counts: RecordCounts;
  exportedAt: Timestamp | null;
  stagingArea: StagingArea;
}

/** A chunk with invalid UTF-8 is rejected whole. A short first one shows whether the file is a backup at all. */
const FIRST_CHUNK_BYTES = 64;

function checkFileSize({ name }: PickedFile, byteCount: number): void {
  if (byteCount <= MAX_PART_BYTES) return;
  throw new BackupError(
    { type: 'tooLarge' },
    `${name} must be at most ${MAX_PART_BYTES} bytes, received ${byteCount}`,
  );
}

async function copyPickedFile({ fileStore }: Services, file: PickedFile, path: string): Promise<void> {
  await fileStore.copyFile(file.uri, path).catch((error: Error) => {
    if (error instanceof StorageFullError) throw error;
    throw new BackupError({ type: 'unreadable' }, `${file.name} cannot be copied: ${error.message}`);
  });
  // Some providers report no size, or a wrong one, before the copy.
  checkFileSize(file, (await fileStore.getSize(path)) ?? 0);
}

async function stagePart(
  services: Services,
  file: PickedFile,
  stagingArea: StagingArea,
  progress: ProgressTracker,
): Promise<BackupHeader> {
  const path = `${stagingArea.directory}/part.json`;
  const parser = new BackupParser();
  stagingArea.records.startPart();
  await copyPickedFile(services, file, path);
  await readChunks(
    services.fileStore,
    path,
    async (bytes) => {
      await stagingArea.addEvents(parser.parseChunk(bytes));
      await progress.addWork(bytes.length);
    },
    FIRST_CHUNK_BYTES,
  );
  await services.fileStore.deleteFile(path);
  return parser.getHeader();
}

/**
 * Reads and validates the parts of one backup, in any order, and releases the picked files.
 * It rejects with `BackupError` for a refusal. After any rejection nothing has changed.
 */
export async function stageImport(
  services: Services,
  files: readonly PickedFile[],
  options: TaskOptions = {},
): Promise<StagedImport> {
  const stagingArea = new StagingArea(services);
  try {
    for (const file of files) checkFileSize(file, file.sizeBytes ?? 0);
    const byteCounts = files.map(({ sizeBytes }) => sizeBytes ?? 0);
    const totalByteCount = byteCounts.reduce((total, byteCount) => total + byteCount, 0);
    // The decoded content of all parts, and a working copy of one part at a time.
    await checkFreeSpace(services.fileStore, totalByteCount + Math.max(0, ...byteCounts));

    const progress = new ProgressTracker(totalByteCount, options);
    const headers: BackupHeader[] = [];
    for (const file of files) headers.push(await stagePart(services, file, stagingArea, progress));
    checkPartSet(headers);
    await stagingArea.checkContent();
    await progress.addWork(0);
    return {
      counts: stagingArea.records.getCounts(),
      exportedAt: headers[0]?.exportedAt ?? null,
      stagingArea,
    };
  } catch (error) {
    await stagingArea.removeFiles();
    throw error;
  } finally {
    await Promise.allSettled(files.map((file) => services.filePicker.releaseFile(file)));
  }
}

/** Removes the staged files. It never rejects, and is harmless during or after `commitImport`. */
export function discardImport({ stagingArea }: StagedImport): Promise<void> {
  return stagingArea.removeFiles();
}

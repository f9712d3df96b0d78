import { BackupError } from '../../domain/backup/BackupError';
import { MAX_PART_BYTES } from '../../domain/backup/backupFormat';
import { checkPartSet, type BackupHeader } from '../../domain/backup/backupHeader';
import { BackupParser } from '../../domain/backup/BackupParser';
import type { CheckedContent, ContentChecker } from '../../domain/backup/ContentChecker';
import { StorageFullError } from '../../platform/errors';
import type { PickedFile } from '../../platform/FilePicker';
import type { FileStore } from '../../platform/FileStore';
import { checkFreeSpace, readChunks } from './fileAccess';
import { ProgressTracker, type TaskOptions } from './ProgressTracker';

export interface BackupSink {
  /** Receives a working copy of one part at a time. The caller deletes it. */
  directory: string;
  checker: ContentChecker;
  /** Absent when the backup is only checked. */
  storeContent?: (content: CheckedContent) => Promise<void>;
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

async function copyPickedFile(fileStore: FileStore, file: PickedFile, path: string): Promise<void> {
  await fileStore.copyFile(file.uri, path).catch((error: Error) => {
    if (error instanceof StorageFullError) throw error;
    throw new BackupError({ type: 'unreadable' }, `${file.name} cannot be copied: ${error.message}`);
  });
  // Some providers report no size, or a wrong one, before the copy.
  checkFileSize(file, (await fileStore.getSize(path)) ?? 0);
}

async function readPart(
  fileStore: FileStore,
  file: PickedFile,
  sink: BackupSink,
  progress: ProgressTracker,
): Promise<BackupHeader> {
  const path = `${sink.directory}/part.json`;
  const parser = new BackupParser();
  sink.checker.records.startPart();
  await copyPickedFile(fileStore, file, path);
  await readChunks(
    fileStore,
    path,
    async (bytes) => {
      const content = sink.checker.checkEvents(parser.parseChunk(bytes));
      if (content) await sink.storeContent?.(content);
      await progress.addWork(bytes.length);
    },
    FIRST_CHUNK_BYTES,
  );
  await fileStore.deleteFile(path);
  return parser.getHeader();
}

/** Streams the parts of one backup, in any order, into `sink`. It rejects with `BackupError` for a refusal. */
export async function readBackup(
  fileStore: FileStore,
  files: readonly PickedFile[],
  sink: BackupSink,
  options: TaskOptions,
): Promise<BackupHeader[]> {
  for (const file of files) checkFileSize(file, file.sizeBytes ?? 0);
  const byteCounts = files.map(({ sizeBytes }) => sizeBytes ?? 0);
  const totalByteCount = byteCounts.reduce((total, byteCount) => total + byteCount, 0);
  // The decoded content of all parts, and a working copy of one part at a time.
  await checkFreeSpace(fileStore, totalByteCount + Math.max(0, ...byteCounts));

  const progress = new ProgressTracker(totalByteCount, options);
  const headers: BackupHeader[] = [];
  for (const file of files) headers.push(await readPart(fileStore, file, sink, progress));
  checkPartSet(headers);
  sink.checker.checkContent();
  await progress.addWork(0);
  return headers;
}

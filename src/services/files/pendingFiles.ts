import { attachmentTable } from '../../data/repositories/attachmentRepository';
import {
  deletePendingPaths,
  insertPendingPaths,
  listPendingPaths,
} from '../../data/repositories/pendingFileRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import type { Services } from '../Services';
import { getThumbnailPath, TEMPORARY_DIRECTORY } from './filePaths';

/** Removes files that are listed as pending. Never rejects: after a failure they stay listed for the next launch. */
export async function removePendingFiles(
  { database, fileStore }: Services,
  paths: readonly string[],
): Promise<void> {
  const removedPaths: string[] = [];
  for (const path of paths) {
    const outcomes = await Promise.allSettled([
      fileStore.deleteFile(path),
      fileStore.deleteFile(getThumbnailPath(path)),
    ]);
    if (outcomes.every(({ status }) => status === 'fulfilled')) removedPaths.push(path);
  }
  if (removedPaths.length === 0) return;
  await database.runTransaction((sql) => deletePendingPaths(sql, removedPaths)).catch(() => undefined);
}

/**
 * Lists `path` as pending, then runs `writeFile`, and removes the file if that fails.
 * The transaction that gives the file an owner must call `deletePendingPaths`.
 */
export async function writePendingFile<Value>(
  services: Services,
  path: string,
  writeFile: () => Promise<Value>,
): Promise<Value> {
  await services.database.runTransaction((sql) => insertPendingPaths(sql, [path]));
  try {
    return await writeFile();
  } catch (error) {
    await removePendingFiles(services, [path]);
    throw error;
  }
}

/** Deletes the records and lists their files as pending. Pass the result to `removePendingFiles` after the commit. */
export async function deleteAttachmentRecords(
  sql: SqlExecutor,
  attachments: readonly Attachment[],
): Promise<string[]> {
  const paths = attachments.map(({ fileUri }) => fileUri);
  for (const { id } of attachments) await attachmentTable.deleteRecord(sql, id);
  await insertPendingPaths(sql, paths);
  return paths;
}

/** Removes what the previous run left. Call it before any workflow lists a new path. */
export async function removeOrphanFiles(services: Services): Promise<void> {
  // The directory goes at once: a restore can start writing there before the database has answered.
  await Promise.all([
    services.fileStore.deleteDirectory(TEMPORARY_DIRECTORY),
    services.database.runRead(listPendingPaths).then((paths) => removePendingFiles(services, paths)),
  ]);
}

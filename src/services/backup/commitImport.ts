import { deleteAllRecords, readRecordPages, saveRecordLists } from '../../data/repositories/backupRepository';
import {
  deletePendingPaths,
  insertPendingPaths,
  listPendingPaths,
} from '../../data/repositories/pendingFileRepository';
import { profileTable } from '../../data/repositories/profileRepository';
import { writeSettings } from '../../data/repositories/settingsRepository';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { removePendingFiles } from '../files/pendingFiles';
import type { Services } from '../Services';
import { ProgressTracker, type TaskOptions } from './ProgressTracker';
import type { StagedImport } from './stageImport';
import type { StagingArea } from './StagingArea';

/** A second commit would take the files that the first one stored for the old files, and remove them. */
async function claimStagedFiles(sql: SqlExecutor, stagingArea: StagingArea): Promise<void> {
  const stagedPaths = stagingArea.files.listPaths();
  const pendingPaths = new Set(await listPendingPaths(sql));
  if (stagingArea.isRemoved || !stagedPaths.every((path) => pendingPaths.has(path))) {
    throw new Error('the staged import is already committed or discarded');
  }
  await deletePendingPaths(sql, stagedPaths);
}

/** Returns the paths of the deleted records' files, which are now pending. */
async function deleteCurrentData(sql: SqlExecutor): Promise<string[]> {
  const paths: string[] = [];
  await readRecordPages(sql, 'attachments', async (attachments) => {
    const pagePaths = attachments.map(({ fileUri }) => fileUri);
    paths.push(...pagePaths);
    await insertPendingPaths(sql, pagePaths);
  });
  await deleteAllRecords(sql);
  return paths;
}

/**
 * Replaces all records in one transaction, then removes the old files. After a rejection the old data is
 * intact and the commit can be tried again. The caller reloads the settings and reschedules the reminders.
 */
export async function commitImport(
  services: Services,
  { stagingArea }: StagedImport,
  options: TaskOptions = {},
): Promise<void> {
  const { profile, settings } = stagingArea.records;
  const progress = new ProgressTracker(stagingArea.batchCount, options);

  const oldPaths = await services.database.runTransaction(async (sql) => {
    await claimStagedFiles(sql, stagingArea);
    const paths = await deleteCurrentData(sql);
    if (profile) await profileTable.saveValue(sql, profile);
    await writeSettings(sql, settings);
    for (let batchIndex = 0; batchIndex < stagingArea.batchCount; batchIndex += 1) {
      await saveRecordLists(sql, await stagingArea.readBatch(batchIndex));
      await progress.addWork(1);
    }
    return paths;
  });

  await removePendingFiles(services, oldPaths);
  await stagingArea.removeFiles();
}

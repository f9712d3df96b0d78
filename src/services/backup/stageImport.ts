import type { RecordCounts } from '../../domain/backup/backupFormat';
import type { Timestamp } from '../../domain/time/timestamp';
import type { PickedFile } from '../../platform/FilePicker';
import type { Services } from '../Services';
import { releasePickedFiles } from './fileAccess';
import type { TaskOptions } from './ProgressTracker';
import { readBackup } from './readBackup';
import { StagingArea } from './StagingArea';

/** A validated backup that has changed nothing yet. Pass it to `commitImport` or `discardImport`. */
export interface StagedImport {
  counts: RecordCounts;
  exportedAt: Timestamp | null;
  stagingArea: StagingArea;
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
    const [header] = await readBackup(services.fileStore, files, stagingArea, options);
    await stagingArea.files.finishFiles(stagingArea.records.checker.listAttachments());
    return { counts: stagingArea.records.getCounts(), exportedAt: header?.exportedAt ?? null, stagingArea };
  } catch (error) {
    await stagingArea.removeFiles();
    throw error;
  } finally {
    await releasePickedFiles(services.filePicker, files);
  }
}

/** Removes the staged files. It never rejects, and is harmless during or after `commitImport`. */
export function discardImport({ stagingArea }: StagedImport): Promise<void> {
  return stagingArea.removeFiles();
}

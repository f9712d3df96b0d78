import { ContentChecker } from '../../domain/backup/ContentChecker';
import type { DeviceServices } from '../../platform/DeviceServices';
import type { PickedFile } from '../../platform/FilePicker';
import { createWorkingDirectoryPath, deleteWorkingDirectory } from './fileAccess';
import type { TaskOptions } from './ProgressTracker';
import { readBackup } from './readBackup';

/** Refuses what `stageImport` refuses, but needs no database, keeps nothing and does not release `files`. */
export async function checkBackup(
  { fileStore }: DeviceServices,
  files: readonly PickedFile[],
  options: TaskOptions = {},
): Promise<void> {
  const directory = createWorkingDirectoryPath();
  try {
    await readBackup(fileStore, files, { directory, checker: new ContentChecker() }, options);
  } finally {
    await deleteWorkingDirectory(fileStore, directory);
  }
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../../platform/FilePicker';
import { commitImport } from '../../services/backup/commitImport';
import { discardImport, stageImport, type StagedImport } from '../../services/backup/stageImport';
import { useRearmReminders } from '../reminders/useReminders';
import { useServices } from '../useServices';
import { useReloadSettings } from '../useSettings';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';

interface ImportStaging extends CancellableTask<StagedImport, PickedFile[]> {
  chooseFiles: () => void;
}

/** Picks and validates a backup. Its staged files are removed when another is picked, and on unmount. */
export function useImportStaging(initialFiles?: PickedFile[]): ImportStaging {
  const services = useServices();
  const task = useCancellableTask((_, options, files: PickedFile[]) => stageImport(services, files, options));
  const picker = useMutation({
    mutationFn: () => services.filePicker.pickBackupFiles(),
    onSuccess: (files) => {
      if (files.length > 0) task.startTask(files);
    },
  });
  const stagedImport = task.output;
  const startStaging = useEffectEvent(task.startTask);

  useEffect(() => initialFiles && startStaging(initialFiles), [initialFiles]);
  useEffect(() => stagedImport && (() => void discardImport(stagedImport)), [stagedImport]);

  return {
    ...task,
    error: picker.error ?? task.error,
    chooseFiles: () => (picker.isPending ? undefined : picker.mutate()),
  };
}

/** Its output is true once the records are replaced. */
export function useImportCommit(): CancellableTask<true, StagedImport> {
  const reloadSettings = useReloadSettings();
  const rearmReminders = useRearmReminders();
  return useCancellableTask(async (services, options, stagedImport: StagedImport) => {
    await commitImport(services, stagedImport, options);
    // The records are replaced by now, so a later failure must not be reported as a failed import.
    await reloadSettings().catch(() => undefined);
    rearmReminders();
    return true as const;
  });
}

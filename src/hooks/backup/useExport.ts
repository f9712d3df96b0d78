import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { BACKUP_MIME_TYPE } from '../../domain/backup/backupFormat';
import { deleteExportedBackup, exportBackup, type ExportedBackup } from '../../services/backup/exportBackup';
import { useErrorToast } from '../useErrorToast';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useUpdateSettings } from '../useSettings';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';

interface BackupDelivery {
  /** The parts whose share sheet has closed, which does not prove that they were sent. */
  offeredPaths: readonly string[];
  /** The URIs of the parts, once the share sheet has proved unavailable. */
  fallbackUris: readonly string[] | null;
  isSaving: boolean;
  isSaved: boolean;
  saveError: Error | null;
  sharePart: (path: string) => void;
  saveToDirectory: () => void;
  confirmSaved: () => void;
}

export function useExport(): CancellableTask<ExportedBackup, void> {
  return useCancellableTask(exportBackup);
}

/** Gets `backup` off the device. `lastExportedAt` is set only by a save to a directory or by `confirmSaved`. */
export function useBackupDelivery(backup: ExportedBackup): BackupDelivery {
  const services = useServices();
  const { text } = useLocalization();
  const { showError } = useErrorToast();
  const settingsUpdate = useUpdateSettings();
  const [offeredPaths, setOfferedPaths] = useState<readonly string[]>([]);
  const isInUseRef = useRef(false);
  const paths = backup.parts.map(({ path }) => path);

  function confirmSaved(): void {
    settingsUpdate.mutate({ lastExportedAt: backup.exportedAt }, { onError: showError });
  }

  const share = useMutation({
    mutationFn: (path: string) => {
      isInUseRef.current = true;
      return services.shareSheet.shareFile({
        path,
        mimeType: BACKUP_MIME_TYPE,
        title: text.backup.export.shareTitle,
      });
    },
    onSuccess: (outcome, path) => {
      if (outcome === 'closed') setOfferedPaths((previousPaths) => [...previousPaths, path]);
    },
  });

  const save = useMutation({
    mutationFn: async () => {
      const wasInUse = isInUseRef.current;
      isInUseRef.current = true;
      const outcome = await services.filePicker.saveToDirectory(paths);
      isInUseRef.current = wasInUse;
      if (outcome === 'saved') confirmSaved();
    },
  });

  // A receiving app may read a shared file at any later time, so that one waits for the next launch.
  useEffect(
    () => () => {
      if (!isInUseRef.current) void deleteExportedBackup(services, backup);
    },
    [services, backup],
  );

  const isBusy = share.isPending || save.isPending;
  const isShareUnavailable = share.isError || share.data === 'unavailable';
  return {
    offeredPaths,
    fallbackUris: isShareUnavailable ? paths.map((path) => services.fileStore.getUri(path)) : null,
    isSaving: save.isPending || settingsUpdate.isPending,
    isSaved: settingsUpdate.isSuccess,
    saveError: save.error,
    sharePart: (path) => (isBusy ? undefined : share.mutate(path)),
    saveToDirectory: () => (isBusy ? undefined : save.mutate()),
    confirmSaved,
  };
}

import { useMutation } from '@tanstack/react-query';
import { StorageFullError } from '../../platform/errors';
import type { ShareRequest } from '../../platform/ShareSheet';
import type { Services } from '../../services/Services';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export interface FileSharing {
  shareFile: () => void;
  openInSystemViewer: () => void;
  isSharing: boolean;
  /** The file's location, once the device has reported that it has no share sheet. */
  unsharedFileUri: string | null;
}

/** Hands the file that `prepareFile` resolves to over to the system, and reports each failure. */
export function useFileSharing(prepareFile: (services: Services) => Promise<ShareRequest>): FileSharing {
  const services = useServices();
  const { showToast } = useToast();
  const { documents, common } = useLocalization().text;

  function showFailure(message: string, error?: Error): void {
    showToast({
      tone: 'error',
      message: error instanceof StorageFullError ? common.errors.storageFull : message,
    });
  }

  const shareMutation = useMutation({
    mutationFn: async () => {
      const request = await prepareFile(services);
      const outcome = await services.shareSheet.shareFile(request);
      return outcome === 'unavailable' ? services.fileStore.getUri(request.path) : null;
    },
    onError: (error) => showFailure(documents.sharing.failed, error),
  });
  const previewMutation = useMutation({
    mutationFn: async () => services.shareSheet.previewFile(await prepareFile(services)),
    onSuccess: (outcome) => outcome === 'unavailable' && showFailure(documents.viewer.noSystemViewer),
    onError: (error) => showFailure(documents.viewer.noSystemViewer, error),
  });

  return {
    shareFile: () => shareMutation.mutate(),
    openInSystemViewer: () => previewMutation.mutate(),
    isSharing: shareMutation.isPending,
    unsharedFileUri: shareMutation.data ?? null,
  };
}

import { useMutation } from '@tanstack/react-query';
import type { ShareRequest } from '../../platform/ShareSheet';
import type { Services } from '../../services/Services';
import { useErrorToast } from '../useErrorToast';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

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
  const { documents } = useLocalization().text;
  const { showError: showShareError } = useErrorToast(documents.sharing.failed);
  const { showError: showViewerError } = useErrorToast(documents.viewer.noSystemViewer);

  const shareMutation = useMutation({
    mutationFn: async () => {
      const request = await prepareFile(services);
      const outcome = await services.shareSheet.shareFile(request);
      return outcome === 'unavailable' ? services.fileStore.getUri(request.path) : null;
    },
    onError: showShareError,
  });
  const previewMutation = useMutation({
    mutationFn: async () => services.shareSheet.previewFile(await prepareFile(services)),
    onSuccess: (outcome) => outcome === 'unavailable' && showViewerError(outcome),
    onError: showViewerError,
  });

  return {
    shareFile: () => shareMutation.mutate(),
    openInSystemViewer: () => previewMutation.mutate(),
    isSharing: shareMutation.isPending,
    unsharedFileUri: shareMutation.data ?? null,
  };
}

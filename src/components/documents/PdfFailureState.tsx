import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import type { PdfFailure } from '../../platform/pdfViewerProtocol';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

const ICONS = { damaged: FileX, passwordProtected: FileLock, unsupported: FileText, crashed: FileX };

interface PdfFailureStateProps {
  failure: PdfFailure;
  onRetry: () => void;
  onOpenInSystemViewer: () => void;
}

export function PdfFailureState({
  failure,
  onRetry,
  onOpenInSystemViewer,
}: PdfFailureStateProps): ReactElement {
  const { documents, common } = useLocalization().text;
  const { title, message } = documents.viewer.failures[failure];
  useAnnouncement(title);

  const openAction = { label: documents.viewer.openInSystemViewer, onPress: onOpenInSystemViewer };
  const retryAction = { label: common.tryAgain, onPress: onRetry };
  const [action, secondaryAction] = {
    damaged: [retryAction],
    passwordProtected: [openAction],
    unsupported: [openAction],
    crashed: [retryAction, openAction],
  }[failure];

  return (
    <ScreenScrollView>
      <EmptyState
        icon={ICONS[failure]}
        title={title}
        message={message}
        action={action}
        secondaryAction={secondaryAction}
      />
    </ScreenScrollView>
  );
}

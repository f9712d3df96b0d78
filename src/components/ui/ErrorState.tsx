import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** The title and message default to those of a failed load. */
  title?: string;
  message?: string;
  onRetry?: () => void;
  isCompact?: boolean;
}

export function ErrorState({ title, message, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { common } = useLocalization().text;
  const displayedTitle = title ?? common.errors.loadTitle;
  useAnnouncement(displayedTitle);
  return (
    <EmptyState
      icon={CircleAlert}
      iconColor="error"
      title={displayedTitle}
      message={message ?? common.errors.loadMessage}
      action={onRetry && { label: common.tryAgain, icon: RotateCw, onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { Notice } from '../ui/Notice';

export function UnencryptedNotice(): ReactElement {
  const labels = useLocalization().text.backup.export;
  return (
    <Notice
      tone="warning"
      icon={LockOpen}
      title={labels.unencryptedTitle}
      message={labels.unencryptedMessage}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useConfirm } from '../../hooks/useConfirm';
import { useLocalization } from '../../hooks/useLocalization';
import type { StorageFailure } from '../../services/storage/openStorage';

const FAILURE_ICONS: Record<StorageFailure, LucideIcon> = {
  encryptionUnavailable: ShieldOff,
  keyStoreFailed: LockKeyhole,
  keyLost: KeyRound,
  databaseUnreadable: FileX,
  newerSchema: CircleArrowUp,
  storageFull: HardDrive,
  eraseFailed: CircleAlert,
  unexpected: CircleAlert,
};

interface StorageFailureScreenProps {
  failure: StorageFailure;
  onRetry: () => Promise<void>;
  onRestore: () => void;
  onStartOver: () => void;
}

export function StorageFailureScreen({
  failure,
  onRetry,
  onRestore,
  onStartOver,
}: StorageFailureScreenProps): ReactElement {
  const { common, startup } = useLocalization().text;
  const requestConfirmation = useConfirm();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  // Every other failure leaves a readable database, which must not be offered for removal.
  const canReset = failure === 'keyLost' || failure === 'databaseUnreadable';

  async function retryLaunch(): Promise<void> {
    setHasRetryFailed(false);
    await onRetry();
    setHasRetryFailed(true);
  }

  async function confirmReset(message: string, onConfirm: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: startup.resetTitle,
      message,
      confirmLabel: startup.resetConfirm,
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <ScreenFrame>
      <ScreenBody>
        <EmptyState
          icon={FAILURE_ICONS[failure]}
          {...startup.failures[failure]}
          action={{ label: common.tryAgain, onPress: () => void retryLaunch() }}
        >
          {canReset && (
            <>
              <Button
                variant="text"
                label={startup.restoreBackup}
                onPress={() => void confirmReset(startup.restoreMessage, onRestore)}
              />
              <Button
                variant="text"
                label={startup.startOver}
                onPress={() => void confirmReset(startup.resetMessage, onStartOver)}
              />
            </>
          )}
        </EmptyState>
        {hasRetryFailed && <Notice tone="error" message={startup.stillFailing} />}
      </ScreenBody>
    </ScreenFrame>
  );
}

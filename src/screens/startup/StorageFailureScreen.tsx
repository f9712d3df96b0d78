import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type ReactElement } from 'react';
import { FailureStep } from '../../components/backup/FailureStep';
import { ProgressStep } from '../../components/backup/ProgressStep';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useRecoveryBackup } from '../../hooks/backup/useRecoveryBackup';
import { useConfirm } from '../../hooks/useConfirm';
import { useLocalization } from '../../hooks/useLocalization';
import { formatImportProblem } from '../../i18n/formatBackupProblem';
import type { PickedFile } from '../../platform/FilePicker';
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
  /** Called with a valid backup, once the removal of the unreadable journal is confirmed. */
  onRestore: (files: PickedFile[]) => void;
  onStartOver: () => void;
}

export function StorageFailureScreen({
  failure,
  onRetry,
  onRestore,
  onStartOver,
}: StorageFailureScreenProps): ReactElement {
  const localization = useLocalization();
  const { backup, common, startup } = localization.text;
  const requestConfirmation = useConfirm();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const { state, chooseFiles, resetCheck } = useRecoveryBackup((files) =>
    confirmReset(startup.restoreMessage, () => onRestore(files)),
  );
  // Every other failure leaves a readable database, which must not be offered for removal.
  const canReset = failure === 'keyLost' || failure === 'databaseUnreadable';

  async function retryLaunch(): Promise<void> {
    setHasRetryFailed(false);
    await onRetry();
    setHasRetryFailed(true);
  }

  async function confirmReset(message: string, onConfirm: () => void): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: startup.resetTitle,
      message,
      confirmLabel: startup.resetConfirm,
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
    return isConfirmed;
  }

  if (state.status === 'checking') {
    return (
      <ProgressStep
        screenTitle={backup.import.title}
        icon={FileSearch}
        title={backup.import.checking}
        task={{ progress: state.progress, cancelTask: resetCheck }}
        onBack={resetCheck}
      />
    );
  }
  if (state.status === 'refused') {
    return (
      <FailureStep
        screenTitle={backup.import.title}
        problem={formatImportProblem(localization, state.error)}
        detail={state.error.message}
        actionLabel={backup.import.chooseAnother}
        onAction={chooseFiles}
        onBack={resetCheck}
      />
    );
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
              <Button variant="text" label={startup.restoreBackup} onPress={chooseFiles} />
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

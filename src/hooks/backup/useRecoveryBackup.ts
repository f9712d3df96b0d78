import { useRef, useState } from 'react';
import type { PickedFile } from '../../platform/FilePicker';
import { checkBackup } from '../../services/backup/checkBackup';
import { releasePickedFiles } from '../../services/backup/fileAccess';
import { TaskCancelledError } from '../../services/cancellation';
import { useDevice } from '../useDevice';

type RecoveryState =
  { status: 'idle' } | { status: 'checking'; progress: number } | { status: 'refused'; error: Error };

interface RecoveryBackup {
  state: RecoveryState;
  chooseFiles: () => void;
  /** Cancels a running check, and clears a refusal. */
  resetCheck: () => void;
}

/**
 * Picks and validates a backup while no database is open.
 * `offerFiles` receives valid files, and resolves to whether it took them over.
 */
export function useRecoveryBackup(offerFiles: (files: PickedFile[]) => Promise<boolean>): RecoveryBackup {
  const device = useDevice();
  const [state, setState] = useState<RecoveryState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  async function pickAndCheckFiles(signal: AbortSignal): Promise<void> {
    const files = await device.filePicker.pickBackupFiles();
    if (files.length === 0) return;
    const onProgress = (progress: number): void => setState({ status: 'checking', progress });
    let areFilesAccepted = false;
    try {
      onProgress(0);
      await checkBackup(device, files, { signal, onProgress });
      setState({ status: 'idle' });
      areFilesAccepted = await offerFiles(files);
    } finally {
      if (!areFilesAccepted) await releasePickedFiles(device.filePicker, files);
    }
  }

  function showFailure(error: Error): void {
    setState(error instanceof TaskCancelledError ? { status: 'idle' } : { status: 'refused', error });
  }

  return {
    state,
    chooseFiles() {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      void pickAndCheckFiles(controllerRef.current.signal)
        .catch(showFailure)
        .finally(() => (controllerRef.current = null));
    },
    resetCheck() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}

import { useCallback, useState, type ReactElement } from 'react';
import { LoadingState } from '../components/ui/LoadingState';
import { OverlayProvider } from '../components/ui/OverlayProvider';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import { EraseAllDataContext, useStorageLifecycle } from '../hooks/useStorageLifecycle';
import type { PickedFile } from '../platform/FilePicker';
import { StorageFailureScreen } from '../screens/startup/StorageFailureScreen';
import { MainApp } from './MainApp';

/** Opens the database, then shows the app or the reason why it cannot run. */
export function Startup(): ReactElement {
  const { launchResult, reopenStorage, resetStorage } = useStorageLifecycle();
  const [backupFiles, setBackupFiles] = useState<PickedFile[]>();
  useHideSplashScreen(launchResult !== null);

  const eraseAllData = useCallback(() => {
    setBackupFiles(undefined);
    void resetStorage();
  }, [resetStorage]);

  function startRestore(files: PickedFile[]): void {
    setBackupFiles(files);
    void resetStorage();
  }

  if (launchResult === null) {
    return (
      <ScreenFrame>
        <LoadingState />
      </ScreenFrame>
    );
  }
  if (launchResult.status === 'failed') {
    return (
      <OverlayProvider>
        <StorageFailureScreen
          failure={launchResult.failure}
          onRetry={launchResult.failure === 'eraseFailed' ? resetStorage : reopenStorage}
          onRestore={startRestore}
          onStartOver={eraseAllData}
        />
      </OverlayProvider>
    );
  }
  return (
    <EraseAllDataContext value={eraseAllData}>
      <MainApp services={launchResult.services} backupFiles={backupFiles} />
    </EraseAllDataContext>
  );
}

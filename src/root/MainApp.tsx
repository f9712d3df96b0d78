import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { OverlayProvider } from '../components/ui/OverlayProvider';
import { createQueryClient } from '../hooks/createQueryClient';
import { ServicesContext } from '../hooks/useServices';
import { createNavigationTheme } from '../navigation/createNavigationTheme';
import { RootStack } from '../navigation/RootStack';
import type { PickedFile } from '../platform/FilePicker';
import type { Services } from '../services/Services';
import { useTheme } from '../theme/useTheme';
import { AppLockGate } from './AppLockGate';
import { IdleRestarter } from './IdleRestarter';
import { ReminderProvider } from './ReminderProvider';

const DOCUMENT_TITLE = { enabled: false };

interface MainAppProps {
  services: Services;
  /** A backup to open the app on, for its import. */
  backupFiles: PickedFile[] | undefined;
}

function createImportState(files: PickedFile[]): InitialState {
  return { routes: [{ name: 'Tabs' }, { name: 'Import', params: { files } }] };
}

/** The app once its database is open. */
export function MainApp({ services, backupFiles }: MainAppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          theme={navigationTheme}
          initialState={backupFiles && createImportState(backupFiles)}
          documentTitle={DOCUMENT_TITLE}
        >
          <AppLockGate>
            <OverlayProvider>
              <ReminderProvider>
                <RootStack />
              </ReminderProvider>
              <IdleRestarter />
            </OverlayProvider>
          </AppLockGate>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>
  );
}

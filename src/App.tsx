import { useMemo, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './root/AppearanceProvider';
import { ErrorBoundary } from './root/ErrorBoundary';
import { Startup } from './root/Startup';
import { DeviceContext } from './hooks/useDevice';
import { SettingsStoreContext } from './hooks/useSettings';
import type { DeviceComponents } from './platform/DeviceComponents';
import type { DeviceServices } from './platform/DeviceServices';
import { trackSystemDialogs } from './services/privacy/trackSystemDialogs';
import { createSettingsStore } from './store/settingsStore';

export interface AppProps {
  services: DeviceServices;
  components: DeviceComponents;
}

export function App({ services, components }: AppProps): ReactElement {
  const device = useMemo(() => {
    const { trackedServices, isSystemDialogOpen } = trackSystemDialogs(services);
    return { ...trackedServices, ...components, isSystemDialogOpen };
  }, [services, components]);
  const [settingsStore] = useState(createSettingsStore);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <SettingsStoreContext value={settingsStore}>
              <AppearanceProvider>
                <ErrorBoundary>
                  <Startup />
                </ErrorBoundary>
              </AppearanceProvider>
            </SettingsStoreContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

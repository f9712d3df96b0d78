import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../src/components/ui/OverlayProvider';
import type { Language, ThemePreference } from '../src/domain/settings/settings';
import { DeviceContext } from '../src/hooks/useDevice';
import { LocalizationContext } from '../src/hooks/useLocalization';
import { createLocalization } from '../src/i18n/createLocalization';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { createFakeComponents } from './fakes/fakeComponents';

interface RenderOptions {
  device?: TestDevice;
  theme?: ThemePreference;
  language?: Language;
}

/** Renders `element` with the device, localization, theme and overlay providers, and no database or navigator. */
export function renderComponent(
  element: ReactElement,
  { device = createTestDevice(), theme = 'light', language = 'en' }: RenderOptions = {},
): Promise<RenderResult> {
  const deviceWithComponents = {
    ...device,
    ...createFakeComponents(Platform.OS),
    isSystemDialogOpen: () => false,
  };
  const localization = createLocalization(language, device.localeSource.getLocale());

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <DeviceContext value={deviceWithComponents}>
          <LocalizationContext value={localization}>
            <ThemeProvider preference={theme}>
              <OverlayProvider>{children}</OverlayProvider>
            </ThemeProvider>
          </LocalizationContext>
        </DeviceContext>
      </GestureHandlerRootView>
    );
  }

  return render(element, { wrapper: Providers });
}

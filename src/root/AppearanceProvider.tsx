import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../hooks/useDevice';
import { useDeviceLocale } from '../hooks/useDeviceLocale';
import { LocalizationContext } from '../hooks/useLocalization';
import { useSetting, useSettingsStore } from '../hooks/useSettings';
import { createLocalization } from '../i18n/createLocalization';
import { loadLaunchTheme } from '../services/settings/settingsService';
import { FONT_SOURCES } from '../theme/fonts';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Supplies the theme and the language. Renders nothing until the theme and fonts are known, so launch has no flash. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const device = useDevice();
  const settingsStore = useSettingsStore();
  const theme = useSetting('theme');
  const language = useSetting('language');
  const locale = useDeviceLocale();
  const localization = useMemo(() => createLocalization(language, locale), [language, locale]);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isThemeLoaded, setIsThemeLoaded] = useState(false);

  useEffect(() => {
    void loadLaunchTheme(device).then((launchTheme) => {
      settingsStore.setState({ theme: launchTheme });
      setIsThemeLoaded(true);
    });
  }, [device, settingsStore]);

  if (!isThemeLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <LocalizationContext value={localization}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </LocalizationContext>
  );
}

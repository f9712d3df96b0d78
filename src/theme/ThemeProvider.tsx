import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from '../domain/settings/settings';
import { useDevice } from '../hooks/useDevice';
import { THEMES } from './themes';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const { systemAppearance } = useDevice();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];

  useEffect(() => {
    const themeColorScheme = theme.isDark ? 'dark' : 'light';
    systemAppearance.applyTheme({
      colorScheme: preference === 'system' ? 'system' : themeColorScheme,
      backgroundColor: theme.colors.background,
    });
  }, [preference, systemAppearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

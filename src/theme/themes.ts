import type { ThemePreference } from '../domain/settings/settings';
import { PALETTES, type Palette } from './palettes';

export type ThemeName = Exclude<ThemePreference, 'system'>;

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  isHighContrast: boolean;
  colors: Palette;
  /** The width of outlines and dividers. */
  borderWidth: number;
}

export const THEMES: Record<ThemeName, Theme> = {
  light: { name: 'light', isDark: false, isHighContrast: false, colors: PALETTES.light, borderWidth: 1 },
  dark: { name: 'dark', isDark: true, isHighContrast: false, colors: PALETTES.dark, borderWidth: 1 },
  highContrast: {
    name: 'highContrast',
    isDark: true,
    isHighContrast: true,
    colors: PALETTES.highContrast,
    borderWidth: 2,
  },
};

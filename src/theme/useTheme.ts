import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Theme, ThemeName } from './themes';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

const stylesByFactory = new WeakMap<object, Partial<Record<ThemeName, unknown>>>();

function getCachedStyles<Styles>(createStyles: (theme: Theme) => Styles, theme: Theme): Styles {
  const stylesByTheme = stylesByFactory.get(createStyles) ?? {};
  stylesByFactory.set(createStyles, stylesByTheme);
  stylesByTheme[theme.name] ??= createStyles(theme);
  return stylesByTheme[theme.name] as Styles;
}

/** Calls `createStyles` once per theme. Declare it at module level, since it is the cache key. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  return getCachedStyles(createStyles, useTheme());
}

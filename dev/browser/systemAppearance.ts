import type { SystemAppearance } from '../../src/platform/SystemAppearance';

export const systemAppearance: SystemAppearance = {
  applyTheme({ colorScheme, backgroundColor }) {
    document.documentElement.style.colorScheme = colorScheme === 'system' ? 'light dark' : colorScheme;
    document.body.style.backgroundColor = backgroundColor;
  },
};

import type { Page, ViewportSize } from '@playwright/test';

interface Device {
  viewport: ViewportSize;
  safeAreaInsets: { top: number; bottom: number };
  isTablet: boolean;
}

export interface Variant extends Device {
  theme: 'light' | 'dark' | 'highContrast';
  fontScale?: number;
}

export const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
  isTablet: false,
};
const SMALL_PHONE: Device = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
  isTablet: false,
};
const TABLET: Device = {
  viewport: { width: 820, height: 1180 },
  safeAreaInsets: { top: 24, bottom: 20 },
  isTablet: true,
};

export const VARIANTS = {
  light: { ...PHONE, theme: 'light' },
  dark: { ...PHONE, theme: 'dark' },
  contrast: { ...PHONE, theme: 'highContrast' },
  small: { ...SMALL_PHONE, theme: 'light' },
  // Shows what a phone reaches by scrolling.
  tall: { ...PHONE, viewport: { width: 390, height: 1700 }, theme: 'light' },
  'large-text': { ...SMALL_PHONE, viewport: { width: 320, height: 1700 }, theme: 'light', fontScale: 2 },
  'tablet-portrait': { ...TABLET, theme: 'light' },
  'tablet-landscape': { ...TABLET, viewport: { width: 1180, height: 820 }, theme: 'dark' },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

/** Switches the viewport, the safe area and the system's colour scheme without a reload. */
export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.safeAreaInsets });
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.theme === 'dark' ? 'dark' : 'light' });
}

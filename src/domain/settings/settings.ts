import type { Timestamp } from '../time/timestamp';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'highContrast'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ['en', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/** The settings that a backup carries. */
export interface PortableSettings {
  theme: ThemePreference;
  language: LanguagePreference;
}

/** The remaining settings are local to the device: never exported, and never changed by an import. */
export interface Settings extends PortableSettings {
  shouldHideNotificationDetails: boolean;
  isAppLockEnabled: boolean;
  shouldShowEmergencyCardWhenLocked: boolean;
  lastExportedAt: Timestamp | null;
  /** Cleared by the first deletion of a frequent symptom, so that it never returns as a suggested chip. */
  shouldSuggestSymptoms: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  shouldHideNotificationDetails: false,
  isAppLockEnabled: false,
  shouldShowEmergencyCardWhenLocked: false,
  lastExportedAt: null,
  shouldSuggestSymptoms: true,
};

import type { Language } from '../domain/settings/settings';

/** Each name is in its own language, so that a reader finds it whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', de: 'Deutsch' };

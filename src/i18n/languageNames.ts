import { LANGUAGES, type Language } from '../domain/settings/settings';

/** Each name is in its own language, so that a reader finds it whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', de: 'Deutsch' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

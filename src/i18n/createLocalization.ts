import { LANGUAGES, type Language, type LanguagePreference } from '../domain/settings/settings';
import type { DeviceLocale } from '../platform/LocaleSource';
import { createFormatter, type Formatter } from './createFormatter';
import { de } from './locales/de';
import { en, type Dictionary } from './locales/en';
import { fr } from './locales/fr';

const DICTIONARIES: Record<Language, Dictionary> = { en, fr, de };

/** Words follow `language`; date order, clock and decimal separator follow the device's `locale`. */
export interface Localization extends Formatter {
  language: Language;
  locale: DeviceLocale;
  text: Dictionary;
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function createLocalization(preference: LanguagePreference, locale: DeviceLocale): Localization {
  const language = preference === 'system' ? (locale.languageCodes.find(isLanguage) ?? 'en') : preference;
  return { language, locale, text: DICTIONARIES[language], ...createFormatter(language, locale) };
}

import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSource } from '../LocaleSource';

const MONDAY = 1;

export const expoLocaleSource: LocaleSource = {
  getLocale() {
    const locales = getLocales();
    const [{ regionCode, decimalSeparator }] = locales;
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode?.toLowerCase() ?? []),
      regionCode: regionCode?.toUpperCase() ?? null,
      decimalSeparator: decimalSeparator ?? '.',
      // In expo-localization, Sunday is 1.
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};

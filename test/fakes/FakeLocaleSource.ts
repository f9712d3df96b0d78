import type { DeviceLocale, LocaleSource } from '../../src/platform/LocaleSource';

const EUROPEAN_CONVENTIONS = { decimalSeparator: ',', firstWeekday: 1, uses24HourClock: true };

export const LOCALES = {
  'en-GB': { ...EUROPEAN_CONVENTIONS, languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.' },
  'en-US': {
    languageCodes: ['en'],
    regionCode: 'US',
    decimalSeparator: '.',
    firstWeekday: 0,
    uses24HourClock: false,
  },
  'fr-FR': { ...EUROPEAN_CONVENTIONS, languageCodes: ['fr'], regionCode: 'FR' },
  'de-DE': { ...EUROPEAN_CONVENTIONS, languageCodes: ['de'], regionCode: 'DE' },
} satisfies Record<string, DeviceLocale>;

export class FakeLocaleSource implements LocaleSource {
  locale: DeviceLocale = LOCALES['en-GB'];

  getLocale(): DeviceLocale {
    return this.locale;
  }
}

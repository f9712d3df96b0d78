import type { DeviceLocale } from '../../src/platform/LocaleSource';

/** Firefox lacks `getWeekInfo`. Its `firstDay` is 1 for Monday and 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Returns the settings of a device whose preferred locales are `localeTags`. */
export function toDeviceLocale(localeTags: readonly string[]): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(localeTags[0] ?? 'en');
  return {
    languageCodes: localeTags.map((tag) => new Intl.Locale(tag).language),
    regionCode: locale.maximize().region ?? null,
    decimalSeparator: new Intl.NumberFormat(locale).format(1.5).charAt(1),
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}

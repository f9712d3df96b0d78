import type { Language } from '../domain/settings/settings';
import type { LocalDate, LocalTime } from '../domain/time/localDate';
import type { DeviceLocale } from '../platform/LocaleSource';

const DATE_STYLES = {
  /** 10 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sunday 10 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 10 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Sunday 10 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Sun 10 Jan */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  /** The app's language with the device's region, such as `de-CH`. */
  localeTag: string;
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  formatTime: (time: LocalTime) => string;
  /** Prints every digit, with the device's decimal separator and no grouping. */
  formatNumber: (value: number) => string;
}

/** `String` switches to exponent notation below 1e-6 and from 1e21. */
function toPlainDigits(absoluteValue: number): string {
  const [mantissa = '', exponentText] = String(absoluteValue).split('e');
  if (exponentText === undefined) return mantissa;
  const digits = mantissa.replace('.', '');
  const exponent = Number(exponentText);
  return exponent < 0 ? `0.${'0'.repeat(-exponent - 1)}${digits}` : digits.padEnd(exponent + 1, '0');
}

export function createFormatter(language: Language, locale: DeviceLocale): Formatter {
  const localeTag = locale.regionCode ? `${language}-${locale.regionCode}` : language;
  const timeOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const formatsByStyle = new Map<DateStyle | 'time', Intl.DateTimeFormat>();

  // The fields are parsed and printed at the same fixed offset, so no zone can shift them.
  function formatFields(date: LocalDate, time: LocalTime, style: DateStyle | 'time'): string {
    let format = formatsByStyle.get(style);
    if (!format) {
      const options = style === 'time' ? timeOptions : DATE_STYLES[style];
      format = new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
      formatsByStyle.set(style, format);
    }
    return format.format(Date.parse(`${date}T${time}:00Z`));
  }

  return {
    localeTag,
    formatDate: (date, style = 'medium') => formatFields(date, '12:00', style),
    formatTime: (time) => formatFields('2000-01-01', time, 'time'),
    formatNumber: (value) =>
      (value < 0 ? '−' : '') + toPlainDigits(Math.abs(value)).replace('.', locale.decimalSeparator),
  };
}

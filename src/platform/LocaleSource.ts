export interface DeviceLocale {
  /** The device's languages in order of preference, as lower-case ISO 639 codes. */
  languageCodes: string[];
  /** An upper-case ISO 3166 code. */
  regionCode: string | null;
  decimalSeparator: string;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface LocaleSource {
  getLocale(): DeviceLocale;
}

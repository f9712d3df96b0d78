import { getCalendars, getLocales } from 'expo-localization';

import { expoClock } from '../expoClock';
import { expoLocaleSource } from '../expoLocaleSource';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function mockDeviceSettings(locales: object[], calendar: object): void {
  (getLocales as jest.Mock).mockReturnValue(locales);
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
}

describe('expoLocaleSource', () => {
  it('maps the device settings, with Sunday as weekday 0', () => {
    mockDeviceSettings(
      [{ languageCode: 'fr', regionCode: 'CA', decimalSeparator: ',' }, { languageCode: 'en' }],
      { firstWeekday: 1, uses24hourClock: false },
    );

    expect(expoLocaleSource.getLocale()).toEqual({
      languageCodes: ['fr', 'en'],
      regionCode: 'CA',
      decimalSeparator: ',',
      firstWeekday: 0,
      uses24HourClock: false,
    });
  });

  it('supplies a default for each null setting', () => {
    mockDeviceSettings([{ languageCode: null, regionCode: null, decimalSeparator: null }], {
      firstWeekday: null,
      uses24hourClock: null,
    });

    expect(expoLocaleSource.getLocale()).toEqual({
      languageCodes: [],
      regionCode: null,
      decimalSeparator: '.',
      firstWeekday: 1,
      uses24HourClock: true,
    });
  });
});

describe('expoClock', () => {
  it('reads the time zone from the system', () => {
    mockDeviceSettings([], { timeZone: 'Asia/Tokyo' });

    expect(expoClock.getTimeZone()).toBe('Asia/Tokyo');
  });
});

import { LOCALES } from '../../../test/fakes/FakeLocaleSource';
import { setTimeZone } from '../../../test/timeZone';
import { createFormatter } from '../createFormatter';

it.each([
  [1234.5, '1234,5'],
  [-2.7, '−2,7'],
  [0.00000012, '0,00000012'],
  [1.5e21, '1500000000000000000000'],
])('prints every digit of %d without grouping', (value, expectedText) => {
  expect(createFormatter('de', LOCALES['de-DE']).formatNumber(value)).toBe(expectedText);
});

it('prints the same day in a zone west of UTC', () => {
  setTimeZone('Pacific/Honolulu');

  expect(createFormatter('en', LOCALES['en-GB']).formatDate('2027-01-04')).toBe('4 Jan 2027');
});

it('takes month names from the language, not the device', () => {
  expect(createFormatter('fr', LOCALES['de-DE']).formatDate('2027-01-04', 'month')).toBe('janvier');
});

it.each([
  ['en-GB', /^00:05$/],
  ['en-US', /^12:05\sAM$/],
] as const)('follows the clock of %s', (localeTag, expectedPattern) => {
  expect(createFormatter('en', LOCALES[localeTag]).formatTime('00:05')).toMatch(expectedPattern);
});

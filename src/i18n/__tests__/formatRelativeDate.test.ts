import { LOCALES } from '../../../test/fakes/FakeLocaleSource';
import { createLocalization } from '../createLocalization';
import { formatRelativeDate } from '../formatRelativeDate';

const localization = createLocalization('en', LOCALES['en-GB']);

it.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-03', '3 Jan 2027'],
])('formats %s as "%s" on 2027-01-01', (date, expectedText) => {
  expect(formatRelativeDate(localization, date, '2027-01-01')).toBe(expectedText);
});

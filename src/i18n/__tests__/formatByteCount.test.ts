import { FakeLocaleSource } from '../../../test/fakes/FakeLocaleSource';
import { createLocalization } from '../createLocalization';
import { formatByteCount } from '../formatByteCount';

const locale = new FakeLocaleSource().getLocale();
const localization = createLocalization('en', locale);

it.each([
  [1, '1 kB'],
  [1_610_000, '1.7 MB'],
])('rounds %i bytes up to %s', (byteCount, expectedText) => {
  expect(formatByteCount(localization, byteCount)).toBe(expectedText);
});

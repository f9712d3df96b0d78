import { buildResult } from '../../../../test/builders';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { createFormatter } from '../../../i18n/createFormatter';
import { formatResultWithUnit } from '../formatResultValue';

describe('formatResultWithUnit', () => {
  it.each([
    [{ value: 12.5, unit: 'ug/l' }, '12,5 µg/L'],
    [{ value: 250000.125, unit: '' }, '250000,125'],
    [{ value: 0, unit: '%' }, '0 %'],
    [{ value: -2.7, unit: '' }, '−2,7'],
    [{ value: null, valueText: '<1.0', unit: 'ng/ml' }, '<1.0 ng/mL'],
  ])('prints %j in de-DE as %s', (fields, expectedText) => {
    expect(formatResultWithUnit(createFormatter('de', LOCALES['de-DE']), buildResult(fields))).toBe(
      expectedText,
    );
  });
});

import * as fc from 'fast-check';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { createFormatter } from '../../../i18n/createFormatter';
import { parseDose } from '../parseDose';
import { parseNumber, parsePositiveNumber } from '../parseNumber';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };

describe.each(['.', ','])('parseNumber with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['.5', 0.5],
    [',125', 0.125],
    ['5.', 5],
    [' 7,5 ', 7.5],
    ['250 000', 250000],
    ['250\u202f000', 250000],
    ['−2,7', -2.7],
    ['-2.7', -2.7],
    ['-0', 0],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234,567', 1234.567],
    ['1,234,567', 1234567],
    ['', null],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseNumber(text, decimalSeparator)).toEqual({ type: 'valid', value });
  });

  it.each([
    ['1,2,3', 'separators'],
    ['1 2', 'separators'],
    ['12,34.5', 'separators'],
    ['1..2', 'separators'],
    ['<1.0', 'notANumber'],
    ['positive', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1/2', 'notANumber'],
    ['.', 'notANumber'],
    ['0.12345678901234567891', 'tooManyDigits'],
    ['9'.repeat(400), 'tooManyDigits'],
  ])('refuses "%s" with the cause %s', (text, cause) => {
    expect(parseNumber(text, decimalSeparator)).toEqual({ type: 'invalid', cause });
  });
});

describe('parseNumber', () => {
  it('reports both readings of three digits after the other separator', () => {
    expect(parseNumber('5,205', '.')).toEqual({ type: 'ambiguous', decimalValue: 5.205, integerValue: 5205 });
  });

  it('reads three digits after the decimal separator of the locale as a fraction', () => {
    expect(parseNumber('5,205', ',')).toEqual({ type: 'valid', value: 5.205 });
  });

  it('reads back every formatted number unchanged', async () => {
    const valueArbitrary = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((value) => value !== 0);
    const localeArbitrary = fc.constantFrom(...Object.values(LOCALES));

    await fc.assert(
      fc.property(valueArbitrary, localeArbitrary, (value, locale) => {
        const text = createFormatter('en', locale).formatNumber(value);
        expect(parseNumber(text, locale.decimalSeparator)).toEqual({ type: 'valid', value });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads the grouped notation of any language in any locale', async () => {
    await fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }).map((hundredths) => hundredths / 100),
        fc.constantFrom('en-US', 'fr-FR', 'de-DE', 'sv-SE'),
        fc.constantFrom('.', ','),
        (value, localeTag, decimalSeparator) => {
          const text = value.toLocaleString(localeTag, { minimumFractionDigits: 2 });
          expect(parseNumber(text, decimalSeparator)).toEqual({ type: 'valid', value });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsePositiveNumber', () => {
  it.each(['0', '-1', '−5,205'])('refuses "%s"', (text) => {
    expect(parsePositiveNumber(text, '.')).toEqual({ type: 'invalid', cause: 'notPositive' });
  });
});

describe('parseDose', () => {
  it.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['1 1/2', 1.5],
    ['3/4', 0.75],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseDose(text, ',')).toEqual({ type: 'valid', value });
  });

  it.each([
    ['1,2,3', 'separators'],
    ['-1', 'notPositive'],
    ['-½', 'notPositive'],
    ['1/0', 'fraction'],
    ['1/3', 'fraction'],
    ['160/4', 'fraction'],
  ])('refuses "%s" with the cause %s', (text, cause) => {
    expect(parseDose(text, ',')).toEqual({ type: 'invalid', cause });
  });
});

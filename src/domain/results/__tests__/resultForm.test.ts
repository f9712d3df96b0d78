import { buildResult } from '../../../../test/builders';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { createFormatter } from '../../../i18n/createFormatter';
import type { NumberError } from '../../numbers/parseNumber';
import type { Result } from '../result';
import {
  createResultFormSchema,
  parseResultValue,
  toResult,
  toResultFormValues,
  type ResultFormContext,
} from '../resultForm';

const MESSAGES = {
  testNameRequired: 'testNameRequired',
  valueRequired: 'valueRequired',
  futureDate: 'futureDate',
  formatNumberError: ({ type }: NumberError) => type,
};

function createContext(
  localeTag: keyof typeof LOCALES,
  storedResult: Result | null = null,
): ResultFormContext {
  const locale = LOCALES[localeTag];
  return {
    storedResult,
    decimalSeparator: locale.decimalSeparator,
    formatNumber: createFormatter('en', locale).formatNumber,
  };
}

describe.each(['en-US', 'de-DE'] as const)('parseResultValue in %s', (localeTag) => {
  it.each([
    ['0.125', 0.125],
    ['250 000', 250000],
    ['−2,7', -2.7],
    ['-2.7', -2.7],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['0', 0],
  ])('reads %s as %d', (text, value) => {
    expect(parseResultValue(text, createContext(localeTag))).toEqual({
      type: 'valid',
      value,
      valueText: null,
    });
  });

  it.each(['<1.0', 'positive', '1:160', '++'])('keeps %s as valueText', (valueText) => {
    expect(parseResultValue(` ${valueText} `, createContext(localeTag))).toEqual({
      type: 'valid',
      value: null,
      valueText,
    });
  });
});

it.each([
  ['a blank test name', { testName: ' ' }, 'testNameRequired'],
  ['a blank value', { value: ' ' }, 'valueRequired'],
  ['an ambiguous number', { value: '5,205' }, 'ambiguous'],
  ['a malformed number', { value: '1,2,3' }, 'invalid'],
  ['a future date', { takenOn: '2027-01-11' }, 'futureDate'],
])('refuses %s', (_, changes, expectedMessage) => {
  const context = createContext('en-US');
  const values = { ...toResultFormValues(buildResult(), context), ...changes };

  expect(() => createResultFormSchema(context, '2027-01-10', MESSAGES).validateSync(values)).toThrow(
    expectedMessage,
  );
});

it.each([
  { value: 7.5, valueText: null },
  { value: 5.205, valueText: null },
  { value: -1e-7, valueText: null },
  { value: 12, valueText: 'haemolysed' },
  { value: null, valueText: '5.205' },
])('keeps %j when it is saved unchanged', (fields) => {
  const result = buildResult(fields);
  const context = createContext('de-DE', result);

  expect(toResult(toResultFormValues(result, context), context)).toEqual(result);
});

it('stores the unit as typed', () => {
  const context = createContext('en-US');
  const values = { ...toResultFormValues(buildResult(), context), unit: ' ug/l ' };

  expect(toResult(values, context).unit).toBe('ug/l');
});

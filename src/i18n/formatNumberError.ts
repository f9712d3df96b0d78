import type { NumberError } from '../domain/numbers/parseNumber';
import type { Localization } from './createLocalization';

/** Returns the message shown beside a number field. Both readings of an ambiguous number parse as printed. */
export function formatNumberError({ text, formatNumber }: Localization, error: NumberError): string {
  if (error.type === 'invalid') return text.numbers[error.cause];
  return text.numbers.ambiguous(formatNumber(error.integerValue), formatNumber(error.decimalValue));
}

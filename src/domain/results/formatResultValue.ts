import type { Formatter } from '../../i18n/createFormatter';
import { formatUnit } from './formatUnit';
import type { Result } from './result';

type NumberFormatter = Pick<Formatter, 'formatNumber'>;

/** Returns the unrounded number, or `valueText` as typed. An imported result can have both. */
export function formatResultValue(
  { formatNumber }: NumberFormatter,
  { value, valueText }: Pick<Result, 'value' | 'valueText'>,
): string {
  if (value === null) return valueText ?? '';
  return valueText ? `${formatNumber(value)} (${valueText})` : formatNumber(value);
}

/** Returns the value followed by its typographic unit, such as `12.5 µg/L`. */
export function formatResultWithUnit(
  formatter: NumberFormatter,
  result: Pick<Result, 'value' | 'valueText' | 'unit'>,
): string {
  return `${formatResultValue(formatter, result)} ${formatUnit(result.unit)}`.trim();
}

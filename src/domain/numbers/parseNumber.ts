export type NumberErrorCause = 'notANumber' | 'separators' | 'tooManyDigits' | 'notPositive' | 'fraction';

export type NumberError =
  | { type: 'invalid'; cause: NumberErrorCause }
  | { type: 'ambiguous'; decimalValue: number; integerValue: number };

/** `value` is null for blank text. */
export type ParsedNumber = { type: 'valid'; value: number | null } | NumberError;

interface DigitParts {
  integerDigits: string;
  fractionDigits: string;
}

const NUMBER_PATTERN = /^([-−+]?) ?([\d., ]*\d[.,]?)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const AMBIGUOUS_PATTERN = /^0*[1-9]\d*([.,])\d{3}$/;

/** The last separator is the decimal one, unless it is repeated. Returns null for irregular grouping. */
function splitDigits(text: string): DigitParts | null {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const hasDecimalSeparator =
    separatorIndex >= 0 && text.indexOf(text.charAt(separatorIndex)) === separatorIndex;
  const integerText = hasDecimalSeparator ? text.slice(0, separatorIndex) : text;
  const fractionDigits = hasDecimalSeparator ? text.slice(separatorIndex + 1) : '';

  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!isIntegerValid || !/^\d*$/.test(fractionDigits)) return null;
  return { integerDigits: integerText.replace(/\D/g, ''), fractionDigits };
}

function getSignificantDigits(text: string): string {
  return text.replace(/e.*|\D/g, '').replace(/^0+|0+$/g, '');
}

/**
 * Parses typed text with a comma or a point in any locale. `decimalSeparator` is the device's: it only
 * settles text such as `5,205`, which is ambiguous with the other separator. A value is never rounded.
 */
export function parseNumber(text: string, decimalSeparator: string): ParsedNumber {
  const normalizedText = text.trim().replace(/\s+/g, ' ');
  if (normalizedText === '') return { type: 'valid', value: null };

  const [, signText, unsignedText] = NUMBER_PATTERN.exec(normalizedText) ?? [];
  if (unsignedText === undefined) return { type: 'invalid', cause: 'notANumber' };
  const sign = signText === '-' || signText === '−' ? -1 : 1;

  const parts = splitDigits(unsignedText);
  if (parts === null) return { type: 'invalid', cause: 'separators' };

  const plainText = `${parts.integerDigits}.${parts.fractionDigits}`;
  const absoluteValue = Number(plainText);
  if (getSignificantDigits(String(absoluteValue)) !== getSignificantDigits(plainText)) {
    return { type: 'invalid', cause: 'tooManyDigits' };
  }

  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(unsignedText)?.[1];
  if (ambiguousSeparator !== undefined && ambiguousSeparator !== decimalSeparator) {
    const integerValue = sign * Number(parts.integerDigits + parts.fractionDigits);
    return { type: 'ambiguous', decimalValue: sign * absoluteValue, integerValue };
  }
  return { type: 'valid', value: absoluteValue === 0 ? 0 : sign * absoluteValue };
}

/** Like `parseNumber`, for a quantity that must be above zero, such as a weight. */
export function parsePositiveNumber(text: string, decimalSeparator: string): ParsedNumber {
  const parsedNumber = parseNumber(text, decimalSeparator);
  if (parsedNumber.type === 'invalid') return parsedNumber;
  const value = parsedNumber.type === 'valid' ? parsedNumber.value : parsedNumber.decimalValue;
  return value !== null && value <= 0 ? { type: 'invalid', cause: 'notPositive' } : parsedNumber;
}

import { parsePositiveNumber, type ParsedNumber } from './parseNumber';

const FRACTION_CHARACTERS: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4' };
const FRACTION_PATTERN = /^(?:(\d{1,3})\s+)?([13])\s*[/⁄]\s*([24])$/;

/**
 * Parses a positive number, or halves and quarters such as `1/2`, `½` and `1 1/2`. Other fractions are
 * refused: a third has no exact decimal form, and `160/4` names the strengths of a combined medicine.
 */
export function parseDose(text: string, decimalSeparator: string): ParsedNumber {
  const expandedText = text.replace(/[¼½¾]/g, (character) => ` ${FRACTION_CHARACTERS[character]}`).trim();
  if (!/[/⁄]/.test(expandedText)) return parsePositiveNumber(text, decimalSeparator);
  if (/^[-−]/.test(expandedText)) return { type: 'invalid', cause: 'notPositive' };

  const match = FRACTION_PATTERN.exec(expandedText);
  if (match === null) return { type: 'invalid', cause: 'fraction' };
  const [, integerText = '0', numeratorText, denominatorText] = match;
  return { type: 'valid', value: Number(integerText) + Number(numeratorText) / Number(denominatorText) };
}

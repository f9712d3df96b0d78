import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/min';
import { string, type StringSchema } from 'yup';

export type PhoneError =
  | 'notANumber'
  | 'tooShort'
  | 'tooLong'
  | 'invalidLength'
  | 'missingCountryCode'
  | 'unknownCountryCode'
  | 'hasExtension';

/** `phone` is E.164. It is null for blank text and for an error. */
export interface PhoneParseResult {
  phone: string | null;
  error: PhoneError | null;
}

const LENGTH_ERRORS = {
  NOT_A_NUMBER: 'notANumber',
  TOO_SHORT: 'tooShort',
  TOO_LONG: 'tooLong',
  INVALID_LENGTH: 'invalidLength',
} as const;

function toCountryCode(regionCode: string | null): CountryCode | undefined {
  return regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
}

/** Removes the direction marks that a paste from the address book adds, and rewrites `(+33)` as `+(33)`. */
function cleanPhoneText(text: string): string {
  return text
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\(\+/, '+(');
}

/** Checks the length only: the allocated prefixes change faster than the bundled metadata. */
export function parsePhoneText(text: string, regionCode: string | null): PhoneParseResult {
  const defaultCountry = toCountryCode(regionCode);
  const cleanText = defaultCountry ? cleanPhoneText(text) : cleanPhoneText(text).replace(/^00/, '+');
  if (cleanText === '') return { phone: null, error: null };

  const lengthError = validatePhoneNumberLength(cleanText, { defaultCountry });
  if (lengthError === 'INVALID_COUNTRY') {
    const hasCountryCode = defaultCountry !== undefined || cleanText.startsWith('+');
    return { phone: null, error: hasCountryCode ? 'unknownCountryCode' : 'missingCountryCode' };
  }
  if (lengthError) return { phone: null, error: LENGTH_ERRORS[lengthError] };

  const phoneNumber = parsePhoneNumberFromString(cleanText, { defaultCountry, extract: false });
  if (!phoneNumber) return { phone: null, error: 'notANumber' };
  // E.164 has no extension, so accepting one would drop it silently.
  if (phoneNumber.ext) return { phone: null, error: 'hasExtension' };
  // With a digit missing, the parser keeps the trunk prefix 0 to reach a possible length.
  if (phoneNumber.nationalNumber.startsWith('0') && !phoneNumber.isValid())
    return { phone: null, error: 'invalidLength' };
  // The metadata allows some German numbers that are longer than E.164's 15 digits.
  if (!/^\+\d{1,15}$/.test(phoneNumber.number)) return { phone: null, error: 'tooLong' };
  return { phone: phoneNumber.number, error: null };
}

/** Returns the national form for a number of `regionCode`, and the international form for any other. */
export function formatPhoneNumber(phone: string, regionCode: string | null): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** The schema of a form's phone field. Blank text is valid. */
export function createPhoneTextSchema(
  regionCode: string | null,
  messages: Record<PhoneError, string>,
): StringSchema<string> {
  return string()
    .defined()
    .test('phone', (text, { createError }) => {
      const { error } = parsePhoneText(text, regionCode);
      return error === null || createError({ message: messages[error] });
    });
}

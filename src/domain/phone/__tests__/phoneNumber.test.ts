import { createPhoneTextSchema, formatPhoneNumber, parsePhoneText } from '../phoneNumber';
import { care } from '../../../i18n/locales/en/care';

describe('parsePhoneText', () => {
  it.each([
    ['01 99 00 12 34', 'FR', '+33199001234'],
    ['01.99.00.12.34', 'FR', '+33199001234'],
    ['(+33) 1 99 00 12 34', 'GB', '+33199001234'],
    ['0033 1 99 00 12 34', 'DE', '+33199001234'],
    ['0033 1 99 00 12 34', null, '+33199001234'],
    ['030 / 23125-123', 'DE', '+493023125123'],
    ['+44 (0)20 7946 0958', 'US', '+442079460958'],
    ['06 1234 5678', 'IT', '+390612345678'],
    ['(202) 555-0142', 'US', '+12025550142'],
    ['\u202a+44\u00a020\u202f7946\u20110958\u202c', 'GB', '+442079460958'],
  ])('reads %j in region %s as %s', (text, regionCode, expectedPhone) => {
    expect(parsePhoneText(text, regionCode)).toEqual({ phone: expectedPhone, error: null });
  });

  it('reads blank text as no number', () => {
    expect(parsePhoneText('  ', 'FR')).toEqual({ phone: null, error: null });
  });

  it.each([
    ['ask reception', 'FR', 'notANumber'],
    ['01 99 00', 'FR', 'tooShort'],
    ['01 99 00 12 34 56', 'FR', 'tooLong'],
    ['+49 30 2312 5123 4567', 'DE', 'tooLong'],
    ['01 99 00 12 3', 'FR', 'invalidLength'],
    ['555 0142', 'US', 'tooShort'],
    ['020 7946 09', 'GB', 'invalidLength'],
    ['01 99 00 12 34', null, 'missingCountryCode'],
    ['01 99 00 12 34', '419', 'missingCountryCode'],
    ['+999 123 456 789', 'FR', 'unknownCountryCode'],
    ['020 7946 0958 ext. 12', 'GB', 'hasExtension'],
  ])('refuses %j in region %s as %s', (text, regionCode, expectedError) => {
    expect(parsePhoneText(text, regionCode)).toEqual({ phone: null, error: expectedError });
  });
});

describe('formatPhoneNumber', () => {
  it("uses the national form in the number's own region", () => {
    expect(formatPhoneNumber('+33199001234', 'FR')).toBe('01 99 00 12 34');
  });

  it('uses the international form in another region', () => {
    expect(formatPhoneNumber('+33199001234', 'GB')).toBe('+33 1 99 00 12 34');
  });

  it('returns a number with an unknown country code unchanged', () => {
    expect(formatPhoneNumber('+999123456', 'GB')).toBe('+999123456');
  });
});

describe('createPhoneTextSchema', () => {
  it('reports the message of the cause', () => {
    const schema = createPhoneTextSchema('FR', care.phoneErrors);

    expect(() => schema.validateSync('01 99')).toThrow(care.phoneErrors.tooShort);
  });
});

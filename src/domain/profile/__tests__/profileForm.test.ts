import { buildProfile } from '../../../../test/builders';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { createLocalization } from '../../../i18n/createLocalization';
import { createEmptyProfileFields, isProfileEmpty } from '../profile';
import {
  createProfileFormSchema,
  PROFILE_GROUPS,
  toProfileFields,
  toProfileFormValues,
} from '../profileForm';

const localization = createLocalization('en', LOCALES['de-DE']);
const { locale, text } = localization;
const EMPTY_VALUES = toProfileFormValues(createEmptyProfileFields(), localization);
const schema = createProfileFormSchema(locale, '2027-01-10', {
  ...text.profile.errors,
  phoneErrors: text.care.phoneErrors,
  formatNumberError: ({ type }) => type,
});

it('puts each field in one group', () => {
  expect(Object.values(PROFILE_GROUPS).flat().sort()).toEqual(Object.keys(createEmptyProfileFields()).sort());
});

it('saves a blank form as an empty profile', () => {
  const values = schema.validateSync({
    ...EMPTY_VALUES,
    fullName: ' ',
    emergencyContacts: [{ name: '', phone: ' ' }],
  });

  expect(isProfileEmpty(toProfileFields(values, locale))).toBe(true);
});

it.each([
  ['a future date of birth', { birthDate: '2027-01-11' }, text.profile.errors.futureDate],
  [
    'a diagnosis before birth',
    { birthDate: '1985-03-12', diagnosisDate: '1985-03-11' },
    text.profile.errors.diagnosisBeforeBirth,
  ],
  ['a negative weight', { weightKg: '-60' }, 'invalid'],
  ['an ambiguous weight', { weightKg: '5.205' }, 'ambiguous'],
  [
    'a contact without a phone',
    { emergencyContacts: [{ name: 'Sam', phone: ' ' }] },
    text.profile.errors.phoneRequired,
  ],
  [
    'a phone that is not a number',
    { emergencyContacts: [{ name: 'Sam', phone: 'at home' }] },
    text.care.phoneErrors.notANumber,
  ],
])('refuses %s', (_, changes, expectedMessage) => {
  expect(() => schema.validateSync({ ...EMPTY_VALUES, ...changes })).toThrow(expectedMessage);
});

it("stores a phone as E.164, using the device's region", () => {
  const values = { ...EMPTY_VALUES, emergencyContacts: [{ name: ' Sam ', phone: '030 23125123' }] };

  expect(toProfileFields(values, locale).emergencyContacts).toEqual([
    { name: 'Sam', phone: '+493023125123' },
  ]);
});

it('keeps a profile that is saved unchanged', () => {
  const profile = buildProfile({
    fullName: 'Alex',
    weightKg: 64.125,
    allergies: ['Wasp venom'],
    emergencyContacts: [{ name: 'Sam', phone: '+442079460123' }],
  });

  expect(toProfileFields(toProfileFormValues(profile, localization), locale)).toEqual(profile);
});

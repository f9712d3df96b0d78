import { buildDoctor } from '../../../../test/builders';
import { care } from '../../../i18n/locales/en/care';
import { createDoctorFormSchema, toDoctorFields, toDoctorFormValues } from '../doctorForm';

const schema = createDoctorFormSchema('FR', { ...care.doctors, phoneErrors: care.phoneErrors });
const nameOnlyValues = toDoctorFormValues(buildDoctor(), 'FR');

it('accepts a doctor with only a name', () => {
  expect(schema.isValidSync(nameOnlyValues)).toBe(true);
});

it('refuses a blank name', () => {
  expect(() => schema.validateSync({ ...nameOnlyValues, name: '  ' })).toThrow(care.doctors.nameRequired);
});

it.each(['martin', 'martin@example', 'a b@example.org', 'a@b@example.org'])(
  'refuses the address %j',
  (email) => {
    expect(() => schema.validateSync({ ...nameOnlyValues, email })).toThrow(care.doctors.emailInvalid);
  },
);

it('accepts an accented address with surrounding spaces', () => {
  expect(schema.isValidSync({ ...nameOnlyValues, email: ' praxis@müller.example ' })).toBe(true);
});

it('stores a blank phone and e-mail as null', () => {
  expect(toDoctorFields(nameOnlyValues, 'FR')).toMatchObject({ phone: null, email: null });
});

it.each(['FR', 'US', null])('keeps the phone number through an unchanged edit in region %s', (regionCode) => {
  const values = toDoctorFormValues(buildDoctor({ phone: '+33199001234' }), regionCode);

  expect(toDoctorFields(values, regionCode).phone).toBe('+33199001234');
});

import { buildTreatment } from '../../../../test/builders';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { createLocalization } from '../../../i18n/createLocalization';
import { formatNumberError } from '../../../i18n/formatNumberError';
import { findLastDoseDate } from '../doseDates';
import type { Treatment } from '../treatment';
import {
  createRestartedTreatment,
  createTreatmentFormSchema,
  toTreatment,
  toTreatmentFormValues,
  type TreatmentFormValues,
} from '../treatmentForm';

const localization = createLocalization('en', LOCALES['de-DE']);
const schema = createTreatmentFormSchema({
  decimalSeparator: ',',
  formatNumberError: (error) => formatNumberError(localization, error),
  messages: localization.text.medicines.errors,
});

function submitForm(changes: Partial<TreatmentFormValues>, treatment = buildTreatment()): Treatment {
  const values = schema.validateSync({
    ...toTreatmentFormValues(treatment, localization.formatNumber),
    ...changes,
  });
  return toTreatment(treatment.id, values, ',');
}

it.each<Partial<Treatment>>([
  { dose: 7.5 },
  { dose: 1.125, reminderTimes: ['08:00', '20:00'], frequency: 'before meals' },
  { dose: 20000, doseUnit: 'IU', schedule: { type: 'weekly', weekdays: ['saturday'] } },
  { schedule: { type: 'interval', intervalDays: 28, anchorDate: '2027-01-04' } },
  { schedule: { type: 'interval', intervalDays: 2, anchorDate: '2027-01-01' } },
  { dose: null, schedule: { type: 'asNeeded' }, isRescue: true, expiresOn: '2027-06-30' },
  { endDate: '2027-01-01', stopReason: 'Side effects' },
])('saves an unchanged form unchanged: %j', (fields) => {
  const treatment = buildTreatment(fields);

  expect(submitForm({}, treatment)).toEqual(treatment);
});

it.each(['0.5', '0,5', '.5', '1/2'])('stores the dose "%s" as 0.5', (doseText) => {
  expect(submitForm({ doseText }).dose).toBe(0.5);
});

it('gives a 5-day course its last dose on the fifth day', () => {
  const treatment = submitForm({ startDate: '2027-01-18', endMode: 'duration', durationText: '5' });

  expect(findLastDoseDate(treatment)).toBe('2027-01-22');
});

it('drops the times of a treatment that becomes as-needed', () => {
  expect(submitForm({ scheduleType: 'asNeeded', reminderTimes: ['08:00'] }).reminderTimes).toEqual([]);
});

it('ignores an invalid value in a hidden field', () => {
  expect(() => submitForm({ intervalText: 'x', durationText: '0', endDate: '2020-01-01' })).not.toThrow();
});

it.each<[Partial<TreatmentFormValues>, string]>([
  [{ name: ' ' }, 'Enter the name of the medicine.'],
  [{ doseText: '-1' }, 'Enter a number above zero.'],
  [{ doseText: '1,2,3' }, 'Check the commas, points and spaces in this number.'],
  [{ doseText: '20.000' }, 'Do you mean 20000 or 20?'],
  [{ scheduleType: 'weekly' }, 'Choose at least one day.'],
  [{ scheduleType: 'interval', intervalText: '1.5' }, 'Enter a whole number from 1 to 3650.'],
  [{ scheduleType: 'interval', intervalText: '600', intervalUnit: 'weeks' }, 'from 1 to 521.'],
  [{ endMode: 'duration', durationText: '0' }, 'Enter a whole number from 1 to 3650.'],
  [{ endMode: 'date' }, 'Choose the day on which it stops.'],
  [{ endMode: 'date', endDate: '2026-12-31' }, 'The end can’t be before the start date.'],
])('refuses %j', (changes, expectedMessage) => {
  expect(() => submitForm(changes)).toThrow(expectedMessage);
});

it('begins the cycle of a restarted interval on the day of the restart', () => {
  const stoppedTreatment = buildTreatment({
    schedule: { type: 'interval', intervalDays: 28, anchorDate: '2027-01-01' },
    endDate: '2027-01-05',
  });

  expect(createRestartedTreatment('id', stoppedTreatment, '2027-01-10')).toMatchObject({
    startDate: '2027-01-10',
    endDate: null,
    schedule: { anchorDate: '2027-01-10' },
  });
});

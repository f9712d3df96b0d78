import {
  buildDoctor,
  buildDoseRecord,
  buildObservation,
  buildProfile,
  buildTreatment,
} from '../../../../test/builders';
import { parseRecord } from '../parseRecord';

it.each([
  ['MCAS', 'mcas'],
  ['systemic mastocytosis', 'systemicMastocytosis'],
  ['CUTANEOUS_MASTOCYTOSIS', 'cutaneousMastocytosis'],
  ['systemic-mastocytosis', 'systemicMastocytosis'],
])('reads the diagnosis %s as %s', (diagnosis, expectedDiagnosis) => {
  expect(parseRecord('profile', { ...buildProfile(), diagnosis }).diagnosis).toBe(expectedDiagnosis);
});

it('reads a Greek mu as the micro sign', () => {
  expect(parseRecord('treatments', { ...buildTreatment(), doseUnit: '\u03BCg' }).doseUnit).toBe('\u00B5g');
});

it('gives a null optional field its default', () => {
  const treatment = buildTreatment();

  expect(parseRecord('treatments', { ...treatment, schedule: null, isRescue: null, notes: null })).toEqual(
    treatment,
  );
});

it('reads an empty optional date as none, and keeps an empty optional text', () => {
  expect(parseRecord('treatments', buildTreatment({ endDate: '', stopReason: '' }))).toMatchObject({
    endDate: null,
    stopReason: '',
  });
});

it('drops unknown keys', () => {
  const doctor = buildDoctor();

  expect(parseRecord('doctors', { ...doctor, fax: '1' })).toEqual(doctor);
});

it.each(['2027-01-10T08:00:00', '2027-01-10 08:00'])('reads scheduledFor %s', (scheduledFor) => {
  const doseRecord = buildDoseRecord({ scheduledFor });

  expect(parseRecord('doseRecords', doseRecord).scheduledFor).toBe('2027-01-10T08:00');
});

it('names the record, the field and the value in its error', () => {
  expect(() => parseRecord('observations', buildObservation({ severity: 11 }), 3)).toThrow(
    'observations[2]: severity must be an integer from 0 to 10, received 11',
  );
});

import { buildTreatment } from '../../../../test/builders';
import type { Treatment } from '../../treatments/treatment';
import { listMedicineChoices } from '../medicineChoices';

const TODAY = '2027-01-10';

function buildAsNeededTreatment(overrides: Partial<Treatment>): Treatment {
  return buildTreatment({ schedule: { type: 'asNeeded' }, ...overrides });
}

it.each([
  ['2027-01-07', 10],
  ['2027-01-08', 20],
])('offers on %s only the dose of that day, %i mg', (date, expectedDose) => {
  const treatments = [
    buildAsNeededTreatment({ dose: 10, endDate: '2027-01-08' }),
    buildAsNeededTreatment({ dose: 20, startDate: '2027-01-08' }),
  ];

  expect(listMedicineChoices(treatments, date, TODAY)).toMatchObject([{ dose: expectedDose }]);
});

it('offers a medicine on the day on which it is stopped', () => {
  const treatments = [buildAsNeededTreatment({ endDate: TODAY })];

  expect(listMedicineChoices(treatments, TODAY, TODAY)).toEqual(treatments);
});

it('offers a current medicine that was entered after the observation', () => {
  const treatments = [buildAsNeededTreatment({ startDate: TODAY })];

  expect(listMedicineChoices(treatments, '2027-01-09', TODAY)).toEqual(treatments);
});

it('omits a medicine that has not started', () => {
  expect(listMedicineChoices([buildAsNeededTreatment({ startDate: '2027-01-11' })], TODAY, TODAY)).toEqual(
    [],
  );
});

it('omits a scheduled medicine', () => {
  expect(listMedicineChoices([buildTreatment()], TODAY, TODAY)).toEqual([]);
});

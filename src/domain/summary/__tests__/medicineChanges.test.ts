import { buildTreatment } from '../../../../test/builders';
import { listMedicineChanges } from '../medicineChanges';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-31' };

describe('listMedicineChanges', () => {
  it('lists a start and a stop on the end days of the range', () => {
    const treatment = buildTreatment({ startDate: '2027-01-01', endDate: '2027-01-31' });

    expect(listMedicineChanges(RANGE, [treatment])).toEqual([
      { type: 'started', date: '2027-01-01', treatment },
      { type: 'stopped', date: '2027-01-31', treatment },
    ]);
  });

  it('lists nothing for a treatment that runs through the range', () => {
    const treatment = buildTreatment({ startDate: '2026-12-31', endDate: '2027-02-01' });

    expect(listMedicineChanges(RANGE, [treatment])).toEqual([]);
  });

  it('joins a stop and a start of one medicine on one day into a dose change', () => {
    const previousTreatment = buildTreatment({ startDate: '2026-06-01', endDate: '2027-01-10' });
    const treatment = buildTreatment({ startDate: '2027-01-10', dose: 20 });

    expect(listMedicineChanges(RANGE, [previousTreatment, treatment])).toEqual([
      { type: 'doseChanged', date: '2027-01-10', treatment, previousTreatment },
    ]);
  });

  it('keeps a switch to another medicine as a start and a stop', () => {
    const changes = listMedicineChanges(RANGE, [
      buildTreatment({ startDate: '2026-06-01', endDate: '2027-01-10' }),
      buildTreatment({ name: 'Rupatadine', startDate: '2027-01-10' }),
    ]);

    expect(changes.map(({ type }) => type).sort()).toEqual(['started', 'stopped']);
  });

  it('lists a second daily dose as a schedule change', () => {
    const changes = listMedicineChanges(RANGE, [
      buildTreatment({ startDate: '2026-06-01', endDate: '2027-01-10', reminderTimes: ['08:00'] }),
      buildTreatment({ startDate: '2027-01-10', reminderTimes: ['08:00', '20:00'] }),
    ]);

    expect(changes).toMatchObject([{ type: 'scheduleChanged' }]);
  });

  it('lists nothing for a pen replaced by one of the same strength', () => {
    const changes = listMedicineChanges(RANGE, [
      buildTreatment({ startDate: '2026-06-01', endDate: '2027-01-10', expiresOn: '2027-01-31' }),
      buildTreatment({ startDate: '2027-01-10', expiresOn: '2028-06-30' }),
    ]);

    expect(changes).toEqual([]);
  });

  it('lists two dose changes on one day as one', () => {
    const changes = listMedicineChanges(RANGE, [
      buildTreatment({ startDate: '2026-06-01', endDate: '2027-01-10' }),
      buildTreatment({ startDate: '2027-01-10', endDate: '2027-01-10', dose: 200 }),
      buildTreatment({ startDate: '2027-01-10', dose: 20 }),
    ]);

    expect(changes).toMatchObject([{ previousTreatment: { dose: 10 }, treatment: { dose: 20 } }]);
  });
});

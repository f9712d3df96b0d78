import { buildDoseRecord, buildTreatment } from '../../../../test/builders';
import type { Treatment } from '../../treatments/treatment';
import { getDayDoses, listScheduledDoses, type DoseSources } from '../dayDoses';
import type { DoseRecord } from '../doseRecord';
import { findNextDose, getTakenAt, listLastNightDoses } from '../doseTiming';

const TODAY = '2027-01-10';

function buildRecordAt(treatment: Treatment, time: string): DoseRecord {
  return buildDoseRecord({ treatmentId: treatment.id, scheduledFor: `${TODAY}T${time}` });
}

function listOpenTimes(sources: DoseSources): (string | null)[] {
  return listScheduledDoses(sources, TODAY)
    .filter(({ record }) => record === null)
    .map(({ time }) => time);
}

describe('listScheduledDoses', () => {
  it('lists a treatment without a reminder time on its due day', () => {
    const treatment = buildTreatment({
      schedule: { type: 'interval', intervalDays: 28, anchorDate: '2026-12-13' },
    });

    expect(listOpenTimes({ treatments: [treatment], doseRecords: [] })).toEqual([null]);
  });

  it('lists nothing on endDate', () => {
    const treatment = buildTreatment({ endDate: TODAY, reminderTimes: ['08:00'] });

    expect(listOpenTimes({ treatments: [treatment], doseRecords: [] })).toEqual([]);
  });

  it('counts a record for the dose whose time was edited since', () => {
    const treatment = buildTreatment({ reminderTimes: ['09:00', '20:00'] });

    expect(
      listOpenTimes({ treatments: [treatment], doseRecords: [buildRecordAt(treatment, '08:00')] }),
    ).toEqual(['20:00']);
  });

  it('counts a record for the successor after a dose change', () => {
    const predecessor = buildTreatment({ reminderTimes: ['08:00', '20:00'], endDate: TODAY });
    const successor = buildTreatment({ reminderTimes: ['08:00', '20:00'], startDate: TODAY, dose: 20 });
    const doseRecords = [buildRecordAt(predecessor, '08:00')];

    expect(listOpenTimes({ treatments: [predecessor, successor], doseRecords })).toEqual(['20:00']);
  });

  it('does not count a record for another treatment of the same name', () => {
    const morning = buildTreatment({ reminderTimes: ['08:00'] });
    const evening = buildTreatment({ reminderTimes: ['20:00'], startDate: TODAY });

    expect(
      listOpenTimes({ treatments: [morning, evening], doseRecords: [buildRecordAt(morning, '08:00')] }),
    ).toEqual(['20:00']);
  });
});

describe('getDayDoses', () => {
  it('keeps a dose that was taken before the treatment stopped that day', () => {
    const treatment = buildTreatment({ reminderTimes: ['08:00'], endDate: TODAY });
    const record = buildRecordAt(treatment, '08:00');

    expect(getDayDoses({ treatments: [treatment], doseRecords: [record] }, TODAY).extraDoses).toEqual([
      { treatment, record },
    ]);
  });
});

describe('listLastNightDoses', () => {
  const treatment = buildTreatment({ reminderTimes: ['08:00', '23:50'] });

  it('offers the 23:50 dose at 00:10', () => {
    const doses = listLastNightDoses(
      { treatments: [treatment], doseRecords: [] },
      new Date(2027, 0, 11, 0, 10),
    );

    expect(doses).toMatchObject([{ date: TODAY, time: '23:50' }]);
  });

  it('omits a dose taken before midnight', () => {
    const sources = { treatments: [treatment], doseRecords: [buildRecordAt(treatment, '23:50')] };

    expect(listLastNightDoses(sources, new Date(2027, 0, 11, 0, 10))).toEqual([]);
  });

  it('offers nothing at noon', () => {
    expect(
      listLastNightDoses({ treatments: [treatment], doseRecords: [] }, new Date(2027, 0, 11, 12)),
    ).toEqual([]);
  });
});

describe('getTakenAt', () => {
  it('invents no time when an earlier day is corrected', () => {
    expect(getTakenAt({ date: '2027-01-08', time: '08:00' }, new Date(2027, 0, 10, 14))).toBeNull();
  });
});

describe('findNextDose', () => {
  const treatment = buildTreatment({ reminderTimes: ['08:00', '20:00'] });

  it.each([
    ['a dose that is an hour late', 9, { date: TODAY, time: '08:00' }],
    ['the evening dose in the afternoon', 14, { date: TODAY, time: '20:00' }],
    ['the first dose of the next day at night', 23, { date: '2027-01-11', time: '08:00' }],
  ])('returns %s', (_description, hour, expectedDose) => {
    const dose = findNextDose({ treatments: [treatment], doseRecords: [] }, new Date(2027, 0, 10, hour));

    expect(dose).toMatchObject(expectedDose);
  });

  it('passes over a recorded dose', () => {
    const sources = { treatments: [treatment], doseRecords: [buildRecordAt(treatment, '08:00')] };

    expect(findNextDose(sources, new Date(2027, 0, 10, 8, 5))).toMatchObject({ time: '20:00' });
  });
});

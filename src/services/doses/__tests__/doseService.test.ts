import { buildObservation, buildTreatment } from '../../../../test/builders';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { doseRecordTable } from '../../../data/repositories/doseRecordRepository';
import type { DoseRecord } from '../../../domain/doses/doseRecord';
import { changeDose, saveTreatment, stopTreatment } from '../../treatments/treatmentService';
import { recordScheduledDose, type DoseOutcome } from '../doseService';
import { saveObservationDoses, type ObservationDosesInput } from '../observationDoses';

const treatment = buildTreatment({ reminderTimes: ['08:00', '23:50'] });
const observation = buildObservation();
const morningDose: DoseOutcome = {
  treatmentId: treatment.id,
  date: '2027-01-10',
  time: '08:00',
  status: 'taken',
};
let services: TestServices;

function listRecords(): Promise<DoseRecord[]> {
  return services.database.runRead((sql) => doseRecordTable.selectRecords(sql));
}

beforeEach(async () => {
  services = await openTestServices();
  await seedRecords(services, { treatments: [treatment], observations: [observation] });
});

describe('recordScheduledDose', () => {
  it('records two simultaneous calls once', async () => {
    await Promise.all([
      recordScheduledDose(services, morningDose),
      recordScheduledDose(services, morningDose),
    ]);

    expect(await listRecords()).toMatchObject([{ status: 'taken', amount: 10, doseUnit: 'mg' }]);
  });

  it('counts the 23:50 dose ticked at 00:10 for the earlier day', async () => {
    services.clock.currentTime = new Date(2027, 0, 11, 0, 10);

    await recordScheduledDose(services, { ...morningDose, time: '23:50' });

    expect(await listRecords()).toMatchObject([
      { scheduledFor: '2027-01-10T23:50', takenAt: '2027-01-11T00:10:00+01:00' },
    ]);
  });

  it('turns a skipped dose into a taken one', async () => {
    await recordScheduledDose(services, { ...morningDose, status: 'skipped' });

    await recordScheduledDose(services, morningDose);

    expect(await listRecords()).toMatchObject([{ status: 'taken' }]);
  });

  it('adds nothing for the predecessor once the dose is recorded for the successor', async () => {
    const successor = await changeDose(services, { id: treatment.id, dose: 20, doseUnit: 'mg' });
    await recordScheduledDose(services, { ...morningDose, treatmentId: successor.id });

    await recordScheduledDose(services, morningDose);

    expect(await listRecords()).toHaveLength(1);
  });

  it('adds nothing for a time that was edited and then recorded', async () => {
    await saveTreatment(services, { ...treatment, reminderTimes: ['09:00', '23:50'] });
    await recordScheduledDose(services, { ...morningDose, time: '09:00' });

    await recordScheduledDose(services, morningDose);

    expect(await listRecords()).toHaveLength(1);
  });

  it('records once a dose announced before the treatment stopped', async () => {
    await stopTreatment(services, { id: treatment.id, reason: '' });

    await recordScheduledDose(services, morningDose);
    await recordScheduledDose(services, morningDose);

    expect(await listRecords()).toHaveLength(1);
  });

  it('resolves to null for a deleted treatment', async () => {
    expect(await recordScheduledDose(services, { ...morningDose, treatmentId: 'deleted' })).toBeNull();
  });
});

describe('saveObservationDoses', () => {
  const { id: observationId, occurredAt } = observation;
  const laterTime = '2027-01-10T11:00:00+01:00';

  function saveDoses(changes: Partial<ObservationDosesInput> = {}): Promise<void> {
    const input = { observationId, occurredAt, previousOccurredAt: occurredAt, treatmentIds: [treatment.id] };
    return services.database.runTransaction((sql) => saveObservationDoses(sql, { ...input, ...changes }));
  }

  it('keeps one dose across repeated saves', async () => {
    await saveDoses();
    await saveDoses();

    expect(await listRecords()).toMatchObject([{ observationId, takenAt: occurredAt, amount: 10 }]);
  });

  it('removes the dose of a deselected medicine', async () => {
    await saveDoses();

    await saveDoses({ treatmentIds: [] });

    expect(await listRecords()).toEqual([]);
  });

  it('moves the dose with the observation', async () => {
    await saveDoses();

    await saveDoses({ occurredAt: laterTime });

    expect(await listRecords()).toMatchObject([{ takenAt: laterTime }]);
  });

  it('keeps the time of a dose that has its own', async () => {
    await saveDoses({ occurredAt: laterTime });

    await saveDoses();

    expect(await listRecords()).toMatchObject([{ takenAt: laterTime }]);
  });

  it('ignores a deleted treatment', async () => {
    await saveDoses({ treatmentIds: ['deleted'] });

    expect(await listRecords()).toEqual([]);
  });
});

import { buildDoseRecord, buildTreatment } from '../../../../test/builders';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { setTimeZone } from '../../../../test/timeZone';
import { listScheduledDoses } from '../../../domain/doses/dayDoses';
import { listHistoryEntries } from '../../../domain/treatments/history';
import { getUpcomingDoseRange, loadDoseSources, recordScheduledDose } from '../../doses/doseService';
import {
  changeDose,
  deleteTreatment,
  loadAllTreatments,
  loadTreatmentDetail,
  saveTreatment,
  stopTreatment,
} from '../treatmentService';

const TODAY = '2027-01-10';
let services: TestServices;

beforeEach(async () => {
  services = await openTestServices();
});

it('stops on the local day in Asia/Kolkata at 00:30', async () => {
  setTimeZone('Asia/Kolkata');
  services.clock.currentTime = new Date(2027, 0, 6, 0, 30);
  const treatment = buildTreatment();
  await saveTreatment(services, treatment);

  await stopTreatment(services, { id: treatment.id, reason: ' side effects ' });

  expect(listHistoryEntries(await loadAllTreatments(services), 'stopped', '2027-01-06')).toMatchObject([
    { treatment: { endDate: '2027-01-06', stopReason: 'side effects' } },
  ]);
});

it('refuses to stop a treatment that has not started', async () => {
  const treatment = buildTreatment({ startDate: '2027-01-18' });
  await saveTreatment(services, treatment);

  await expect(stopTreatment(services, { id: treatment.id, reason: '' })).rejects.toThrow('must be current');
});

it('gives the successor of a dose change the same cycle and end', async () => {
  const schedule = { type: 'interval', intervalDays: 28, anchorDate: '2027-01-04' } as const;
  const treatment = buildTreatment({ schedule, endDate: '2027-12-01' });
  await saveTreatment(services, treatment);

  await changeDose(services, { id: treatment.id, dose: 20, doseUnit: 'mg' });

  expect(await loadAllTreatments(services)).toMatchObject([
    { dose: 10, endDate: TODAY },
    { dose: 20, startDate: TODAY, endDate: '2027-12-01', schedule },
  ]);
});

it.each(['2027-01-01', TODAY])(
  'keeps a recorded dose closed through two changes, with startDate %s',
  async (startDate) => {
    const treatment = buildTreatment({ startDate, reminderTimes: ['08:00', '20:00'] });
    await saveTreatment(services, treatment);
    await recordScheduledDose(services, {
      treatmentId: treatment.id,
      date: TODAY,
      time: '08:00',
      status: 'taken',
    });

    const successor = await changeDose(services, { id: treatment.id, dose: 40, doseUnit: 'mg' });
    await changeDose(services, { id: successor.id, dose: 20, doseUnit: 'mg' });

    expect(
      listScheduledDoses(await loadDoseSources(services, getUpcomingDoseRange(TODAY)), TODAY),
    ).toMatchObject([
      { time: '08:00', record: { amount: 10 } },
      { time: '20:00', record: null, treatment: { dose: 20 } },
    ]);
  },
);

it('loads the latest doses and the count of all', async () => {
  const treatment = buildTreatment();
  const doseRecords = ['08', '10', '09'].map((day) =>
    buildDoseRecord({ treatmentId: treatment.id, scheduledFor: `2027-01-${day}T08:00` }),
  );
  await seedRecords(services, { treatments: [treatment], doseRecords });

  expect(await loadTreatmentDetail(services, treatment.id, 1)).toMatchObject({
    latestDoseRecords: [{ scheduledFor: '2027-01-10T08:00' }],
    doseRecordCount: 3,
  });
});

it('deletes the dose records with their treatment', async () => {
  const treatment = buildTreatment();
  await seedRecords(services, {
    treatments: [treatment],
    doseRecords: [buildDoseRecord({ treatmentId: treatment.id })],
  });

  await deleteTreatment(services, treatment.id);

  expect(await loadDoseSources(services, getUpcomingDoseRange(TODAY))).toEqual({
    treatments: [],
    doseRecords: [],
  });
});

describe('correcting a name', () => {
  it('keeps a dose recorded before a dose change of the same day', async () => {
    const treatment = buildTreatment({ name: 'Cetirizin', reminderTimes: ['08:00'] });
    await saveTreatment(services, treatment);
    await recordScheduledDose(services, {
      treatmentId: treatment.id,
      date: TODAY,
      time: '08:00',
      status: 'taken',
    });
    const successor = await changeDose(services, { id: treatment.id, dose: 20, doseUnit: 'mg' });

    await saveTreatment(services, { ...successor, name: 'Cetirizine' });

    const sources = await loadDoseSources(services, getUpcomingDoseRange(TODAY));
    expect(listScheduledDoses(sources, TODAY)).toMatchObject([{ record: { status: 'taken' } }]);
  });

  it('leaves the name of a pen that was replaced', async () => {
    const newPen = buildTreatment({ name: 'EpiPen', startDate: TODAY });
    await seedRecords(services, { treatments: [buildTreatment({ name: 'EpiPen', endDate: TODAY }), newPen] });

    await saveTreatment(services, { ...newPen, name: 'Jext' });

    expect(await loadAllTreatments(services)).toMatchObject([{ name: 'EpiPen' }, { name: 'Jext' }]);
  });
});

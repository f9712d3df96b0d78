import { buildAppointment, buildObservation } from '../../../../test/builders';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords, type SeedRecords } from '../../../../test/seedRecords';
import { loadDayItems, loadDayMarks } from '../calendarService';

async function loadJanuaryMarks(records: SeedRecords) {
  const services = await openTestServices();
  await seedRecords(services, records);
  return loadDayMarks(services, { startDate: '2027-01-01', endDate: '2027-01-31' });
}

it('marks a day with its highest severity', async () => {
  const observations = [2, 7, null].map((severity) => buildObservation({ severity }));

  expect((await loadJanuaryMarks({ observations }))['2027-01-10']).toEqual({
    observationCount: 3,
    highestSeverity: 7,
    hasAttachments: false,
    appointmentCount: 0,
  });
});

it('treats severity 0 as an entered value', async () => {
  const marks = await loadJanuaryMarks({ observations: [buildObservation({ severity: 0 })] });

  expect(marks['2027-01-10']?.highestSeverity).toBe(0);
});

it('marks attachments when any observation of the day has one', async () => {
  const observations = [buildObservation(), buildObservation({ attachmentIds: ['photo'] })];

  expect((await loadJanuaryMarks({ observations }))['2027-01-10']?.hasAttachments).toBe(true);
});

it('marks an observation on the day at which it was lived', async () => {
  const observations = [buildObservation({ occurredAt: '2027-01-31T23:30:00-05:00' })];

  expect(Object.keys(await loadJanuaryMarks({ observations }))).toEqual(['2027-01-31']);
});

it("marks an appointment on its day in the device's zone", async () => {
  const appointments = [buildAppointment({ startsAt: '2026-12-31T20:00:00-05:00' })];

  expect(Object.keys(await loadJanuaryMarks({ appointments }))).toEqual(['2027-01-01']);
});

it('combines the observations and appointments of one day', async () => {
  const marks = await loadJanuaryMarks({
    observations: [buildObservation()],
    appointments: [buildAppointment({ startsAt: '2027-01-10T16:00:00+01:00' })],
  });

  expect(marks['2027-01-10']).toMatchObject({ observationCount: 1, appointmentCount: 1 });
});

it('leaves no mark for a cancelled appointment', async () => {
  expect(await loadJanuaryMarks({ appointments: [buildAppointment({ status: 'cancelled' })] })).toEqual({});
});

it('returns nothing outside the range', async () => {
  const timestamp = '2027-02-01T00:00:00+01:00';

  const marks = await loadJanuaryMarks({
    observations: [buildObservation({ occurredAt: timestamp })],
    appointments: [buildAppointment({ startsAt: timestamp })],
  });

  expect(marks).toEqual({});
});

it("lists a day's observations newest first", async () => {
  const services = await openTestServices();
  const morningObservation = buildObservation({ occurredAt: '2027-01-10T08:00:00+01:00' });
  const noonObservation = buildObservation({ occurredAt: '2027-01-10T12:00:00+01:00' });
  await seedRecords(services, { observations: [morningObservation, noonObservation] });

  expect((await loadDayItems(services, '2027-01-10')).observations).toEqual([
    noonObservation,
    morningObservation,
  ]);
});

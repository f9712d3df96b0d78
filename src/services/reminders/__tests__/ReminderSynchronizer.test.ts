import { buildAppointment, buildDoctor, buildTreatment } from '../../../../test/builders';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { seedRecords, type SeedRecords } from '../../../../test/seedRecords';
import { setTimeZone } from '../../../../test/timeZone';
import { ReminderSynchronizer, type ReminderStatus } from '../ReminderSynchronizer';

const treatment = buildTreatment({ reminderTimes: ['21:00'] });
const course = buildTreatment({ reminderTimes: ['21:00'], endDate: '2027-01-11' });
let services: TestServices;
let synchronizer: ReminderSynchronizer;

async function seedAndSynchronize(records: SeedRecords): Promise<ReminderStatus> {
  await seedRecords(services, records);
  return synchronizer.synchronizeReminders();
}

beforeEach(async () => {
  services = await openTestServices();
  services.scheduler.permission = 'granted';
  synchronizer = new ReminderSynchronizer(services);
});

describe('text', () => {
  it('says to skip a repeating reminder whose dose is taken', async () => {
    await seedAndSynchronize({ treatments: [treatment] });

    expect(services.scheduler.requests).toMatchObject([
      {
        title: 'Time for Cetirizine 10mg',
        body: 'Skip this if you have already taken it.',
        hasTakenAction: true,
      },
    ]);
  });

  it('prints half a milligram as 0,5mg in de-DE', async () => {
    services.localeSource.locale = LOCALES['de-DE'];

    await seedAndSynchronize({ treatments: [{ ...treatment, dose: 0.5 }] });

    expect(services.scheduler.requests).toMatchObject([{ title: 'Zeit für Cetirizine 0,5mg' }]);
  });

  it('names the doctor, time and place of an appointment', async () => {
    const doctor = buildDoctor();
    const appointment = buildAppointment({ doctorId: doctor.id, place: 'Floor 3', reminderMinutes: 60 });

    await seedAndSynchronize({ doctors: [doctor], appointments: [appointment] });

    expect(services.scheduler.requests).toMatchObject([
      { title: 'Appointment with Dr Example', body: 'Thursday 14 January, 10:30 · Floor 3' },
    ]);
  });

  it('gives a shared notification no Taken action', async () => {
    services.scheduler.maxPendingCount = 1;

    await seedAndSynchronize({ treatments: [treatment, { ...treatment, id: 'other', name: 'Famotidine' }] });

    expect(services.scheduler.requests).toMatchObject([
      { title: 'Time for Cetirizine 10mg, Famotidine 10mg', hasTakenAction: false },
    ]);
  });

  it('leaves no typed text in the system once details are hidden', async () => {
    const doctor = buildDoctor({ name: 'Secret' });
    await seedAndSynchronize({
      doctors: [doctor],
      treatments: [{ ...treatment, name: 'Secret', frequency: 'Secret', expiresOn: '2027-06-01' }],
      appointments: [
        buildAppointment({ doctorId: doctor.id, title: 'Secret', place: 'Secret', reminderMinutes: 0 }),
      ],
    });

    await seedAndSynchronize({ settings: { shouldHideNotificationDetails: true } });

    expect(services.scheduler.requests).toHaveLength(4);
    expect(JSON.stringify(services.scheduler.requests)).not.toMatch(/Secret|10mg/);
  });

  it('dismisses the delivered notifications once, when details become hidden', async () => {
    await seedAndSynchronize({ treatments: [treatment] });

    await seedAndSynchronize({ settings: { shouldHideNotificationDetails: true } });
    await synchronizer.synchronizeReminders();

    expect(services.scheduler.dismissCount).toBe(1);
  });
});

describe('reconciliation', () => {
  it('schedules nothing again while the plan is unchanged', async () => {
    await seedAndSynchronize({ treatments: [treatment] });
    const scheduleSpy = jest.spyOn(services.scheduler, 'scheduleNotification');

    await synchronizer.synchronizeReminders();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['a launch', () => void (synchronizer = new ReminderSynchronizer(services))],
    ['an import', () => synchronizer.resetReminders()],
    ['a zone change', () => setTimeZone('America/New_York')],
    ['a change of the exact alarm permission', () => void (services.scheduler.hasExactAlarms = false)],
  ])('arms a listed alarm again after %s', async (_description, applyChange) => {
    await seedAndSynchronize({ treatments: [treatment] });
    const scheduleSpy = jest.spyOn(services.scheduler, 'scheduleNotification');

    await applyChange();
    await synchronizer.synchronizeReminders();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
    expect(services.scheduler.requests).toMatchObject([{ trigger: { type: 'daily', hour: 21, minute: 0 } }]);
  });

  it('moves a dated reminder to 21:00 in the new zone', async () => {
    await seedAndSynchronize({ treatments: [course] });

    setTimeZone('America/New_York');
    await synchronizer.synchronizeReminders();

    expect(services.scheduler.requests).toMatchObject([
      { trigger: { date: new Date('2027-01-10T21:00:00-05:00') } },
    ]);
  });

  it('replaces the dated reminders by a repeating one once a treatment has started', async () => {
    await seedAndSynchronize({ treatments: [{ ...treatment, startDate: '2027-01-11' }] });

    services.clock.currentTime = new Date(2027, 0, 11, 9);
    await synchronizer.synchronizeReminders();

    expect(services.scheduler.requests).toMatchObject([{ trigger: { type: 'daily' } }]);
  });

  it('schedules nothing for an appointment yesterday over 3 launches', async () => {
    await seedRecords(services, {
      appointments: [buildAppointment({ startsAt: '2027-01-09T10:00:00+01:00', reminderMinutes: 60 })],
    });
    const scheduleSpy = jest.spyOn(services.scheduler, 'scheduleNotification');

    for (let launchCount = 0; launchCount < 3; launchCount += 1) {
      await new ReminderSynchronizer(services).synchronizeReminders();
    }

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('keeps an inexact alarm that is due but not yet delivered', async () => {
    services.scheduler.hasExactAlarms = false;
    await seedAndSynchronize({ treatments: [course] });

    services.clock.currentTime = new Date(2027, 0, 10, 21, 20);
    await synchronizer.synchronizeReminders();

    expect(services.scheduler.requests).toHaveLength(1);
  });

  it('applies a change made during a slow run', async () => {
    await seedRecords(services, { treatments: [treatment] });
    const { scheduler } = services;
    const scheduleNotification = scheduler.scheduleNotification.bind(scheduler);
    let secondRun: Promise<ReminderStatus> | undefined;
    jest.spyOn(scheduler, 'scheduleNotification').mockImplementationOnce(async (request) => {
      secondRun = seedAndSynchronize({ treatments: [{ ...treatment, endDate: '2027-01-10' }] });
      await new Promise(setImmediate);
      await scheduleNotification(request);
    });

    await synchronizer.synchronizeReminders();
    await secondRun;

    expect(scheduler.requests).toEqual([]);
  });
});

describe('failures', () => {
  const treatments = [buildTreatment({ reminderTimes: ['08:00', '20:00'] })];

  it('reports a refused request and still schedules the others', async () => {
    jest.spyOn(services.scheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));

    expect(await seedAndSynchronize({ treatments })).toBe('failed');
    expect(services.scheduler.requests).toHaveLength(1);
  });

  it('cancels nothing when the records cannot be read', async () => {
    await seedAndSynchronize({ treatments });
    jest.spyOn(services.database, 'runRead').mockRejectedValueOnce(new Error('disk I/O error'));

    expect(await synchronizer.synchronizeReminders()).toBe('failed');
    expect(services.scheduler.requests).toHaveLength(2);
  });
});

describe('permission', () => {
  beforeEach(() => {
    services.scheduler.permission = 'undetermined';
  });

  it('does not prompt without a reminder', async () => {
    await synchronizer.requestPermission();

    expect(services.scheduler.permission).toBe('undetermined');
  });

  it('reports a refusal that Android still lists as undetermined', async () => {
    jest.spyOn(services.scheduler, 'requestPermission').mockResolvedValue('denied');
    await seedRecords(services, { treatments: [treatment] });

    await synchronizer.requestPermission();

    expect(await synchronizer.synchronizeReminders()).toBe('permissionDenied');
  });
});

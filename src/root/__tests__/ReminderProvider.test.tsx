import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildTreatment } from '../../../test/builders';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import {
  addMedicineWithReminder,
  createDeviceWithPermission,
  listDoseRecords,
  openMedicines,
  returnToForeground,
} from '../../../test/medicineSteps';
import { openTab, pressControl, renderApp } from '../../../test/renderApp';
import type { SeedRecords } from '../../../test/seedRecords';
import { setTimeZone } from '../../../test/timeZone';
import type { NotificationResponse } from '../../platform/Scheduler';

const records = { treatments: [buildTreatment({ reminderTimes: ['08:00'] })] };

async function launchWithReminder(seededRecords: SeedRecords = records): Promise<TestDevice> {
  const { device } = await renderApp({ device: createDeviceWithPermission(), records: seededRecords });
  await waitFor(() => expect(device.scheduler.requests).toHaveLength(1));
  return device;
}

async function answerReminder(
  { scheduler }: TestDevice,
  action: NotificationResponse['action'],
  deliveredAt = new Date(2027, 0, 10, 8),
): Promise<void> {
  await act(async () => {
    for (const { identifier, payload } of scheduler.requests) {
      scheduler.emitResponse({ identifier, payload, action, deliveredAt });
    }
  });
}

describe('permission', () => {
  it('is requested with the first reminder, and not at launch', async () => {
    const { scheduler } = await openMedicines(undefined, createTestDevice());
    expect(scheduler.permission).toBe('undetermined');

    await addMedicineWithReminder('20:00');

    await waitFor(() => expect(scheduler.requests).toHaveLength(1));
  });

  it('links to the settings from "Notifications off" after a refusal', async () => {
    const device = createTestDevice();
    device.scheduler.promptAnswer = 'denied';
    await openMedicines(undefined, device);

    await addMedicineWithReminder('20:00');
    await pressControl('Open settings');

    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
    expect(device.linkOpener.settingsOpenCount).toBe(1);
  });

  it('schedules everything when it is granted later', async () => {
    const device = createTestDevice();
    device.scheduler.permission = 'denied';
    await openMedicines(records, device);
    await screen.findByText('Notifications off');

    device.scheduler.permission = 'granted';
    await returnToForeground(device);

    await waitFor(() => expect(screen.queryByText('Notifications off')).toBeNull());
    expect(device.scheduler.requests).toHaveLength(1);
  });

  it('is requested for exact alarms from their notice', async () => {
    const device = createDeviceWithPermission();
    device.scheduler.hasExactAlarms = false;
    await openMedicines(records, device);

    await pressControl('Allow alarms');

    await waitFor(() => expect(screen.queryByText('Reminders may be late')).toBeNull());
  });
});

describe('synchronisation', () => {
  it('shows a scheduling failure and recovers on a retry', async () => {
    const device = createDeviceWithPermission();
    jest.spyOn(device.scheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));
    await openMedicines(records, device);

    await pressControl('Try again');

    await waitFor(() => expect(device.scheduler.requests).toHaveLength(1));
  });

  it('arms the reminder again on foreground in another zone, without a duplicate', async () => {
    const device = await launchWithReminder();
    const scheduleSpy = jest.spyOn(device.scheduler, 'scheduleNotification');

    setTimeZone('America/New_York');
    await returnToForeground(device);

    await waitFor(() => expect(scheduleSpy).toHaveBeenCalledTimes(1));
    expect(device.scheduler.requests).toMatchObject([{ trigger: { type: 'daily', hour: 8 } }]);
  });

  it('rewrites the reminder when the language changes', async () => {
    const { scheduler } = await launchWithReminder();

    await openTab('More');
    await pressControl(/^Language/);
    await pressControl('Deutsch', 'radio');

    await waitFor(() => expect(scheduler.requests).toMatchObject([{ title: 'Zeit für Cetirizine 10mg' }]));
  });

  it('rewrites the reminder when details are hidden', async () => {
    const { scheduler } = await launchWithReminder();

    await openTab('More');
    await pressControl(/^Privacy/);
    await pressControl(/^Hide/, 'switch');

    await waitFor(() => expect(scheduler.requests).toMatchObject([{ title: 'Time for your medicine' }]));
  });
});

describe('responses', () => {
  it('opens today’s doses on a tap, and records nothing', async () => {
    const device = await launchWithReminder();

    await answerReminder(device, 'open');

    expect(await screen.findByRole('checkbox', { name: 'Cetirizine 10 mg, 08:00' })).not.toBeChecked();
  });

  it('records "Taken" when it launches the app', async () => {
    const device = await launchWithReminder();
    await screen.unmount();

    await answerReminder(device, 'taken');
    await renderApp({ device });

    expect(await screen.findByRole('checkbox', { name: /Taken at 14:05/ })).toBeChecked();
  });

  it('records a repeated "Taken" once, for the day of its delivery', async () => {
    const device = await launchWithReminder();

    await answerReminder(device, 'taken', new Date(2027, 0, 9, 8));
    await answerReminder(device, 'taken', new Date(2027, 0, 9, 8));

    await screen.findByText('Cetirizine 10 mg taken');
    expect(await listDoseRecords(device)).toMatchObject([{ scheduledFor: '2027-01-09T08:00' }]);
  });

  it('opens the appointment whose reminder launches the app', async () => {
    const device = await launchWithReminder({ appointments: [buildAppointment({ reminderMinutes: 60 })] });
    await screen.unmount();

    await answerReminder(device, 'open');
    await renderApp({ device });

    expect(await screen.findByRole('heading', { name: 'Preparation' })).toBeOnTheScreen();
  });
});

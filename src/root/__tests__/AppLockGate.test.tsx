import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { emitStatuses, pressControl, renderApp } from '../../../test/renderApp';

async function launchWithLock(authenticatorState = {}, settings = {}) {
  const device = createTestDevice();
  Object.assign(device.authenticator, authenticatorState);
  await renderApp({ device, records: { settings: { isAppLockEnabled: true, ...settings } } });
  return device;
}

async function launchUnlocked() {
  const device = await launchWithLock();
  await screen.findByRole('tab', { name: 'Journal' });
  device.authenticator.isOwnerPresent = false;
  return device;
}

function queryJournalTab() {
  return screen.queryByRole('tab', { name: 'Journal' });
}

it('hides the journal at launch when authentication is rejected', async () => {
  await launchWithLock({ isOwnerPresent: false });

  expect(screen.getByRole('heading', { name: 'Mastlight is locked' })).toBeOnTheScreen();
  expect(queryJournalTab()).toBeNull();
});

it('opens on a second attempt', async () => {
  const device = await launchWithLock({ isOwnerPresent: false });
  device.authenticator.isOwnerPresent = true;

  await pressControl('Unlock');

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
});

it('opens on a device whose passcode was removed', async () => {
  await launchWithLock({ hasPasscode: false });

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
});

it('hides the journal from the app switcher', async () => {
  const device = await launchUnlocked();

  await emitStatuses(device, 'inactive');

  expect(queryJournalTab()).toBeNull();
  expect(device.appLifecycle.isAppSwitcherHidden).toBe(true);
});

it('stays unlocked after a system prompt', async () => {
  const device = await launchUnlocked();

  await emitStatuses(device, 'inactive', 'active');

  expect(queryJournalTab()).toBeOnTheScreen();
});

it('locks after the user leaves the app', async () => {
  const device = await launchUnlocked();

  await emitStatuses(device, 'background', 'active');

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

it('does not prompt again when its own prompt is cancelled', async () => {
  const device = await launchWithLock({ isOwnerPresent: false });

  await emitStatuses(device, 'inactive', 'active');

  expect(device.authenticator.promptCount).toBe(1);
});

describe('a picker that sends the app to the background', () => {
  const MINUTE_MS = 60_000;

  async function pickBackupInBackground(durationMs: number): Promise<void> {
    const device = await launchUnlocked();
    const picker = Promise.withResolvers<[]>();
    jest.spyOn(device.filePicker, 'pickBackupFiles').mockReturnValue(picker.promise);
    await pressControl('Restore from a backup');
    await pressControl('Choose backup file');
    await emitStatuses(device, 'background');
    device.clock.currentTime = new Date(device.clock.currentTime.getTime() + durationMs);
    await act(async () => picker.resolve([]));
    await emitStatuses(device, 'active');
  }

  // An iOS picker opens inside the app, so there the background means that the user left.
  it('leaves the app unlocked on Android only', async () => {
    await pickBackupInBackground(MINUTE_MS);

    const isUnlocked = screen.queryByRole('button', { name: 'Choose backup file' }) !== null;
    expect(isUnlocked).toBe(Platform.OS === 'android');
  });

  it('locks the app after 5 minutes', async () => {
    await pickBackupInBackground(5 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });
});

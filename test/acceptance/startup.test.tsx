import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { observationTable } from '../../src/data/repositories/observationRepository';
import { EncryptionUnavailableError } from '../../src/platform/errors';
import { buildObservation } from '../builders';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { pressControl, relaunchApp, renderApp, withServices } from '../renderApp';
import { seedRecords } from '../seedRecords';

async function createUsedDevice() {
  const device = createTestDevice();
  await withServices(device, (services) => seedRecords(services, { observations: [buildObservation()] }));
  return device;
}

async function launchWithoutKey() {
  const device = await createUsedDevice();
  const originalBytes = readFileSync(device.databaseDriver.filePath);
  device.keyStore.key = null;
  await renderApp({ device });
  return {
    device,
    isFileUnchanged: () => readFileSync(device.databaseDriver.filePath).equals(originalBytes),
  };
}

function countObservations(device: TestDevice) {
  return withServices(device, ({ database }) =>
    database.runRead((sql) => observationTable.countRecords(sql)),
  );
}

it('opens on the Journal, among five tabs', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Journal', selected: true })).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

it('stores only the theme and the schema version without encryption', async () => {
  const { device } = await renderApp();

  expect(device.preferenceStore.values).toEqual({ theme: 'system', schemaVersion: '1' });
});

it('shows an error and writes nothing when the first storage read throws', async () => {
  const device = await createUsedDevice();
  const originalBytes = readFileSync(device.databaseDriver.filePath);
  jest.spyOn(device.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain locked'));

  await renderApp({ device });

  expect(screen.getByRole('heading', { name: 'Your journal couldn’t be unlocked' })).toBeOnTheScreen();
  expect(readFileSync(device.databaseDriver.filePath).equals(originalBytes)).toBe(true);
});

it('has every record on the launch after a failed one', async () => {
  const device = await createUsedDevice();
  jest.spyOn(device.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain locked'));
  await renderApp({ device });

  await relaunchApp(device);

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
  expect(await countObservations(device)).toBe(1);
});

it('opens the journal when a retry succeeds', async () => {
  const device = await createUsedDevice();
  jest.spyOn(device.keyStore, 'readKey').mockRejectedValueOnce(new Error('keychain locked'));
  await renderApp({ device });

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
});

it('offers recovery and leaves the file untouched when the key is lost', async () => {
  const { isFileUnchanged } = await launchWithoutKey();

  expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  expect(isFileUnchanged()).toBe(true);
});

it('keeps the unreadable journal when its removal is not confirmed', async () => {
  const { isFileUnchanged } = await launchWithoutKey();

  await pressControl('Start a new journal');
  await pressControl('Cancel');

  expect(isFileUnchanged()).toBe(true);
});

it('starts an empty journal once the removal is confirmed', async () => {
  const { device } = await launchWithoutKey();

  await pressControl('Start a new journal');
  await pressControl('Remove and continue');

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
  expect(await countObservations(device)).toBe(0);
});

it('refuses to run in a build without encryption', async () => {
  const device = createTestDevice();
  jest.spyOn(device.databaseDriver, 'openDatabase').mockRejectedValue(new EncryptionUnavailableError());

  await renderApp({ device });

  expect(screen.getByRole('heading', { name: 'This copy of Mastlight can’t encrypt' })).toBeOnTheScreen();
});

it('explains a corrupt database', async () => {
  const device = await createUsedDevice();
  writeFileSync(device.databaseDriver.filePath, Buffer.alloc(8192, 7));

  await renderApp({ device });

  expect(screen.getByRole('heading', { name: 'Your journal can’t be read' })).toBeOnTheScreen();
});

it('asks for an update, and offers no removal, for a database from a newer version', async () => {
  const device = createTestDevice();
  await withServices(device, ({ database }) =>
    database.runTransaction((sql) => sql.executeScript('PRAGMA user_version = 99')),
  );

  await renderApp({ device });

  expect(screen.getByRole('heading', { name: 'Update the app first' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start a new journal' })).toBeNull();
});

it('themes an error screen from the unencrypted preference', async () => {
  const device = await createUsedDevice();
  device.preferenceStore.values.theme = 'highContrast';
  device.keyStore.key = null;

  await renderApp({ device });

  expect(screen.getByRole('heading')).toHaveStyle({ color: '#FFFFFF' });
});

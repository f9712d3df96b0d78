import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildObservation } from '../../../../test/builders';
import { createTestDevice, openTestServices, type TestDevice } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { observationTable } from '../../../data/repositories/observationRepository';
import { getStorageFailure, openStorage } from '../openStorage';

const observation = buildObservation({ notes: 'wasp sting in the garden' });

async function createUsedDevice() {
  const services = await openTestServices();
  await seedRecords(services, { observations: [observation] });
  await services.database.close();
  return services;
}

function readFailure(device: TestDevice) {
  return openStorage(device).then(() => null, getStorageFailure);
}

it('returns the stored records after a relaunch', async () => {
  const { database } = await openStorage(await createUsedDevice());

  expect(await database.runRead((sql) => observationTable.selectRecords(sql))).toEqual([observation]);
});

it('leaves no readable text in the database or its write-ahead log', async () => {
  const services = await openTestServices();
  await seedRecords(services, { observations: [observation] });

  const directory = dirname(services.databaseDriver.filePath);
  const fileNames = readdirSync(directory).filter((name) => name.startsWith('mastlight.db'));
  const content = fileNames.map((name) => readFileSync(join(directory, name), 'latin1')).join('');

  expect(fileNames).toContain('mastlight.db-wal');
  expect(content).not.toMatch(/wasp sting|Flushing|observations|SQLite format/);
});

it('creates no database when the key cannot be stored', async () => {
  const device = createTestDevice();
  jest.spyOn(device.keyStore, 'createKey').mockRejectedValue(new Error('keychain locked'));

  expect(await readFailure(device)).toBe('keyStoreFailed');
  expect(await device.databaseDriver.hasDatabase()).toBe(false);
});

it('creates no new key for an existing database', async () => {
  const device = await createUsedDevice();
  device.keyStore.key = null;

  await readFailure(device);

  expect(device.keyStore.key).toBeNull();
});

it.each<[string, string, (device: TestDevice) => unknown]>([
  [
    'keyStoreFailed',
    'a failing secure store',
    (device) => jest.spyOn(device.keyStore, 'readKey').mockRejectedValue(new Error('locked')),
  ],
  ['keyLost', 'a missing key', (device) => (device.keyStore.key = null)],
  ['databaseUnreadable', 'another key', (device) => device.keyStore.createKey()],
  [
    'databaseUnreadable',
    'a corrupt file',
    (device) => writeFileSync(device.databaseDriver.filePath, Buffer.alloc(8192, 7)),
  ],
  [
    'newerSchema',
    'a later user_version',
    async (device) => {
      const connection = await device.databaseDriver.openDatabase(device.keyStore.key!);
      await connection.executeScript('PRAGMA user_version = 99');
      await connection.close();
    },
  ],
])('reports %s for %s and leaves the file unchanged', async (expectedFailure, _cause, injectFault) => {
  const device = await createUsedDevice();
  await injectFault(device);
  const originalBytes = readFileSync(device.databaseDriver.filePath);

  expect(await readFailure(device)).toBe(expectedFailure);
  expect(readFileSync(device.databaseDriver.filePath).equals(originalBytes)).toBe(true);
});

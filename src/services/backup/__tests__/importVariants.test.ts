import { importFiles, writePickedFile } from '../../../../test/backup/backupFiles';
import {
  buildMinimalBackup,
  PHOTO_BYTES,
  type MinimalBackup,
} from '../../../../test/backup/buildMinimalBackup';
import { listOrphanPaths, readSnapshot } from '../../../../test/backup/deviceSnapshot';
import { openSeededServices } from '../../../../test/backup/seedHistory';
import { openTestServices } from '../../../../test/createTestDevice';
import { readSettings } from '../../../data/repositories/settingsRepository';

async function importSnapshot(...contents: unknown[]) {
  const services = await openTestServices();
  await importFiles(
    services,
    contents.map((content) => writePickedFile(content)),
  );
  return readSnapshot(services);
}

function reverseKeys(_: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function mapBase64(backup: MinimalBackup, mapText: (base64: string) => string) {
  return { ...backup, files: backup.files.map((file) => ({ ...file, base64: mapText(file.base64) })) };
}

it('imports a backup that has none of the optional fields', async () => {
  expect(await importSnapshot(buildMinimalBackup())).toMatchObject({
    profile: { diagnosis: 'systemicMastocytosis', medicinesToAvoid: [] },
    settings: { theme: 'highContrast', language: 'system' },
    observations: [{ occurredAt: '2027-01-09T23:30:00+01:00', mood: null, triggers: [] }],
    attachments: [{ id: 'photo-1' }, { id: 'pdf-1' }],
    treatments: [{ schedule: { type: 'daily' }, isRescue: false }],
    documents: [{ category: 'examReport' }],
    doseRecords: [],
  });
});

it.each<[string, (backup: MinimalBackup) => unknown]>([
  ['keys in reverse order', (backup) => JSON.stringify(backup, reverseKeys)],
  ['indentation and CRLF', (backup) => `${JSON.stringify(backup, null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['a byte order mark', (backup) => `\uFEFF${JSON.stringify(backup)}`],
  ['escaped slashes', (backup) => JSON.stringify(backup).replaceAll('/', '\\/')],
  [
    'unknown keys',
    (backup) => ({ ...backup, app: { files: [1] }, records: { ...backup.records, diets: [{}] } }),
  ],
  ['a null array', (backup) => ({ ...backup, records: { ...backup.records, doseRecords: null } })],
  ['line breaks in base64', (backup) => mapBase64(backup, (text) => text.replace(/.{6}/g, '$&\r\n'))],
  ['base64 without padding', (backup) => mapBase64(backup, (text) => text.replace(/=+$/, ''))],
])('reads the same data from a file with %s', async (_, rewriteBackup) => {
  const expectedSnapshot = await importSnapshot(buildMinimalBackup());

  expect(await importSnapshot(rewriteBackup(buildMinimalBackup()))).toEqual(expectedSnapshot);
});

it('accepts parts that are numbered from 0', async () => {
  const backup = { ...buildMinimalBackup(), backupId: 'a', partCount: 2 };
  const [photo, pdf] = backup.files;

  const snapshot = await importSnapshot(
    { ...backup, partIndex: 0, files: [photo] },
    { ...backup, partIndex: 1, files: [pdf], records: { profile: null } },
  );

  expect(snapshot).toEqual(await importSnapshot(buildMinimalBackup()));
});

it('accepts parts that each repeat all records', async () => {
  const backup = { ...buildMinimalBackup(), backupId: 'a', partCount: 2 };
  const parts = backup.files.map((file, index) => ({ ...backup, partIndex: index + 1, files: [file] }));

  expect(await importSnapshot(...parts)).toEqual(await importSnapshot(buildMinimalBackup()));
});

it('accepts an appointment whose doctor is gone', async () => {
  const backup = buildMinimalBackup();
  backup.records.doctors = [];

  expect((await importSnapshot(backup)).appointments).toMatchObject([{ doctorId: 'doctor-1' }]);
});

it('gives a dose record without a unit that of a treatment that comes later in the file', async () => {
  const backup = buildMinimalBackup();
  const doseRecord = {
    id: 'dose-1',
    treatmentId: 'treatment-1',
    status: 'skipped',
    scheduledFor: '2027-01-02T08:00',
  };

  const { doseRecords } = await importSnapshot({
    ...backup,
    records: { doseRecords: [doseRecord], ...backup.records },
  });

  expect(doseRecords).toMatchObject([{ doseUnit: 'mg' }]);
});

it('stores each file under a name of its own with the extension of its type, whatever the backup says', async () => {
  const services = await openTestServices();
  const backup = buildMinimalBackup();
  backup.records.attachments[0].fileUri = '../../mastlight.db';
  const text = JSON.stringify(backup, reverseKeys).replaceAll('pdf-1', '../escape');

  await importFiles(services, [writePickedFile(text, '..name')]);

  expect(
    services.fileStore
      .listPaths()
      .map((path) => path.replace(/[\da-f-]{36}/, 'ID'))
      .sort(),
  ).toEqual(['attachments/ID.jpg', 'attachments/ID.pdf']);
});

it('restores a file of many chunks whose escaped data comes before its id', async () => {
  const bytes = Buffer.alloc(400_001, PHOTO_BYTES);
  const backup = buildMinimalBackup();
  backup.records.attachments[0].sizeBytes = bytes.length;
  backup.files[0].base64 = bytes.toString('base64');

  const snapshot = await importSnapshot(JSON.stringify(backup, reverseKeys).replaceAll('/', '\\/'));

  expect(snapshot).toEqual(await importSnapshot(backup));
});

it('does not change the settings that are local to the device', async () => {
  const services = await openSeededServices({ settings: { shouldHideNotificationDetails: true } });
  const backup = buildMinimalBackup();
  Object.assign(backup.records.settings, { shouldHideNotificationDetails: false, isAppLockEnabled: true });

  await importFiles(services, [writePickedFile(backup)]);

  expect(await services.database.runRead(readSettings)).toMatchObject({
    shouldHideNotificationDetails: true,
    isAppLockEnabled: false,
  });
});

it('replaces all previous records', async () => {
  const services = await openSeededServices();
  const emptyBackup = { format: 'mast-tracker-backup', schemaVersion: 1, records: {} };

  await importFiles(services, [writePickedFile(emptyBackup)]);

  expect(await readSnapshot(services)).toEqual(await readSnapshot(await openTestServices()));
});

it('removes the previous files and its own working files', async () => {
  const services = await openSeededServices();

  await importFiles(services, [writePickedFile(buildMinimalBackup())]);

  expect(await listOrphanPaths(services)).toEqual([]);
});

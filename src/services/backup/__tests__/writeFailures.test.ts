import { exportFiles, importFiles, writePickedFile } from '../../../../test/backup/backupFiles';
import { buildMinimalBackup } from '../../../../test/backup/buildMinimalBackup';
import { listOrphanPaths, readSnapshot, relaunchServices } from '../../../../test/backup/deviceSnapshot';
import { injectWriteFailure } from '../../../../test/backup/injectWriteFailure';
import { buildHistory, openSeededServices, seedPhotos } from '../../../../test/backup/seedHistory';
import { createTestDevice, openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { StorageFullError } from '../../../platform/errors';
import { exportBackup } from '../exportBackup';

/** Runs `runWorkflow` on a new device for each of its writes, fails that write, relaunches and returns the outcomes. */
async function failEachWrite(
  runWorkflow: (services: TestServices) => Promise<unknown>,
  isPermanent: boolean,
) {
  const history = buildHistory();
  const outcomes = [];
  for (let writeIndex = 0; ; writeIndex += 1) {
    const device = createTestDevice();
    const failure = injectWriteFailure(device);
    const services = await openTestServices(device);
    await seedRecords(services, history);
    const oldSnapshot = await readSnapshot(services);

    Object.assign(failure, { remainingWriteCount: writeIndex, isPermanent });
    const error = await runWorkflow(services).then(
      () => null,
      (rejection: Error) => rejection,
    );
    await services.database.close();
    failure.remainingWriteCount = Infinity;

    const relaunchedServices = await relaunchServices(device);
    const snapshot = await readSnapshot(relaunchedServices);
    outcomes.push({ error, oldSnapshot, snapshot, orphanPaths: await listOrphanPaths(relaunchedServices) });
    await relaunchedServices.database.close();
    if (!failure.hasFailed) return outcomes;
  }
}

it.each([
  ['one write fails', false],
  ['all writes fail from one on', true],
])('leaves wholly old or wholly new data and no orphan when %s during an import', async (_, isPermanent) => {
  const source = await openSeededServices();
  await seedPhotos(source, 1, 100_000);
  const files = await exportFiles(source);
  const newSnapshot = await readSnapshot(source);

  const outcomes = await failEachWrite((services) => importFiles(services, files), isPermanent);

  expect(outcomes.filter(({ error }) => error instanceof StorageFullError).length).toBeGreaterThan(30);
  for (const { error, oldSnapshot, snapshot, orphanPaths } of outcomes) {
    expect(snapshot).toEqual(error ? oldSnapshot : newSnapshot);
    expect(orphanPaths).toEqual([]);
  }
});

it('rejects an export when any of its writes fails', async () => {
  const outcomes = await failEachWrite(exportBackup, false);

  expect(outcomes.map(({ error }) => error?.name)).toEqual([
    'StorageFullError',
    'StorageFullError',
    undefined,
  ]);
});

it('keeps the old data and leaves no file when the write of file 50 of 100 fails', async () => {
  const source = await openTestServices();
  await seedPhotos(source, 100, 100);
  const files = await exportFiles(source);
  const services = await openSeededServices();
  const oldSnapshot = await readSnapshot(services);
  const writeBase64 = services.fileStore.writeBase64.bind(services.fileStore);
  let fileCount = 0;
  services.fileStore.writeBase64 = async (path, base64) => {
    await writeBase64(path, base64);
    if (++fileCount === 50) throw new StorageFullError('injected failure');
  };

  await expect(importFiles(services, files)).rejects.toThrow(StorageFullError);

  expect(await readSnapshot(services)).toEqual(oldSnapshot);
  expect(await listOrphanPaths(services)).toEqual([]);
});

it('rejects an import when a write silently stores too few bytes', async () => {
  const services = await openTestServices();
  const writeBase64 = services.fileStore.writeBase64.bind(services.fileStore);
  services.fileStore.writeBase64 = (path, base64) => writeBase64(path, base64.slice(4));

  await expect(importFiles(services, [writePickedFile(buildMinimalBackup())])).rejects.toThrow(
    'must have 10 bytes, received 7',
  );
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { importFiles, writePickedFile } from '../../../../test/backup/backupFiles';
import { buildGenerationBackup } from '../../../../test/backup/buildGenerationBackup';
import { listOrphanPaths, readSnapshot, relaunchServices } from '../../../../test/backup/deviceSnapshot';
import { createTestDevice, openTestServices } from '../../../../test/createTestDevice';
import { createTemporaryDirectory } from '../../../../test/temporaryDirectory';

const WORKER_PATH = join(__dirname, '../../../../test/backup/writeUntilKilled.ts');
const MAX_KILL_DELAY_MS = 200;
const TRIAL_NUMBERS = [1, 2, 3, 4, 5];

/** Kills a process at a random time after its first acknowledged write, then relaunches on its directory. */
async function killDuringWrites(workloadName: 'save' | 'import') {
  const directory = createTemporaryDirectory();
  const device = createTestDevice(directory);
  await (await openTestServices(device)).database.close();

  const worker = spawn(
    process.execPath,
    ['--import', 'tsx', WORKER_PATH, workloadName, directory, device.keyStore.key!],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const closure = once(worker, 'close');
  let output = '';
  worker.stdout.on('data', (text) => (output += text));
  await Promise.race([once(worker.stdout, 'data'), closure]);
  await waitForTimeout(Math.random() * MAX_KILL_DELAY_MS);
  worker.kill('SIGKILL');
  expect(await closure).toEqual([null, 'SIGKILL']);

  const services = await relaunchServices(device);
  return {
    acknowledgedCount: output.length,
    snapshot: await readSnapshot(services),
    orphanPaths: await listOrphanPaths(services),
  };
}

async function importGeneration(generation: number) {
  const services = await openTestServices();
  await importFiles(services, [writePickedFile(buildGenerationBackup(generation))]);
  return readSnapshot(services);
}

it.each(TRIAL_NUMBERS)('keeps every acknowledged save and no orphan after SIGKILL (trial %i)', async () => {
  const { acknowledgedCount, snapshot, orphanPaths } = await killDuringWrites('save');

  const { observations, attachments } = snapshot;
  expect([acknowledgedCount, acknowledgedCount + 1]).toContain(observations.length);
  expect(observations.map(({ notes }) => notes)).toEqual(
    observations.map((_, index) => `Entry ${index + 1}`),
  );
  expect(attachments.map(({ id }) => id)).toEqual(observations.flatMap(({ attachmentIds }) => attachmentIds));
  expect(orphanPaths).toEqual([]);
});

it.each(TRIAL_NUMBERS)('holds one whole backup and no orphan after SIGKILL (trial %i)', async () => {
  const { acknowledgedCount, snapshot, orphanPaths } = await killDuringWrites('import');

  const allowedSnapshots = [
    await importGeneration(acknowledgedCount),
    await importGeneration(acknowledgedCount + 1),
  ];
  expect(allowedSnapshots).toContainEqual(snapshot);
  expect(orphanPaths).toEqual([]);
});

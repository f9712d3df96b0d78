import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FIXTURES_DIRECTORY } from '../../../test/backup/versionFixtures';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';

const BACKUP_PATH = join(FIXTURES_DIRECTORY, 'version-1/backup.json');

function runCheckBackup(...parameters: string[]) {
  const scriptPath = join(__dirname, '../checkBackup.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...parameters], { encoding: 'utf8' });
}

it('prints the record counts as JSON', () => {
  expect(JSON.parse(runCheckBackup(BACKUP_PATH).stdout)).toMatchObject({ observations: 2, treatments: 4 });
});

it('exits 1 with the cause of a refusal', () => {
  expect(runCheckBackup(__filename)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('notABackup: '),
  });
});

it('writes the data out again with --export', () => {
  const outputPath = join(createTemporaryDirectory(), 'output.json');

  runCheckBackup(BACKUP_PATH, '--export', outputPath);

  const [output, input] = [outputPath, BACKUP_PATH].map((path) => JSON.parse(readFileSync(path, 'utf8')));
  expect(output.files).toEqual(input.files);
});

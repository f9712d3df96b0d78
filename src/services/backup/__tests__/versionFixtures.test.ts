import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importFiles } from '../../../../test/backup/backupFiles';
import { readSnapshot } from '../../../../test/backup/deviceSnapshot';
import { createFixtureDevice, FIXTURES_DIRECTORY } from '../../../../test/backup/versionFixtures';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { toPickedFile } from '../../../../test/fakes/FakeFilePicker';
import { createTemporaryDirectory } from '../../../../test/temporaryDirectory';

const VERSION_NAMES = readdirSync(FIXTURES_DIRECTORY).filter((name) => name.startsWith('version-'));
const UNSTORED_KEYS = ['fileUri', 'notificationId', 'notificationIds', 'schemaVersion'];

function readSchema({ database }: TestServices) {
  return database.runRead((sql) => sql.queryRows('SELECT name, sql FROM sqlite_master ORDER BY name'));
}

describe.each(VERSION_NAMES)('%s', (versionName) => {
  const backupPath = join(FIXTURES_DIRECTORY, versionName, 'backup.json');

  function readExpectedSnapshot() {
    const { records, files } = JSON.parse(readFileSync(backupPath, 'utf8'), (key, value) =>
      UNSTORED_KEYS.includes(key) ? undefined : value,
    );
    for (const [index, { base64 }] of files.entries()) {
      records.attachments[index].sha256 = createHash('sha256').update(base64, 'base64').digest('hex');
    }
    return records;
  }

  function openFixtureDatabase() {
    const directory = createTemporaryDirectory();
    cpSync(join(FIXTURES_DIRECTORY, versionName, 'device'), directory, { recursive: true });
    return openTestServices(createFixtureDevice(directory));
  }

  it('imports its backup', async () => {
    const services = await openTestServices();

    await importFiles(services, [toPickedFile(backupPath)]);

    expect(await readSnapshot(services)).toMatchObject(readExpectedSnapshot());
  });

  it('opens its database', async () => {
    expect(await readSnapshot(await openFixtureDatabase())).toMatchObject(readExpectedSnapshot());
  });

  // Before a version is released, dev/scripts/createDatabaseFixture.ts rebuilds its fixture.
  it('migrates its database to the schema of a new installation', async () => {
    expect(await readSchema(await openFixtureDatabase())).toEqual(await readSchema(await openTestServices()));
  });
});

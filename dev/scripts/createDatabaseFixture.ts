// Usage: npx tsx dev/scripts/createDatabaseFixture.ts
// Rebuilds the current version's device fixture from its backup.json. A released version's fixture never changes.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { SCHEMA_VERSION } from '../../src/data/db/migrateDatabase';
import { importFiles } from '../../test/backup/backupFiles';
import { createFixtureDevice, FIXTURES_DIRECTORY } from '../../test/backup/versionFixtures';
import { openTestServices } from '../../test/createTestDevice';
import { toPickedFile } from '../../test/fakes/FakeFilePicker';

async function createDatabaseFixture(): Promise<void> {
  const versionDirectory = join(FIXTURES_DIRECTORY, `version-${SCHEMA_VERSION}`);
  const deviceDirectory = join(versionDirectory, 'device');
  rmSync(deviceDirectory, { recursive: true, force: true });
  const services = await openTestServices(createFixtureDevice(deviceDirectory));
  await importFiles(services, [toPickedFile(join(versionDirectory, 'backup.json'))]);
  await services.database.close();
}

void createDatabaseFixture();

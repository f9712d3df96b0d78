import { copyFileSync, existsSync } from 'node:fs';
import { format, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { countAllRecords } from '../../src/data/repositories/backupRepository';
import { BackupError } from '../../src/domain/backup/BackupError';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { importFiles } from '../../test/backup/backupFiles';
import { openTestServices, type TestServices } from '../../test/createTestDevice';
import { toPickedFile } from '../../test/fakes/FakeFilePicker';
import { deleteTemporaryDirectories } from '../../test/temporaryDirectory';
import { resolveArgument } from './resolveArgument';

const USAGE = 'Usage: npm run check-backup -- FILE... [--export OUTPUT]';

function getPartPath(outputPath: string, partNumber: number): string {
  const { dir, name, ext } = parse(outputPath);
  return format({ dir, name: `${name}-part-${partNumber}`, ext });
}

async function exportToPath(services: TestServices, outputPath: string): Promise<void> {
  services.clock.currentTime = new Date();
  const { parts } = await exportBackup(services);
  for (const [index, { path }] of parts.entries()) {
    const partPath = parts.length === 1 ? outputPath : getPartPath(outputPath, index + 1);
    copyFileSync(services.fileStore.resolvePath(path), partPath);
    if (parts.length > 1) console.error(`Wrote ${partPath}`);
  }
}

async function checkBackup(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { export: { type: 'string' } },
  });
  if (positionals.length === 0) throw new Error(USAGE);
  const inputPaths = positionals.map(resolveArgument);
  const missingPath = inputPaths.find((path) => !existsSync(path));
  if (missingPath !== undefined) throw new Error(`${missingPath} does not exist`);

  const services = await openTestServices();
  try {
    await importFiles(services, inputPaths.map(toPickedFile));
    if (values.export !== undefined) await exportToPath(services, resolveArgument(values.export));
    console.log(JSON.stringify(await services.database.runRead(countAllRecords), null, 2));
  } finally {
    await services.database.close();
  }
}

checkBackup()
  .catch((error: Error) => {
    console.error(error instanceof BackupError ? `${error.problem.type}: ${error.message}` : error.message);
    process.exitCode = 1;
  })
  .finally(deleteTemporaryDirectories);

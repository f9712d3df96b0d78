// A child process of the SIGKILL test. It prints one character after each write that has resolved.
import { writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { createFormValues } from '../../src/domain/observations/observationForm';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { storePickedPhoto } from '../../src/services/attachments/storePhoto';
import { saveObservation } from '../../src/services/observations/observationService';
import { createTestDevice, openTestServices, type TestServices } from '../createTestDevice';
import { toPickedFile } from '../fakes/FakeFilePicker';
import { importFiles } from './backupFiles';
import { buildGenerationBackup } from './buildGenerationBackup';

const [workloadName, directory = '', key = ''] = process.argv.slice(2);

async function saveEntry(services: TestServices, entryNumber: number): Promise<void> {
  const observationId = `entry-${entryNumber}`;
  const [sourceUri = ''] = services.photoSource.offerPhotos();
  const photo = await storePickedPhoto(services, {
    sourceUri,
    ownerType: 'observation',
    ownerId: observationId,
  });
  const emptyValues = createFormValues(toTimestamp(services.clock.getCurrentTime()));
  await saveObservation(services, {
    observationId,
    values: { ...emptyValues, notes: `Entry ${entryNumber}`, photos: [photo] },
  });
}

async function importGeneration(services: TestServices, generation: number): Promise<void> {
  const filePath = join(directory, 'backup.json');
  writeFileSync(filePath, JSON.stringify(buildGenerationBackup(generation)));
  await importFiles(services, [toPickedFile(filePath)]);
}

async function writeUntilKilled(): Promise<never> {
  const device = createTestDevice(directory);
  device.keyStore.key = key;
  const services = await openTestServices(device);
  for (let writeNumber = 1; ; writeNumber += 1) {
    await (workloadName === 'save' ? saveEntry : importGeneration)(services, writeNumber);
    writeSync(process.stdout.fd, '.');
  }
}

void writeUntilKilled();

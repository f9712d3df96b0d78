import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import type { PickedFile } from '../../src/platform/FilePicker';
import { exportFiles, writePickedFile } from '../backup/backupFiles';
import { confirmReplacement } from '../backup/backupSteps';
import { buildMinimalBackup } from '../backup/buildMinimalBackup';
import { readSnapshot } from '../backup/deviceSnapshot';
import { buildHistory } from '../backup/seedHistory';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { pressControl, renderApp, withServices } from '../renderApp';
import { seedRecords } from '../seedRecords';

let device: TestDevice;

function readDeviceFiles() {
  return { database: readFileSync(device.databaseDriver.filePath), paths: device.fileStore.listPaths() };
}

async function restoreWithoutKey(files: PickedFile[]): Promise<void> {
  device.keyStore.key = null;
  device.filePicker.nextFiles = files;
  await renderApp({ device });
  await pressControl('Restore from a backup');
}

beforeEach(async () => {
  device = createTestDevice();
  await withServices(device, (services) => seedRecords(services, buildHistory()));
});

describe('restoring after the key is lost', () => {
  it('returns all records and photos', async () => {
    const expectedSnapshot = await withServices(device, readSnapshot);
    await restoreWithoutKey(await withServices(device, exportFiles));

    await pressControl('Remove and continue');
    await confirmReplacement();
    await pressControl('Open Journal');

    expect(await screen.findByRole('button', { name: /Severity 6.*Flushing/ })).toBeOnTheScreen();
    expect(await withServices(device, readSnapshot)).toEqual(expectedSnapshot);
  });

  it('offers no removal when no file is picked', async () => {
    await restoreWithoutKey([]);

    expect(screen.queryByRole('button', { name: 'Remove and continue' })).toBeNull();
  });

  it('keeps the unreadable journal when the file is not a backup', async () => {
    const expectedFiles = readDeviceFiles();

    await restoreWithoutKey([writePickedFile('Shopping list')]);

    expect(await screen.findByText('This file isn’t a backup')).toBeOnTheScreen();
    expect(readDeviceFiles()).toEqual(expectedFiles);
  });

  it('returns from a refusal to the other choices', async () => {
    await restoreWithoutKey([writePickedFile('Shopping list')]);
    await screen.findByText('This file isn’t a backup');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Start a new journal' })).toBeOnTheScreen();
  });

  it('keeps the unreadable journal and releases the backup when the removal is declined', async () => {
    const expectedFiles = readDeviceFiles();
    const file = writePickedFile(buildMinimalBackup());
    await restoreWithoutKey([file]);
    await screen.findByText('Remove the unreadable journal?');

    await pressControl('Cancel');

    await waitFor(() => expect(device.filePicker.releasedFiles).toEqual([file]));
    expect(readDeviceFiles()).toEqual(expectedFiles);
  });
});

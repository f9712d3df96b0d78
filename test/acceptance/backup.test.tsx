import { screen, waitFor } from '@testing-library/react-native';
import type { PickedFile } from '../../src/platform/FilePicker';
import { copyFromDevice, exportFiles, writePickedFile } from '../backup/backupFiles';
import { chooseBackup, confirmReplacement, createBackup } from '../backup/backupSteps';
import { buildMinimalBackup } from '../backup/buildMinimalBackup';
import { readSnapshot } from '../backup/deviceSnapshot';
import { buildHistory, openSeededServices } from '../backup/seedHistory';
import { buildTreatment } from '../builders';
import { pressControl, renderApp, withServices } from '../renderApp';

async function restoreOnNewInstall(files: PickedFile[]) {
  const { device } = await renderApp();
  device.filePicker.nextFiles = files;
  await pressControl('Restore from a backup');
  await pressControl('Choose backup file');
  await confirmReplacement();
  await screen.findByText('Your backup is restored');
  return device;
}

describe('backup and restore', () => {
  it('returns all records and photos after a reinstall', async () => {
    const { device } = await renderApp({ records: buildHistory() });
    await createBackup();
    await pressControl('Share');
    await screen.findByText('Did you save the file?');
    const file = copyFromDevice(device, device.shareSheet.requests[0].path);
    await screen.unmount();

    const newDevice = await restoreOnNewInstall([file]);

    expect(await withServices(newDevice, readSnapshot)).toEqual(await withServices(device, readSnapshot));
  });

  it('shows the restored observation in the Journal', async () => {
    await restoreOnNewInstall(await exportFiles(await openSeededServices()));

    await pressControl('Open Journal');

    expect(await screen.findByRole('button', { name: /Severity 6.*Flushing/ })).toBeOnTheScreen();
  });

  it('schedules exactly the reminders of the active treatment', async () => {
    const treatments = [
      buildTreatment({ reminderTimes: ['08:00', '20:00'] }),
      buildTreatment({ name: 'Famotidine', reminderTimes: ['12:00'], endDate: '2027-01-05' }),
    ];

    const device = await restoreOnNewInstall(await exportFiles(await openSeededServices({ treatments })));

    await waitFor(() =>
      expect(device.scheduler.requests).toMatchObject([{ trigger: { hour: 8 } }, { trigger: { hour: 20 } }]),
    );
  });

  it('shows the summary of a backup that has no extension', async () => {
    const { device } = await renderApp();

    await chooseBackup(device, [writePickedFile(buildMinimalBackup(), 'download')]);

    expect(await screen.findByLabelText('Observations, 1')).toBeOnTheScreen();
  });
});

describe('bad backup file', () => {
  it('shows an error and leaves the data unchanged', async () => {
    const { device } = await renderApp({ records: buildHistory() });
    const expectedSnapshot = await withServices(device, readSnapshot);

    await chooseBackup(device, [writePickedFile('Shopping list', 'notes.txt')]);

    expect(await screen.findByText('This file isn’t a backup')).toBeOnTheScreen();
    expect(await withServices(device, readSnapshot)).toEqual(expectedSnapshot);
  });
});

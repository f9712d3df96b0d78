import { screen, waitFor } from '@testing-library/react-native';
import { writePickedFile } from '../../../../test/backup/backupFiles';
import { chooseBackup, confirmReplacement } from '../../../../test/backup/backupSteps';
import { buildMinimalBackup } from '../../../../test/backup/buildMinimalBackup';
import { readSnapshot } from '../../../../test/backup/deviceSnapshot';
import { buildHistory } from '../../../../test/backup/seedHistory';
import { pressControl, renderApp, withServices } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';
import { StorageFullError } from '../../../platform/errors';

async function launchAndChoose(content = buildMinimalBackup(), records?: SeedRecords) {
  const { device } = await renderApp({ records });
  await chooseBackup(device, [writePickedFile(content)]);
  return device;
}

it('says that a fresh install has nothing to lose', async () => {
  await launchAndChoose();

  await pressControl('Replace all');

  expect(await screen.findByText(/nothing to lose/)).toBeOnTheScreen();
});

it('says what will be replaced', async () => {
  await launchAndChoose(buildMinimalBackup(), buildHistory());

  await pressControl('Replace all');

  expect(await screen.findByText(/On this device now: Observations \(1\), Photos \(1\)/)).toBeOnTheScreen();
});

it('replaces nothing until REPLACE is typed', async () => {
  const device = await launchAndChoose();

  await confirmReplacement('REPLAC');

  expect((await withServices(device, readSnapshot)).observations).toEqual([]);
});

it('applies the language of the backup at once', async () => {
  const backup = buildMinimalBackup();
  Object.assign(backup.records.settings, { language: 'de' });
  await launchAndChoose(backup);

  await confirmReplacement();

  expect(await screen.findByText('Ihre Sicherung ist wiederhergestellt')).toBeOnTheScreen();
});

it('removes the staged files on leaving', async () => {
  const device = await launchAndChoose();
  await screen.findByText('This backup is complete');

  await pressControl('Back');

  await waitFor(() => expect(device.fileStore.listPaths()).toEqual([]));
});

it('accepts a valid file after a refusal', async () => {
  const device = await launchAndChoose({ ...buildMinimalBackup(), schemaVersion: 2 });
  await screen.findByText('Update the app first');
  device.filePicker.nextFiles = [writePickedFile(buildMinimalBackup())];

  await pressControl('Choose another file');

  expect(await screen.findByText('This backup is complete')).toBeOnTheScreen();
});

it('restores on a second try after the disk was full', async () => {
  const device = await launchAndChoose();
  await screen.findByText('This backup is complete');
  jest.spyOn(device.fileStore, 'openReader').mockRejectedValueOnce(new StorageFullError('injected failure'));
  await confirmReplacement();
  await screen.findByText('Not enough free space');

  await pressControl('Try again');
  await confirmReplacement();

  expect(await screen.findByText('Your backup is restored')).toBeOnTheScreen();
});

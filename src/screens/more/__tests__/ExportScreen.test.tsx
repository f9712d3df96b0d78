import { act, screen, waitFor } from '@testing-library/react-native';
import { createBackup } from '../../../../test/backup/backupSteps';
import { listOrphanPaths } from '../../../../test/backup/deviceSnapshot';
import { buildHistory, seedPhotos } from '../../../../test/backup/seedHistory';
import { buildObservation } from '../../../../test/builders';
import { createTestDevice, type TestDevice } from '../../../../test/createTestDevice';
import { openTab, pressControl, renderApp, withServices } from '../../../../test/renderApp';
import { readSettings } from '../../../data/repositories/settingsRepository';

jest.mock('../../../domain/backup/backupFormat', () => ({
  ...jest.requireActual('../../../domain/backup/backupFormat'),
  MAX_EXPORTED_PART_BYTES: 20_000,
}));

async function readLastExportedAt(device: TestDevice) {
  return (await withServices(device, ({ database }) => database.runRead(readSettings))).lastExportedAt;
}

async function launchWithHistory() {
  return (await renderApp({ records: buildHistory() })).device;
}

describe('the time of the last export', () => {
  it('is not set by a share sheet that closes', async () => {
    const device = await launchWithHistory();
    await createBackup();

    await pressControl('Share');

    await screen.findByText('Did you save the file?');
    expect(await readLastExportedAt(device)).toBeNull();
  });

  it('is not set by a cancelled save', async () => {
    const device = await launchWithHistory();
    device.filePicker.saveResult = 'cancelled';
    await createBackup();

    await pressControl('Save to a folder');

    expect(await readLastExportedAt(device)).toBeNull();
  });

  it('is set by a save to a directory', async () => {
    await launchWithHistory();
    await createBackup();

    await pressControl('Save to a folder');
    await pressControl('Done');

    expect(await screen.findByText('Last export: today')).toBeOnTheScreen();
  });

  it('is set once every part is shared and the patient confirms', async () => {
    const device = createTestDevice();
    await withServices(device, (services) => seedPhotos(services, 2, 10_000));
    await renderApp({ device });
    await createBackup();

    await pressControl('Share part 1');
    await pressControl('Share part 2');
    await pressControl('Yes, it’s saved');

    await screen.findByText('Backup saved');
    expect(await readLastExportedAt(device)).toBe('2027-01-10T14:05:00+01:00');
  });

  it.each([
    ['mentions entries that are 30 days old', '2026-12-11T09:00:00+01:00', 1],
    ['does not mention entries that are 29 days old', '2026-12-12T09:00:00+01:00', 0],
    ['does not mention entries that the export holds', '2026-10-01T09:00:00+02:00', 0],
  ])('%s', async (_, occurredAt, expectedHintCount) => {
    const settings = { lastExportedAt: '2026-12-01T10:00:00+01:00' };
    await renderApp({ records: { settings, observations: [buildObservation({ occurredAt })] } });

    await openTab('More');

    await screen.findByText('Last export: 40 days ago');
    await waitFor(() =>
      expect(screen.queryAllByText(/haven’t been exported/)).toHaveLength(expectedHintCount),
    );
  });
});

it('shows the path of the file when sharing is unavailable', async () => {
  const device = await launchWithHistory();
  device.shareSheet.isAvailable = false;
  await createBackup();

  await pressControl('Share');

  expect(await screen.findByText(/file:\/\/.*mastlight-backup-2027-01-10\.json/)).toBeOnTheScreen();
});

it('says when the directory refuses the file', async () => {
  const device = await launchWithHistory();
  jest.spyOn(device.filePicker, 'saveToDirectory').mockRejectedValue(new Error('EACCES'));
  await createBackup();

  await pressControl('Save to a folder');

  expect(await screen.findByText(/couldn’t be saved there/)).toBeOnTheScreen();
});

it('names a document whose file is gone', async () => {
  const records = buildHistory();
  const { device } = await renderApp({ records });
  await device.fileStore.deleteFile(records.attachments[1].fileUri);

  await createBackup();

  expect(await screen.findByText(/Document \(Bone scan\)/)).toBeOnTheScreen();
});

it('returns to its start when the export is cancelled', async () => {
  const device = await launchWithHistory();
  const { promise, resolve } = Promise.withResolvers<number>();
  jest.spyOn(device.fileStore, 'getFreeByteCount').mockReturnValue(promise);
  await createBackup();

  await pressControl('Cancel');
  await act(() => resolve(Infinity));

  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
});

it('deletes an unshared file on leaving', async () => {
  const device = await launchWithHistory();
  await createBackup();
  await screen.findByText('Your backup is ready');

  await pressControl('Back');

  expect(await withServices(device, listOrphanPaths)).toEqual([]);
});

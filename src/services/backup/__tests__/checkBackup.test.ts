import { writePickedFile } from '../../../../test/backup/backupFiles';
import { buildMinimalBackup } from '../../../../test/backup/buildMinimalBackup';
import { createTestDevice } from '../../../../test/createTestDevice';
import { checkBackup } from '../checkBackup';

it('accepts a valid backup without a database, and leaves no file', async () => {
  const device = createTestDevice();

  await checkBackup(device, [writePickedFile(buildMinimalBackup())]);

  expect(await device.databaseDriver.hasDatabase()).toBe(false);
  expect(device.fileStore.listPaths()).toEqual([]);
});

it('refuses a backup that lacks the file of an attachment', async () => {
  const file = writePickedFile({ ...buildMinimalBackup(), files: [] });

  await expect(checkBackup(createTestDevice(), [file])).rejects.toMatchObject({
    problem: { type: 'missingAttachment' },
  });
});

import { buildAttachment } from '../../../../test/builders';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { createTemporaryPath } from '../filePaths';
import { removeOrphanFiles, removePendingFiles, writePendingFile } from '../pendingFiles';

const PATH = 'attachments/photo.jpg';

function writeFile(services: TestServices) {
  return writePendingFile(services, PATH, () => services.fileStore.writeBase64(PATH, 'AAAA'));
}

it('removes a partly written file when its write fails', async () => {
  const services = await openTestServices();

  const write = writePendingFile(services, PATH, async () => {
    await services.fileStore.writeBase64(PATH, 'AAAA');
    throw new Error('injected failure');
  });

  await expect(write).rejects.toThrow('injected failure');
  expect(services.fileStore.listPaths()).toEqual([]);
});

it('removes at launch a file whose record never committed, and keeps an owned one', async () => {
  const services = await openTestServices();
  const attachment = buildAttachment();
  await seedRecords(services, { attachments: [attachment] });
  await writeFile(services);

  await removeOrphanFiles(services);

  expect(services.fileStore.listPaths()).toEqual([attachment.fileUri]);
});

it('retries at launch a removal that failed', async () => {
  const services = await openTestServices();
  await writeFile(services);
  jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));
  await removePendingFiles(services, [PATH]);

  await removeOrphanFiles(services);

  expect(services.fileStore.listPaths()).toEqual([]);
});

it('removes temporary exports and reports at launch', async () => {
  const services = await openTestServices();
  await services.fileStore.writeBase64(createTemporaryPath('report.pdf'), 'AAAA');

  await removeOrphanFiles(services);

  expect(services.fileStore.listPaths()).toEqual([]);
});

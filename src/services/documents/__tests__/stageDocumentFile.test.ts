import { openTestServices } from '../../../../test/createTestDevice';
import { encodeFakePdf, offerFile } from '../../../../test/documentFiles';
import { encodeFakeImage } from '../../../../test/fakes/FakeImageEncoder';
import { listPendingPaths } from '../../../data/repositories/pendingFileRepository';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/attachments/attachment';
import { StorageFullError } from '../../../platform/errors';
import { removeOrphanFiles } from '../../files/pendingFiles';
import { pickDocumentFile } from '../stageDocumentFile';

function createPdfOfSize(byteCount: number): Buffer {
  return Buffer.concat([encodeFakePdf()], byteCount);
}

describe('pickDocumentFile', () => {
  it('takes a PDF for a PDF whatever its name says', async () => {
    const services = await openTestServices();
    offerFile(services, encodeFakePdf(), 'scan.jpg');

    expect(await pickDocumentFile(services)).toMatchObject({ attachment: { mimeType: 'application/pdf' } });
  });

  it('re-encodes an image that is named like a PDF', async () => {
    const services = await openTestServices();
    offerFile(services, encodeFakeImage(3000, 4000), 'scan.pdf');

    expect(await pickDocumentFile(services)).toMatchObject({
      attachment: { mimeType: 'image/jpeg', width: 1500, height: 2000 },
    });
  });

  it('keeps no copy of the original image, which may hold a location', async () => {
    const services = await openTestServices();
    offerFile(services, encodeFakeImage(3000, 4000));

    await pickDocumentFile(services);

    expect(services.fileStore.listPaths()).toEqual([
      expect.stringMatching(/\.jpg$/),
      expect.stringMatching(/\.thumbnail\.jpg$/),
    ]);
  });

  it('accepts a file of exactly 20 MB', async () => {
    const services = await openTestServices();
    offerFile(services, createPdfOfSize(MAX_ATTACHMENT_BYTES));

    expect(await pickDocumentFile(services)).toMatchObject({ status: 'staged' });
  });

  it.each([
    ['tooLarge', createPdfOfSize(MAX_ATTACHMENT_BYTES + 1)],
    ['empty', ''],
    ['unsupportedType', 'Dear colleague'],
    ['damaged', encodeFakeImage(100, 100).subarray(0, 6)],
  ])('refuses a file as %s and leaves nothing behind', async (problem, content) => {
    const services = await openTestServices();
    offerFile(services, content);

    expect(await pickDocumentFile(services)).toEqual({ status: 'refused', problem });
    expect(services.fileStore.listPaths()).toEqual([]);
    expect(await services.database.runRead(listPendingPaths)).toEqual([]);
    expect(services.filePicker.releasedFiles).toHaveLength(1);
  });

  it('measures a file whose provider reports no size', async () => {
    const services = await openTestServices();
    offerFile(services, createPdfOfSize(MAX_ATTACHMENT_BYTES + 1));
    services.filePicker.nextFiles[0]!.sizeBytes = null;

    expect(await pickDocumentFile(services)).toEqual({ status: 'refused', problem: 'tooLarge' });
  });

  it.each([
    ['storageFull', new StorageFullError('ENOSPC')],
    ['unreadable', new Error('The provider is offline')],
  ])('reports a failed copy as %s', async (problem, error) => {
    const services = await openTestServices();
    offerFile(services, encodeFakePdf());
    jest.spyOn(services.fileStore, 'copyFile').mockRejectedValue(error);

    expect(await pickDocumentFile(services)).toEqual({ status: 'refused', problem });
  });

  it('leaves a file that was never saved to the clean-up at launch', async () => {
    const services = await openTestServices();
    offerFile(services, encodeFakePdf());
    await pickDocumentFile(services);

    await removeOrphanFiles(services);

    expect(services.fileStore.listPaths()).toEqual([]);
  });
});

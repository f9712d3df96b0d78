import { readdirSync } from 'node:fs';
import { openTestServices } from '../../../../test/createTestDevice';
import { storeTestPhoto } from '../../../../test/observationDrafts';
import { StorageFullError } from '../../../platform/errors';
import { getThumbnailPath } from '../../files/filePaths';
import { removeOrphanFiles } from '../../files/pendingFiles';
import { ensureThumbnail } from '../thumbnails';

describe('storePickedPhoto', () => {
  it('re-encodes to 2,000 px at quality 0.8', async () => {
    const services = await openTestServices();

    const photo = await storeTestPhoto(services);

    expect(photo).toMatchObject({ width: 2000, height: 1500, mimeType: 'image/jpeg' });
    expect(services.imageEncoder.requests[0]?.quality).toBe(0.8);
  });

  it('writes a thumbnail beside the photo', async () => {
    const services = await openTestServices();

    const { fileUri } = await storeTestPhoto(services);

    expect(services.fileStore.listPaths()).toEqual([fileUri, getThumbnailPath(fileUri)]);
  });

  it("deletes the picker's copy", async () => {
    const services = await openTestServices();

    await storeTestPhoto(services);

    expect(readdirSync(services.photoSource.cacheDirectory)).toEqual([]);
  });

  it('leaves a photo without an owner to the clean-up at launch', async () => {
    const services = await openTestServices();
    await storeTestPhoto(services);

    await removeOrphanFiles(services);

    expect(services.fileStore.listPaths()).toEqual([]);
  });

  it('leaves no file when the disk fills before the thumbnail', async () => {
    const services = await openTestServices();
    const writeBase64 = services.fileStore.writeBase64.bind(services.fileStore);
    jest
      .spyOn(services.fileStore, 'writeBase64')
      .mockImplementationOnce(writeBase64)
      .mockRejectedValue(new StorageFullError());

    await expect(storeTestPhoto(services)).rejects.toThrow(StorageFullError);

    expect(services.fileStore.listPaths()).toEqual([]);
  });
});

describe('ensureThumbnail', () => {
  async function storePhotoWithoutThumbnail() {
    const services = await openTestServices();
    const photo = await storeTestPhoto(services);
    await services.fileStore.deleteFile(getThumbnailPath(photo.fileUri));
    services.imageEncoder.requests.length = 0;
    return { services, photo };
  }

  it('writes a missing thumbnail once for concurrent callers', async () => {
    const { services, photo } = await storePhotoWithoutThumbnail();

    await Promise.all([ensureThumbnail(services, photo), ensureThumbnail(services, photo)]);

    expect(services.imageEncoder.requests).toMatchObject([{ outputPath: getThumbnailPath(photo.fileUri) }]);
  });

  it('leaves no orphan when the photo is deleted meanwhile', async () => {
    const { services, photo } = await storePhotoWithoutThumbnail();
    const writeBase64 = services.fileStore.writeBase64.bind(services.fileStore);
    jest.spyOn(services.fileStore, 'writeBase64').mockImplementation(async (path, base64) => {
      await services.fileStore.deleteFile(photo.fileUri);
      await writeBase64(path, base64);
    });

    await expect(ensureThumbnail(services, photo)).rejects.toThrow('was deleted');

    expect(services.fileStore.listPaths()).toEqual([]);
  });
});

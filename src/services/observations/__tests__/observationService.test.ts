import { readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { createTestDevice, openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { encodeFakeImage } from '../../../../test/fakes/FakeImageEncoder';
import { buildDraft, DRAFT_OBSERVATION_ID, storeTestPhoto } from '../../../../test/observationDrafts';
import { createTemporaryDirectory } from '../../../../test/temporaryDirectory';
import { attachmentTable } from '../../../data/repositories/attachmentRepository';
import { observationTable } from '../../../data/repositories/observationRepository';
import { getThumbnailPath } from '../../files/filePaths';
import { removeOrphanFiles } from '../../files/pendingFiles';
import { loadDraft, saveDraft } from '../draftService';
import { storeObservationPhotos } from '../observationPhotos';
import { deleteObservation, findObservationWithPhotos, saveObservation } from '../observationService';

function findSaved({ database }: TestServices) {
  return database.runRead((sql) => findObservationWithPhotos(sql, DRAFT_OBSERVATION_ID));
}

async function saveWithPhoto(services: TestServices) {
  const photo = await storeTestPhoto(services);
  await saveObservation(services, buildDraft({ photos: [photo] }));
  return photo;
}

describe('saveObservation', () => {
  it('writes one record when it runs twice', async () => {
    const services = await openTestServices();

    await Promise.all([saveObservation(services, buildDraft()), saveObservation(services, buildDraft())]);

    expect(await services.database.runRead((sql) => observationTable.countRecords(sql))).toBe(1);
  });

  it('keeps createdAt and advances updatedAt on an edit', async () => {
    const services = await openTestServices();
    await saveObservation(services, buildDraft());
    services.clock.currentTime = new Date(2027, 0, 11, 9, 0);

    await saveObservation(services, buildDraft({ mood: 2 }));

    expect((await findSaved(services))?.observation).toMatchObject({
      createdAt: '2027-01-10T14:05:00+01:00',
      updatedAt: '2027-01-11T09:00:00+01:00',
    });
  });

  it("takes over the draft's photo", async () => {
    const services = await openTestServices();
    const photo = await storeTestPhoto(services);
    await saveDraft(services, buildDraft({ photos: [photo] }));

    await saveObservation(services, buildDraft({ photos: [photo] }));
    await removeOrphanFiles(services);

    expect(await loadDraft(services)).toBeNull();
    expect(services.fileStore.listPaths()).toEqual([photo.fileUri, getThumbnailPath(photo.fileUri)]);
  });

  it('deletes the files of a photo that the edit removed', async () => {
    const services = await openTestServices();
    await saveWithPhoto(services);

    await saveObservation(services, buildDraft({ photos: [] }));

    expect(services.fileStore.listPaths()).toEqual([]);
  });

  it('keeps the draft and writes no record when a write fails', async () => {
    const services = await openTestServices();
    await saveDraft(services, buildDraft());
    jest.spyOn(attachmentTable, 'saveRecords').mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(saveObservation(services, buildDraft())).rejects.toThrow('disk I/O error');

    expect(await findSaved(services)).toBeNull();
    expect(await loadDraft(services)).toEqual(buildDraft());
  });

  it("finds each photo after the app's root directory moves", async () => {
    const parentDirectory = createTemporaryDirectory();
    const oldDirectory = createTemporaryDirectory();
    const oldServices = await openTestServices(createTestDevice(oldDirectory));
    await saveWithPhoto(oldServices);
    await oldServices.database.close();

    renameSync(oldDirectory, join(parentDirectory, 'moved'));
    const services = await openTestServices({
      ...createTestDevice(join(parentDirectory, 'moved')),
      keyStore: oldServices.keyStore,
    });

    const [photo] = (await findSaved(services))?.photos ?? [];
    expect(await services.fileStore.getSize(photo.fileUri)).toBe(photo.sizeBytes);
  });
});

describe('deleteObservation', () => {
  it('deletes the attachment records and their files', async () => {
    const services = await openTestServices();
    await saveWithPhoto(services);

    await deleteObservation(services, { observationId: DRAFT_OBSERVATION_ID });

    expect(await services.database.runRead((sql) => attachmentTable.countRecords(sql))).toBe(0);
    expect(services.fileStore.listPaths()).toEqual([]);
  });
});

describe('storeObservationPhotos', () => {
  it('keeps the readable photos beside an unreadable one', async () => {
    const services = await openTestServices();
    const uris = services.photoSource.offerPhotos(['not an image', encodeFakeImage(800, 600)]);

    const result = await storeObservationPhotos(services, buildDraft(), uris);

    expect(result).toMatchObject({ photos: [{ width: 800 }], problem: 'unreadable' });
  });

  it('stops at 10 photos and releases the rest', async () => {
    const services = await openTestServices();
    const uris = services.photoSource.offerPhotos(Array.from({ length: 11 }, () => encodeFakeImage(80, 60)));

    const result = await storeObservationPhotos(services, buildDraft(), uris);

    expect(result).toMatchObject({ problem: 'tooMany' });
    expect(result.photos).toHaveLength(10);
    expect(readdirSync(services.photoSource.cacheDirectory)).toEqual([]);
  });
});

import { openTestServices } from '../../../../test/createTestDevice';
import { buildDraft, DRAFT_OBSERVATION_ID, storeTestPhoto } from '../../../../test/observationDrafts';
import { StorageFullError } from '../../../platform/errors';
import { getThumbnailPath } from '../../files/filePaths';
import { removeOrphanFiles } from '../../files/pendingFiles';
import { DraftAutosaver } from '../DraftAutosaver';
import { loadDraft, saveDraft } from '../draftService';
import { loadEditorState } from '../loadEditorState';
import { deleteObservation, findObservationWithPhotos, saveObservation } from '../observationService';

const NO_SYMPTOMS = { labels: [], inputText: '' };

describe('a draft', () => {
  it('keeps its photo through the clean-up at launch', async () => {
    const services = await openTestServices();
    const draft = buildDraft({ photos: [await storeTestPhoto(services)] });
    await saveDraft(services, draft);

    await removeOrphanFiles(services);

    expect(await loadDraft(services)).toEqual(draft);
  });

  it('deletes its own photo, and spares the saved one, when it is discarded', async () => {
    const services = await openTestServices();
    const savedPhoto = await storeTestPhoto(services);
    await saveObservation(services, buildDraft({ photos: [savedPhoto] }));
    await saveDraft(services, buildDraft({ photos: [savedPhoto, await storeTestPhoto(services)] }));

    await saveDraft(services, null);

    expect(services.fileStore.listPaths()).toEqual([
      savedPhoto.fileUri,
      getThumbnailPath(savedPhoto.fileUri),
    ]);
  });

  it('is not offered when it holds only a time', async () => {
    const services = await openTestServices();

    await saveDraft(services, buildDraft({ symptoms: NO_SYMPTOMS }));

    expect(await loadDraft(services)).toBeNull();
  });

  it('gives each concurrent load the photo taken while Android destroyed the activity', async () => {
    const services = await openTestServices();
    await saveDraft(services, buildDraft({ symptoms: NO_SYMPTOMS }));
    services.photoSource.pendingUris = services.photoSource.offerPhotos();

    const drafts = await Promise.all([loadDraft(services), loadDraft(services)]);

    expect(drafts.map((draft) => draft?.values.photos.length)).toEqual([1, 1]);
  });

  it('still saves after its observation was deleted, without the deleted photo', async () => {
    const services = await openTestServices();
    const savedPhoto = await storeTestPhoto(services);
    await saveObservation(services, buildDraft({ photos: [savedPhoto] }));
    const draftPhoto = await storeTestPhoto(services);
    await saveDraft(services, buildDraft({ notes: 'Edited', photos: [savedPhoto, draftPhoto] }));
    await deleteObservation(services, { observationId: DRAFT_OBSERVATION_ID });

    const { pendingEntry } = await loadEditorState(services, {});
    await saveObservation(services, pendingEntry!);

    const saved = await services.database.runRead((sql) =>
      findObservationWithPhotos(sql, DRAFT_OBSERVATION_ID),
    );
    expect(saved).toMatchObject({ observation: { notes: 'Edited' }, photos: [draftPhoto] });
  });
});

describe('DraftAutosaver', () => {
  afterEach(() => jest.useRealTimers());

  it('writes during typing that never pauses', async () => {
    const services = await openTestServices();
    const autosaver = new DraftAutosaver(services, jest.fn());
    jest.useFakeTimers();

    for (const notes of ['a', 'ab', 'abc']) {
      autosaver.scheduleSave(buildDraft({ notes }));
      await jest.advanceTimersByTimeAsync(200);
    }

    expect((await loadDraft(services))?.values.notes).toBe('abc');
  });

  it('never restores a draft that has ended', async () => {
    const services = await openTestServices();
    const autosaver = new DraftAutosaver(services, jest.fn());
    autosaver.scheduleSave(buildDraft());

    await autosaver.endDraft(() => saveObservation(services, buildDraft()));
    await autosaver.flushChange();

    expect(await loadDraft(services)).toBeNull();
  });

  it('stores the draft when the save fails', async () => {
    const services = await openTestServices();
    const autosaver = new DraftAutosaver(services, jest.fn());
    autosaver.scheduleSave(buildDraft());

    await expect(autosaver.endDraft(() => Promise.reject(new Error('refused')))).rejects.toThrow('refused');

    expect(await loadDraft(services)).toEqual(buildDraft());
  });

  it('reports consecutive failed writes once', async () => {
    const services = await openTestServices();
    const onFailure = jest.fn();
    const autosaver = new DraftAutosaver(services, onFailure);
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new StorageFullError());
    autosaver.scheduleSave(buildDraft());

    await autosaver.flushChange();
    await autosaver.flushChange();

    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});

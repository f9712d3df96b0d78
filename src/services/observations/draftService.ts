import { Mutex } from 'async-mutex';
import { attachmentTable, listAttachments } from '../../data/repositories/attachmentRepository';
import { documentCaptureTable } from '../../data/repositories/documentRepository';
import { observationDraftTable } from '../../data/repositories/observationDraftRepository';
import { deletePendingPaths, insertPendingPaths } from '../../data/repositories/pendingFileRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { isFormBlank, type ObservationDraft } from '../../domain/observations/observationForm';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { removePendingFiles } from '../files/pendingFiles';
import type { Services } from '../Services';
import { storeObservationPhotos } from './observationPhotos';

// The draft owns the file of each of its photos that no attachment record owns.

/** The picker reports a pending photo once, so a second load must wait until the first has stored it. */
const loadMutex = new Mutex();

function listPaths(photos: readonly Attachment[]): string[] {
  return photos.map(({ fileUri }) => fileUri);
}

/** Replaces the draft, and resolves to the paths that lost their owner, for `removePendingFiles`. */
export async function replaceDraft(sql: SqlExecutor, draft: ObservationDraft | null): Promise<string[]> {
  const previousPhotos = (await observationDraftTable.findValue(sql))?.values.photos ?? [];
  const draftPaths = listPaths(draft?.values.photos ?? []);
  const recordPaths = listPaths(
    await listAttachments(
      sql,
      previousPhotos.map(({ id }) => id),
    ),
  );
  const releasedPaths = listPaths(previousPhotos).filter(
    (path) => !draftPaths.includes(path) && !recordPaths.includes(path),
  );

  if (draft) await observationDraftTable.saveValue(sql, draft);
  else await observationDraftTable.deleteValue(sql);
  await deletePendingPaths(sql, draftPaths);
  await insertPendingPaths(sql, releasedPaths);
  return releasedPaths;
}

/** Stores `draft`, or discards the stored one when `draft` is null. */
export async function saveDraft(services: Services, draft: ObservationDraft | null): Promise<void> {
  const releasedPaths = await services.database.runTransaction((sql) => replaceDraft(sql, draft));
  await removePendingFiles(services, releasedPaths);
}

/** A deletion or an import may have removed a photo's file, or stored the photo under another path. */
async function listSurvivingPhotos(
  { database, fileStore }: Services,
  photos: readonly Attachment[],
): Promise<Attachment[]> {
  const survivingPhotos: Attachment[] = [];
  for (const photo of photos) {
    const record = await database.runRead((sql) => attachmentTable.findRecord(sql, photo.id));
    if (record) survivingPhotos.push(record);
    else if ((await fileStore.getSize(photo.fileUri)) !== null) survivingPhotos.push(photo);
  }
  return survivingPhotos;
}

function withPhotos(draft: ObservationDraft, photos: Attachment[]): ObservationDraft {
  return { ...draft, values: { ...draft.values, photos } };
}

/** Adds the photos of a picker that finished after Android destroyed the activity. */
async function addPendingPhotos(services: Services, draft: ObservationDraft): Promise<ObservationDraft> {
  const documentCapture = await services.database.runRead((sql) => documentCaptureTable.findValue(sql));
  // The document editor opened that picker, so its photo is not for this draft.
  if (documentCapture) return draft;
  const uris = await services.photoSource.getPendingPhotoUris().catch(() => []);
  const { photos } = await storeObservationPhotos(services, draft, uris);
  if (photos.length === 0) return draft;
  const completedDraft = withPhotos(draft, [...draft.values.photos, ...photos]);
  await saveDraft(services, completedDraft);
  return completedDraft;
}

/** Resolves to null when no draft is worth resuming. */
export function loadDraft(services: Services): Promise<ObservationDraft | null> {
  return loadMutex.runExclusive(async () => {
    const storedDraft = await services.database.runRead((sql) => observationDraftTable.findValue(sql));
    if (!storedDraft) return null;
    const photos = await listSurvivingPhotos(services, storedDraft.values.photos);
    const draft = await addPendingPhotos(services, withPhotos(storedDraft, photos));
    return isFormBlank(draft.values) ? null : draft;
  });
}

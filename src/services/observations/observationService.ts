import { attachmentTable, listAttachments } from '../../data/repositories/attachmentRepository';
import { observationTable } from '../../data/repositories/observationRepository';
import { deletePendingPaths } from '../../data/repositories/pendingFileRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { observationSchema, type Observation } from '../../domain/observations/observation';
import { toObservationContent, type ObservationDraft } from '../../domain/observations/observationForm';
import { toTimestamp } from '../../domain/time/timestamp';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { saveObservationDoses } from '../doses/observationDoses';
import { deleteAttachmentRecords, removePendingFiles } from '../files/pendingFiles';
import type { Services } from '../Services';
import { replaceDraft } from './draftService';

export interface ObservationWithPhotos {
  observation: Observation;
  photos: Attachment[];
}

export async function findObservationWithPhotos(
  sql: SqlExecutor,
  observationId: string,
): Promise<ObservationWithPhotos | null> {
  const observation = await observationTable.findRecord(sql, observationId);
  return observation && { observation, photos: await listAttachments(sql, observation.attachmentIds) };
}

/** Creates or updates the observation and ends the draft, in one transaction. */
export async function saveObservation(
  services: Services,
  { observationId, values }: ObservationDraft,
): Promise<void> {
  const updatedAt = toTimestamp(services.clock.getCurrentTime());
  const releasedPaths = await services.database.runTransaction(async (sql) => {
    const previous = await findObservationWithPhotos(sql, observationId);
    const observation = observationSchema.validateSync({
      ...toObservationContent(values),
      id: observationId,
      createdAt: previous?.observation.createdAt ?? updatedAt,
      updatedAt,
    });
    const removedPhotos = previous?.photos.filter(({ id }) => !observation.attachmentIds.includes(id)) ?? [];

    await observationTable.saveRecord(sql, observation);
    await saveObservationDoses(sql, {
      observationId,
      occurredAt: observation.occurredAt,
      previousOccurredAt: previous?.observation.occurredAt ?? null,
      treatmentIds: values.treatmentIds,
    });
    await attachmentTable.saveRecords(sql, values.photos);
    await deletePendingPaths(
      sql,
      values.photos.map(({ fileUri }) => fileUri),
    );
    return [...(await replaceDraft(sql, null)), ...(await deleteAttachmentRecords(sql, removedPhotos))];
  });
  await removePendingFiles(services, releasedPaths);
}

export interface ObservationDeletion {
  observationId: string;
  /** Set by the editor, whose draft ends with the observation. Any other draft is kept. */
  shouldDiscardDraft?: boolean;
}

export async function deleteObservation(
  services: Services,
  { observationId, shouldDiscardDraft = false }: ObservationDeletion,
): Promise<void> {
  const releasedPaths = await services.database.runTransaction(async (sql) => {
    const draftPaths = shouldDiscardDraft ? await replaceDraft(sql, null) : [];
    const photos = (await findObservationWithPhotos(sql, observationId))?.photos ?? [];
    await observationTable.deleteRecord(sql, observationId);
    return [...draftPaths, ...(await deleteAttachmentRecords(sql, photos))];
  });
  await removePendingFiles(services, releasedPaths);
}

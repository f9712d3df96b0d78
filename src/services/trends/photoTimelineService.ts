import { listAttachments } from '../../data/repositories/attachmentRepository';
import {
  readObservationPage,
  type ObservationCursor,
} from '../../data/repositories/observationPageRepository';
import { observationTable } from '../../data/repositories/observationRepository';
import { toEpochMs } from '../../domain/time/timestamp';
import { pairPhotos, type PhotoComparison, type TimelinePhoto } from '../../domain/trends/photoTimeline';
import type { Services } from '../Services';

export interface PhotoPage {
  /** Newest observation first. */
  photos: TimelinePhoto[];
  /** Null on the last page. */
  olderCursor: ObservationCursor | null;
}

export function loadPhotoPage({ database }: Services, cursor: ObservationCursor): Promise<PhotoPage> {
  return database.runRead(async (sql) => {
    const { observations, olderCursor } = await readObservationPage(sql, { isPhotoRequired: true }, cursor);
    const attachments = await listAttachments(
      sql,
      observations.flatMap(({ attachmentIds }) => attachmentIds),
    );
    return { photos: pairPhotos(attachments, observations), olderCursor };
  });
}

/** Resolves to null when either of the two `attachmentIds` no longer exists. */
export function loadPhotoComparison(
  { database }: Services,
  attachmentIds: readonly string[],
): Promise<PhotoComparison | null> {
  return database.runRead(async (sql) => {
    const photos: TimelinePhoto[] = [];
    for (const attachment of await listAttachments(sql, attachmentIds)) {
      const observation = await observationTable.findRecord(sql, attachment.ownerId);
      if (observation) photos.push({ attachment, observation });
    }
    const [earlierPhoto, laterPhoto] = photos.sort(
      (first, second) => toEpochMs(first.observation.occurredAt) - toEpochMs(second.observation.occurredAt),
    );
    return earlierPhoto && laterPhoto ? { earlierPhoto, laterPhoto } : null;
  });
}

import type { Attachment } from '../../src/domain/attachments/attachment';
import { MAX_PHOTO_COUNT, type Observation } from '../../src/domain/observations/observation';
import { shiftDate } from '../../src/domain/time/localDate';
import { buildAttachment, buildObservation } from '../builders';

/** Returns `photoCount` photos in as few observations as possible, one a day from 1 December 2026. */
export function buildPhotoRecords(photoCount: number): {
  observations: Observation[];
  attachments: Attachment[];
} {
  const observations: Observation[] = [];
  const attachments: Attachment[] = [];
  while (attachments.length < photoCount) {
    const date = shiftDate('2026-12-01', observations.length);
    const observation = buildObservation({ occurredAt: `${date}T09:00:00+01:00` });
    const length = Math.min(MAX_PHOTO_COUNT, photoCount - attachments.length);
    const photos = Array.from({ length }, () => buildAttachment({ ownerId: observation.id }));
    observations.push({ ...observation, attachmentIds: photos.map(({ id }) => id) });
    attachments.push(...photos);
  }
  return { observations, attachments };
}

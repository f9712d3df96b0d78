import type { Attachment } from '../src/domain/attachments/attachment';
import type { Observation } from '../src/domain/observations/observation';
import type { LocalDate } from '../src/domain/time/localDate';
import { buildAttachment, buildObservation } from './builders';

/** Returns one observation for each of `dates`, each with `photoCount` photos. */
export function buildPhotoRecords(
  dates: readonly LocalDate[],
  photoCount = 1,
): { observations: Observation[]; attachments: Attachment[] } {
  const observations = dates.map((date) => buildObservation({ occurredAt: `${date}T09:00:00+01:00` }));
  const attachments = observations.flatMap((observation) => {
    const photos = Array.from({ length: photoCount }, () => buildAttachment({ ownerId: observation.id }));
    observation.attachmentIds = photos.map(({ id }) => id);
    return photos;
  });
  return { observations, attachments };
}

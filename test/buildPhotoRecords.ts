import type { Attachment } from '../src/domain/attachments/attachment';
import { MAX_PHOTO_COUNT, type Observation } from '../src/domain/observations/observation';
import { shiftDate, type LocalDate } from '../src/domain/time/localDate';
import { buildAttachment, buildObservation } from './builders';

interface PhotoRecords {
  observations: Observation[];
  attachments: Attachment[];
}

function buildDayRecords(date: LocalDate, photoCount: number): PhotoRecords {
  const observation = buildObservation({ occurredAt: `${date}T09:00:00+01:00` });
  const attachments = Array.from({ length: photoCount }, () => buildAttachment({ ownerId: observation.id }));
  return { observations: [{ ...observation, attachmentIds: attachments.map(({ id }) => id) }], attachments };
}

function mergeRecords(days: PhotoRecords[]): PhotoRecords {
  return {
    observations: days.flatMap(({ observations }) => observations),
    attachments: days.flatMap(({ attachments }) => attachments),
  };
}

/** Returns one observation for each of `dates`, each with `photoCount` photos. */
export function buildPhotoRecords(dates: readonly LocalDate[], photoCount = 1): PhotoRecords {
  return mergeRecords(dates.map((date) => buildDayRecords(date, photoCount)));
}

/** Returns `totalCount` photos in as few observations as possible, one a day from 1 December 2026. */
export function buildPackedPhotoRecords(totalCount: number): PhotoRecords {
  const days = Array.from({ length: Math.ceil(totalCount / MAX_PHOTO_COUNT) }, (_, dayIndex) =>
    buildDayRecords(
      shiftDate('2026-12-01', dayIndex),
      Math.min(MAX_PHOTO_COUNT, totalCount - dayIndex * MAX_PHOTO_COUNT),
    ),
  );
  return mergeRecords(days);
}

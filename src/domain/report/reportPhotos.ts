import type { Observation } from '../observations/observation';
import type { Timestamp } from '../time/timestamp';

/** The total length of the photos as base64. A print renderer that runs out of memory never answers. */
export const MAX_EMBEDDED_PHOTO_BYTES = 15_000_000;
/** The smallest share of that limit in which a photo is still useful. */
const MIN_BYTES_PER_PHOTO = 150_000;
/** Deriving a count from the byte limit lets the screen name it before any photo is encoded. */
export const MAX_REPORT_PHOTO_COUNT = MAX_EMBEDDED_PHOTO_BYTES / MIN_BYTES_PER_PHOTO;

export interface ObservationPhoto {
  attachmentId: string;
  occurredAt: Timestamp;
}

/** The JPEG as base64, or the reason for leaving the photo out. */
export type PhotoEncoding = { status: 'embedded'; base64: string } | { status: 'overLimit' | 'unreadable' };
export type ReportPhoto = ObservationPhoto & PhotoEncoding;

export function listObservationPhotos(observations: readonly Observation[]): ObservationPhoto[] {
  return observations.flatMap(({ attachmentIds, occurredAt }) =>
    attachmentIds.map((attachmentId) => ({ attachmentId, occurredAt })),
  );
}

/** Returns the number of oldest photos that the report leaves out. */
export function countPhotosOverLimit(photoCount: number): number {
  return Math.max(0, photoCount - MAX_REPORT_PHOTO_COUNT);
}

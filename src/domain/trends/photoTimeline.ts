import type { Attachment } from '../attachments/attachment';
import type { Observation } from '../observations/observation';
import type { LocalDate } from '../time/localDate';
import { getRecordedDate } from '../time/timestamp';

export interface TimelinePhoto {
  attachment: Attachment;
  observation: Observation;
}

export interface PhotoComparison {
  earlierPhoto: TimelinePhoto;
  laterPhoto: TimelinePhoto;
}

export type TimelineItem =
  { type: 'month'; key: string; date: LocalDate } | { type: 'row'; key: string; photos: TimelinePhoto[] };

/** Returns the photos in the order of `attachments`, without those whose owner is not in `observations`. */
export function pairPhotos(
  attachments: readonly Attachment[],
  observations: readonly Observation[],
): TimelinePhoto[] {
  const observationsById = new Map(observations.map((observation) => [observation.id, observation]));
  return attachments.flatMap((attachment) => {
    const observation = observationsById.get(attachment.ownerId);
    return observation ? [{ attachment, observation }] : [];
  });
}

export function getPhotoDate({ observation }: TimelinePhoto): LocalDate {
  return getRecordedDate(observation.occurredAt);
}

/** Flattens `photos` for a virtualised list: a heading for each month, then rows of `columnCount` photos. */
export function listTimelineItems(photos: readonly TimelinePhoto[], columnCount: number): TimelineItem[] {
  const items: TimelineItem[] = [];
  let currentMonth: string | null = null;
  for (const photo of photos) {
    const date = getPhotoDate(photo);
    const month = date.slice(0, 7);
    if (month !== currentMonth) items.push({ type: 'month', key: `month-${photo.attachment.id}`, date });
    currentMonth = month;

    const lastItem = items.at(-1);
    if (lastItem?.type === 'row' && lastItem.photos.length < columnCount) lastItem.photos.push(photo);
    else items.push({ type: 'row', key: photo.attachment.id, photos: [photo] });
  }
  return items;
}

/** Keeps at most two ids. A third replaces the second, so that the first stays as the reference. */
export function togglePhotoId(selectedIds: readonly string[], id: string): string[] {
  if (selectedIds.includes(id)) return selectedIds.filter((selectedId) => selectedId !== id);
  return [...selectedIds.slice(0, 1), id];
}

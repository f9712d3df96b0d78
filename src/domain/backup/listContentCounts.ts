import type { RecordCounts } from './backupFormat';

const CONTENT_NAMES = [
  'observations',
  'photos',
  'documents',
  'results',
  'treatments',
  'doseRecords',
  'appointments',
  'doctors',
  'frequentSymptoms',
  'profile',
] as const;

export type ContentName = (typeof CONTENT_NAMES)[number];

/** Returns the non-zero counts as the patient thinks of them: an attachment is a photo unless it is a document. */
export function listContentCounts(counts: RecordCounts): { name: ContentName; count: number }[] {
  const contentCounts = { ...counts, photos: counts.attachments - counts.documents };
  return CONTENT_NAMES.map((name) => ({ name, count: contentCounts[name] })).filter(({ count }) => count > 0);
}

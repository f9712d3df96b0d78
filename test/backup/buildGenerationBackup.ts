import { buildAttachment, buildObservation } from '../builders';

const PHOTO_COUNT = 5;
const PHOTO_BYTE_COUNT = 100_000;

/** Returns a backup in which every record and file shows `generation`, so that a mix of two is detected. */
export function buildGenerationBackup(generation: number) {
  const attachments = Array.from({ length: PHOTO_COUNT }, (_, index) =>
    buildAttachment({
      id: `photo-${generation}-${index}`,
      ownerId: `entry-${index}`,
      sizeBytes: PHOTO_BYTE_COUNT,
    }),
  );
  const observations = attachments.map(({ id, ownerId }) =>
    buildObservation({ id: ownerId, notes: `Generation ${generation}`, attachmentIds: [id] }),
  );
  const base64 = Buffer.alloc(PHOTO_BYTE_COUNT, generation).toString('base64');
  return {
    format: 'mast-tracker-backup',
    schemaVersion: 1,
    records: { observations, attachments },
    files: attachments.map(({ id, mimeType }) => ({ id, mimeType, base64 })),
  };
}

import { listAttachments } from '../../data/repositories/attachmentRepository';
import {
  countPhotosOverLimit,
  MAX_EMBEDDED_PHOTO_BYTES,
  type ObservationPhoto,
  type PhotoEncoding,
  type ReportPhoto,
} from '../../domain/report/reportPhotos';
import { UnreadableImageError } from '../../platform/errors';
import { throwIfCancelled } from '../cancellation';
import { createTemporaryPath } from '../files/filePaths';
import type { Services } from '../Services';

/** Tried in order until the photo fits its share of the byte limit. */
const ENCODING_STEPS = [
  { maxWidth: 800, maxHeight: 800, quality: 0.75 },
  { maxWidth: 640, maxHeight: 640, quality: 0.6 },
  { maxWidth: 400, maxHeight: 400, quality: 0.5 },
];

async function encodePhoto(
  { fileStore, imageEncoder }: Services,
  { sourcePath, outputPath, maxBytes }: { sourcePath?: string; outputPath: string; maxBytes: number },
): Promise<PhotoEncoding> {
  if (sourcePath === undefined || (await fileStore.getSize(sourcePath)) === null) {
    return { status: 'unreadable' };
  }
  try {
    for (const step of ENCODING_STEPS) {
      await imageEncoder.encodeJpeg({ ...step, sourceUri: fileStore.getUri(sourcePath), outputPath });
      const base64 = await fileStore.readBase64(outputPath);
      if (base64.length <= maxBytes) return { status: 'embedded', base64 };
    }
    return { status: 'overLimit' };
  } catch (error) {
    if (error instanceof UnreadableImageError) return { status: 'unreadable' };
    throw error;
  } finally {
    await fileStore.deleteFile(outputPath);
  }
}

interface EncodingOptions {
  signal?: AbortSignal;
  /** Called before each photo is encoded. */
  onProgress: (encodedCount: number, totalCount: number) => void;
}

/** Encodes the newest photos, one at a time to bound memory. `photos` and the result are oldest first. */
export async function encodeReportPhotos(
  services: Services,
  photos: readonly ObservationPhoto[],
  { signal, onProgress }: EncodingOptions,
): Promise<ReportPhoto[]> {
  const omittedCount = countPhotosOverLimit(photos.length);
  const selectedPhotos = photos.slice(omittedCount);
  const ids = selectedPhotos.map(({ attachmentId }) => attachmentId);
  const attachments = await services.database.runRead((sql) => listAttachments(sql, ids));
  const outputPath = createTemporaryPath('photo.jpg');
  const maxBytes = MAX_EMBEDDED_PHOTO_BYTES / selectedPhotos.length;

  const reportPhotos = photos
    .slice(0, omittedCount)
    .map((photo): ReportPhoto => ({ ...photo, status: 'overLimit' }));
  for (const [index, photo] of selectedPhotos.entries()) {
    throwIfCancelled(signal);
    onProgress(index, selectedPhotos.length);
    const sourcePath = attachments.find(({ id }) => id === photo.attachmentId)?.fileUri;
    reportPhotos.push({ ...photo, ...(await encodePhoto(services, { sourcePath, outputPath, maxBytes })) });
  }
  return reportPhotos;
}

import type { Attachment } from '../../domain/attachments/attachment';
import { toTimestamp } from '../../domain/time/timestamp';
import type { CropRectangle } from '../../platform/ImageEncoder';
import { createId } from '../createId';
import { createAttachmentPath } from '../files/filePaths';
import { writePendingFile } from '../files/pendingFiles';
import type { Services } from '../Services';
import { writeThumbnail } from './thumbnails';

const PHOTO_MIME_TYPE = 'image/jpeg';
const PHOTO_LIMITS = { maxWidth: 2000, maxHeight: 2000, quality: 0.8 };

export interface PhotoRequest extends Pick<Attachment, 'ownerType' | 'ownerId'> {
  sourceUri: string;
  crop?: CropRectangle;
}

/**
 * Re-encodes `sourceUri` into the private directory, with a thumbnail. The file is pending and the
 * attachment unsaved: the owner's transaction saves it and calls `deletePendingPaths`.
 */
export function storePhoto(
  services: Services,
  { sourceUri, crop, ownerType, ownerId }: PhotoRequest,
): Promise<Attachment> {
  const path = createAttachmentPath(PHOTO_MIME_TYPE);
  return writePendingFile(services, path, async () => {
    const image = await services.imageEncoder.encodeJpeg({
      ...PHOTO_LIMITS,
      sourceUri,
      outputPath: path,
      crop,
    });
    await writeThumbnail(services, path);
    return {
      id: createId(),
      ownerType,
      ownerId,
      fileUri: path,
      mimeType: PHOTO_MIME_TYPE,
      width: image.width,
      height: image.height,
      sizeBytes: image.sizeBytes,
      createdAt: toTimestamp(services.clock.getCurrentTime()),
    };
  });
}

/** Like `storePhoto` for a URI from `PhotoSource`, whose copy it deletes whatever the outcome. */
export async function storePickedPhoto(services: Services, request: PhotoRequest): Promise<Attachment> {
  try {
    return await storePhoto(services, request);
  } finally {
    // The system clears its cache in time, so a failed release must not lose the stored photo.
    await services.photoSource.releasePhoto(request.sourceUri).catch(() => undefined);
  }
}

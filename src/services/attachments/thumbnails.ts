import { Mutex } from 'async-mutex';
import type { Attachment } from '../../domain/attachments/attachment';
import { getThumbnailPath } from '../files/filePaths';
import type { Services } from '../Services';

const THUMBNAIL_LIMITS = { maxWidth: 400, maxHeight: 400, quality: 0.7 };

/** One image is decoded at a time, and no caller sees a thumbnail that is still being written. */
const thumbnailMutex = new Mutex();

export async function writeThumbnail({ fileStore, imageEncoder }: Services, path: string): Promise<void> {
  await imageEncoder.encodeJpeg({
    ...THUMBNAIL_LIMITS,
    sourceUri: fileStore.getUri(path),
    outputPath: getThumbnailPath(path),
  });
}

/** Resolves to the thumbnail's URI, and writes the thumbnail first when it is missing, as after an import. */
export function ensureThumbnail(
  services: Services,
  { fileUri }: Pick<Attachment, 'fileUri'>,
): Promise<string> {
  const { fileStore } = services;
  const thumbnailPath = getThumbnailPath(fileUri);
  return thumbnailMutex.runExclusive(async () => {
    if (await fileStore.getSize(thumbnailPath)) return fileStore.getUri(thumbnailPath);
    try {
      await writeThumbnail(services, fileUri);
      if ((await fileStore.getSize(fileUri)) === null) {
        throw new Error(`${fileUri} was deleted while its thumbnail was written`);
      }
    } catch (error) {
      await fileStore.deleteFile(thumbnailPath);
      throw error;
    }
    return fileStore.getUri(thumbnailPath);
  });
}

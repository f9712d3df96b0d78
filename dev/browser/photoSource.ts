import type { PhotoPickResult, PhotoSource } from '../../src/platform/PhotoSource';
import { chooseFiles, releaseObjectUrl } from './fileDialogs';

async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
  if (files.length === 0) return { status: 'cancelled' };
  return { status: 'picked', uris: files.slice(0, maxCount).map((file) => URL.createObjectURL(file)) };
}

/** The camera and the library both open the browser's file dialog. */
export const photoSource: PhotoSource = {
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  getPendingPhotoUris: () => Promise.resolve([]),
  releasePhoto: releaseObjectUrl,
};

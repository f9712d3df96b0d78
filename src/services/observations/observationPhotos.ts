import type { Attachment } from '../../domain/attachments/attachment';
import { MAX_PHOTO_COUNT } from '../../domain/observations/observation';
import type { ObservationDraft } from '../../domain/observations/observationForm';
import { StorageFullError } from '../../platform/errors';
import type { CropRectangle } from '../../platform/ImageEncoder';
import type { PhotoAccessProblem } from '../attachments/requestPhotos';
import { storePhoto, storePickedPhoto } from '../attachments/storePhoto';
import type { Services } from '../Services';

export type PhotoProblem = PhotoAccessProblem | 'unreadable' | 'storageFull' | 'tooMany';

export interface StoredPhotos {
  photos: Attachment[];
  /** Why at least one photo was left out. */
  problem: PhotoProblem | null;
}

export function getPhotoProblem(error: unknown): PhotoProblem {
  return error instanceof StorageFullError ? 'storageFull' : 'unreadable';
}

/** Stores the picked `uris` that fit in `draft`, one at a time to bound memory. One failure spares the others. */
export async function storeObservationPhotos(
  services: Services,
  { observationId, values }: ObservationDraft,
  uris: readonly string[],
): Promise<StoredPhotos> {
  const photos: Attachment[] = [];
  let problem: PhotoProblem | null = null;
  for (const sourceUri of uris) {
    try {
      if (values.photos.length + photos.length < MAX_PHOTO_COUNT) {
        photos.push(
          await storePickedPhoto(services, { sourceUri, ownerType: 'observation', ownerId: observationId }),
        );
      } else {
        await services.photoSource.releasePhoto(sourceUri);
        problem = 'tooMany';
      }
    } catch (error) {
      problem = getPhotoProblem(error);
    }
  }
  return { photos, problem };
}

/** Returns a new photo, so that discarding the edit leaves the original intact. */
export function cropPhoto(services: Services, photo: Attachment, crop: CropRectangle): Promise<Attachment> {
  const { ownerType, ownerId, fileUri } = photo;
  return storePhoto(services, { sourceUri: services.fileStore.getUri(fileUri), crop, ownerType, ownerId });
}

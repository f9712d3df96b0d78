import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Attachment } from '../../domain/attachments/attachment';
import { MAX_PHOTO_COUNT } from '../../domain/observations/observation';
import type { ObservationFormValues } from '../../domain/observations/observationForm';
import type { CropRectangle } from '../../platform/ImageEncoder';
import { requestPhotos, type PhotoOrigin } from '../../services/attachments/requestPhotos';
import {
  cropPhoto,
  getPhotoProblem,
  storeObservationPhotos,
  type PhotoProblem,
} from '../../services/observations/observationPhotos';
import { useServices } from '../useServices';
import type { DraftAutosave } from './useDraftAutosave';

export interface PhotoActionOptions {
  form: UseFormReturn<ObservationFormValues>;
  observationId: string;
  flushDraft: DraftAutosave['flushDraft'];
  /** Reports while photos are being encoded, since a save would leave them out. */
  onEncodingChange: (isEncoding: boolean) => void;
}

interface PhotoActions {
  problem: PhotoProblem | null;
  addPhotos: (source: PhotoOrigin) => void;
  applyCrop: (photo: Attachment, crop: CropRectangle) => void;
  removePhoto: (photo: Attachment) => void;
}

export function usePhotoActions({
  form,
  observationId,
  flushDraft,
  onEncodingChange,
}: PhotoActionOptions): PhotoActions {
  const services = useServices();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const isRunningRef = useRef(false);

  function updatePhotos(getPhotos: (photos: Attachment[]) => Attachment[]): void {
    form.setValue('photos', getPhotos(form.getValues('photos')));
  }

  /** Runs one action at a time, then stores the draft, which takes ownership of the new files. */
  async function runAction(action: () => Promise<PhotoProblem | null>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setProblem(null);
    const nextProblem = await action().catch(getPhotoProblem);
    isRunningRef.current = false;
    onEncodingChange(false);
    setProblem(nextProblem);
    await flushDraft();
  }

  async function pickAndStorePhotos(source: PhotoOrigin): Promise<PhotoProblem | null> {
    // Android may destroy the activity while the picker is open; the draft then receives its photos.
    await flushDraft({ isRequired: true });
    const freeCount = MAX_PHOTO_COUNT - form.getValues('photos').length;
    const result = await requestPhotos(services, source, freeCount);
    if (result.status === 'cancelled') return null;
    if (result.status === 'refused') return result.problem;

    onEncodingChange(true);
    const stored = await storeObservationPhotos(
      services,
      { observationId, values: form.getValues() },
      result.uris,
    );
    updatePhotos((photos) => [...photos, ...stored.photos]);
    return stored.problem;
  }

  async function replaceWithCrop(originalPhoto: Attachment, crop: CropRectangle): Promise<null> {
    onEncodingChange(true);
    const croppedPhoto = await cropPhoto(services, originalPhoto, crop);
    updatePhotos((photos) => photos.map((photo) => (photo.id === originalPhoto.id ? croppedPhoto : photo)));
    return null;
  }

  return {
    problem,
    addPhotos: (source) => void runAction(() => pickAndStorePhotos(source)),
    applyCrop: (photo, crop) => void runAction(() => replaceWithCrop(photo, crop)),
    removePhoto: (removedPhoto) => {
      setProblem(null);
      updatePhotos((photos) => photos.filter(({ id }) => id !== removedPhoto.id));
    },
  };
}

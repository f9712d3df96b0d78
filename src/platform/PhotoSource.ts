export type PhotoPickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoSource {
  /** Asks for the camera permission when needed. */
  takePhoto(): Promise<PhotoPickResult>;
  /** `maxCount` must be at least 1. */
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Resolves, once, to the photos of a picker that finished after Android destroyed the activity. */
  getPendingPhotoUris(): Promise<string[]>;
  /** Deletes the picker's copy, which may hold EXIF and GPS data. */
  releasePhoto(uri: string): Promise<void>;
}

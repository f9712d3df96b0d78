import type { PhotoPickResult } from '../../platform/PhotoSource';
import type { Services } from '../Services';

export type PhotoOrigin = 'camera' | 'library';
export type PhotoAccessProblem = `${PhotoOrigin}${'Denied' | 'Unavailable'}`;

type PhotoRequestResult =
  | { status: 'picked'; uris: readonly string[] }
  | { status: 'cancelled' }
  | { status: 'refused'; problem: PhotoAccessProblem };

/** Opens the camera for one photo, or the library for up to `maxCount`. Never rejects. */
export async function requestPhotos(
  { photoSource }: Services,
  source: PhotoOrigin,
  maxCount: number,
): Promise<PhotoRequestResult> {
  const picking = source === 'camera' ? photoSource.takePhoto() : photoSource.pickPhotos(maxCount);
  const result = await picking.catch((): PhotoPickResult => ({ status: 'unavailable' }));
  switch (result.status) {
    case 'picked':
      return result;
    case 'cancelled':
      return { status: 'cancelled' };
    case 'denied':
      return { status: 'refused', problem: `${source}Denied` };
    case 'unavailable':
      return { status: 'refused', problem: `${source}Unavailable` };
  }
}

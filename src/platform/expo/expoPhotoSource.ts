import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickResult, PhotoSource } from '../PhotoSource';
import { hasErrorCode } from './nativeErrors';
import { deleteIfExists } from './privateFiles';
import { runAsPromise } from './runAsPromise';

/** Compression and crop are the app's own steps: `allowsEditing` excludes multiple selection. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function deletePhoto(uri: string): void {
  // The picker's copies are `file:` URIs in the cache. A `content:` URI is the user's original.
  if (uri.startsWith('file:')) {
    deleteIfExists(new File(uri));
  }
}

async function readPickerResult(
  pendingResult: Promise<ImagePicker.ImagePickerResult>,
  maxCount: number,
): Promise<PhotoPickResult> {
  try {
    const { assets } = await pendingResult;
    const uris = (assets ?? []).map((asset) => asset.uri);
    // Android's fallback picker ignores `selectionLimit`.
    uris.slice(maxCount).forEach(deletePhoto);
    return uris.length > 0 ? { status: 'picked', uris: uris.slice(0, maxCount) } : { status: 'cancelled' };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
      return { status: 'denied' };
    }
    if (hasErrorCode(error, 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT')) {
      return { status: 'unavailable' };
    }
    throw error;
  }
}

export const expoPhotoSource: PhotoSource = {
  async takePhoto() {
    // The iOS camera rejects unless the permission was requested first.
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted
      ? readPickerResult(ImagePicker.launchCameraAsync(PICKER_OPTIONS), 1)
      : { status: 'denied' };
  },

  async pickPhotos(maxCount) {
    // A `selectionLimit` of 0 means unlimited.
    if (maxCount < 1) {
      throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
    }
    // The library picker runs outside the app and needs no permission.
    const pendingResult = ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return await readPickerResult(pendingResult, maxCount);
  },

  async getPendingPhotoUris() {
    const result = await ImagePicker.getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return (assets ?? []).map((asset) => asset.uri);
  },

  releasePhoto: (uri) => runAsPromise(() => deletePhoto(uri)),
};

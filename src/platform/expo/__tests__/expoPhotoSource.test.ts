import { createCodedError } from './nativeTestSetup';

import * as ImagePicker from 'expo-image-picker';

import { expoPhotoSource } from '../expoPhotoSource';
import { disk, writeText } from './fileSystemMock';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

function buildResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 1, height: 1 })) };
}

function mockCameraPermission(granted: boolean): void {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

describe('takePhoto', () => {
  it('returns the photo once the permission is granted', async () => {
    mockCameraPermission(true);
    picker.launchCameraAsync.mockResolvedValue(buildResult('file:///cache/a'));

    expect(await expoPhotoSource.takePhoto()).toEqual({ status: 'picked', uris: ['file:///cache/a'] });
  });

  it('does not open the camera without the permission', async () => {
    mockCameraPermission(false);

    expect(await expoPhotoSource.takePhoto()).toEqual({ status: 'denied' });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
  ])('maps %s to %s', async (code, expectedStatus) => {
    mockCameraPermission(true);
    picker.launchCameraAsync.mockRejectedValue(createCodedError(code));

    expect(await expoPhotoSource.takePhoto()).toEqual({ status: expectedStatus });
  });
});

describe('pickPhotos', () => {
  it('limits a multiple selection, without editing', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(buildResult('file:///cache/a'));

    await expoPhotoSource.pickPhotos(3);

    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      allowsMultipleSelection: true,
      selectionLimit: 3,
      orderedSelection: true,
    });
  });

  it('reports a cancel', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoSource.pickPhotos(3)).toEqual({ status: 'cancelled' });
  });

  it('discards the photos beyond maxCount', async () => {
    writeText('file:///cache/b', 'exif');
    picker.launchImageLibraryAsync.mockResolvedValue(buildResult('file:///cache/a', 'file:///cache/b'));

    expect(await expoPhotoSource.pickPhotos(1)).toEqual({ status: 'picked', uris: ['file:///cache/a'] });
    expect(disk.files.size).toBe(0);
  });

  it('rejects a maxCount of 0, which the picker reads as unlimited', async () => {
    await expect(expoPhotoSource.pickPhotos(0)).rejects.toThrow(RangeError);
  });
});

describe('getPendingPhotoUris', () => {
  it.each([
    [buildResult('file:///cache/a'), ['file:///cache/a']],
    [{ code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'failed' }, []],
    [null, []],
  ])('maps the pending result %j', async (result, expectedUris) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await expoPhotoSource.getPendingPhotoUris()).toEqual(expectedUris);
  });
});

describe('releasePhoto', () => {
  it('never deletes an original from the library', async () => {
    writeText('content://media/1', 'original');

    await expoPhotoSource.releasePhoto('content://media/1');

    expect(disk.files.size).toBe(1);
  });
});

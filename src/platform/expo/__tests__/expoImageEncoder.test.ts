import './nativeTestSetup';

import { StorageFullError, UnreadableImageError } from '../../errors';
import { expoImageEncoder } from '../expoImageEncoder';
import { disk, FILES_URI, Paths, writeText } from './fileSystemMock';

const mockManipulate = jest.fn<unknown, unknown[]>();
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (...parameters: unknown[]) => mockManipulate(...parameters) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const BOUNDS = { maxWidth: 2000, maxHeight: 2000 };
const REQUEST = { sourceUri: 'file:///source.heic', outputPath: 'photos/a.jpg', quality: 0.8, ...BOUNDS };
const CROP = { x: 10.6, y: 20.6, width: 300.6, height: 400.6 };

const image = { width: 2000, height: 1500, saveAsync: jest.fn(), release: jest.fn() };
const context = { crop: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

beforeEach(() => {
  mockManipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(image);
  writeText('file:///cache/output.jpg', 'jpeg');
  image.saveAsync.mockResolvedValue({ uri: 'file:///cache/output.jpg', width: 2000, height: 1500 });
});

describe('expoImageEncoder', () => {
  it('scales through the load bounds, which never enlarge', async () => {
    await expoImageEncoder.encodeJpeg(REQUEST);

    expect(mockManipulate.mock.calls).toEqual([[REQUEST.sourceUri, BOUNDS]]);
  });

  it('saves a JPEG at the requested quality', async () => {
    await expoImageEncoder.encodeJpeg(REQUEST);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('returns the dimensions and size of the output', async () => {
    expect(await expoImageEncoder.encodeJpeg(REQUEST)).toEqual({ width: 2000, height: 1500, sizeBytes: 4 });
  });

  it('moves the output out of the cache', async () => {
    await expoImageEncoder.encodeJpeg(REQUEST);

    expect([...disk.files.keys()]).toEqual([`${FILES_URI}/photos/a.jpg`]);
  });

  it('crops the full-size source before it scales', async () => {
    await expoImageEncoder.encodeJpeg({ ...REQUEST, crop: CROP });

    expect(mockManipulate.mock.calls).toEqual([[REQUEST.sourceUri], [image, BOUNDS]]);
  });

  it('rounds the crop rectangle down', async () => {
    await expoImageEncoder.encodeJpeg({ ...REQUEST, crop: CROP });

    expect(context.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 300, height: 400 });
  });

  it('releases the context and image of each pass', async () => {
    await expoImageEncoder.encodeJpeg({ ...REQUEST, crop: CROP });

    expect(context.release).toHaveBeenCalledTimes(2);
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  it('maps a decoding failure to UnreadableImageError', async () => {
    context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(expoImageEncoder.encodeJpeg(REQUEST)).rejects.toThrow(UnreadableImageError);
  });

  it('refuses to encode on a full disk', async () => {
    Paths.availableDiskSpace = 100_000;

    await expect(expoImageEncoder.encodeJpeg(REQUEST)).rejects.toThrow(StorageFullError);
  });
});

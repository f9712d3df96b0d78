import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { StorageFullError, UnreadableImageError } from '../errors';
import type { CropRectangle, EncodedImage, ImageEncoder, JpegRequest } from '../ImageEncoder';
import { isStorageFull, runFileWrite } from './nativeErrors';
import { moveToPrivateFile } from './privateFiles';

/** The uncompressed size, which bounds the size of the JPEG. */
const BYTES_PER_PIXEL = 3;

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new UnreadableImageError('sourceUri cannot be decoded as an image', { cause: error });
  } finally {
    context.release();
  }
}

/** Rounds down, because Android throws for a rectangle that exceeds the bitmap by one pixel. */
function cropImage(sourceUri: string, { x, y, width, height }: CropRectangle): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  context.crop({
    originX: Math.floor(x),
    originY: Math.floor(y),
    width: Math.max(1, Math.floor(width)),
    height: Math.max(1, Math.floor(height)),
  });
  return renderImage(context);
}

/** The bounds of `manipulate` never enlarge, unlike `resize`. They apply on load, so a crop is a pass before. */
async function loadImage({ sourceUri, crop, maxWidth, maxHeight }: JpegRequest): Promise<ImageRef> {
  const croppedImage = crop && (await cropImage(sourceUri, crop));
  try {
    return await renderImage(ImageManipulator.manipulate(croppedImage ?? sourceUri, { maxWidth, maxHeight }));
  } finally {
    croppedImage?.release();
  }
}

/** Encodes from pixels, so no EXIF or GPS data carries over. */
async function saveImage(image: ImageRef, { quality, outputPath }: JpegRequest): Promise<EncodedImage> {
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const outputFile = await moveToPrivateFile(uri, outputPath);
  return { width, height, sizeBytes: outputFile.size };
}

export const expoImageEncoder: ImageEncoder = {
  async encodeJpeg(request) {
    const image = await loadImage(request);
    try {
      // On a full disk Android's `saveAsync` resolves with a truncated file, so the space is checked first.
      const requiredByteCount = image.width * image.height * BYTES_PER_PIXEL;
      if (isStorageFull(requiredByteCount)) {
        throw new StorageFullError(`encoding needs ${requiredByteCount} bytes of free space`);
      }
      return await runFileWrite(() => saveImage(image, request));
    } finally {
      image.release();
    }
  },
};

import { UnreadableImageError } from '../../src/platform/errors';
import type { ImageEncoder } from '../../src/platform/ImageEncoder';
import type { BlobStore } from './BlobStore';
import { createCanvasContext } from './createCanvasContext';
import { fetchBlob } from './createFileStore';

async function decodeImage(sourceUri: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(await fetchBlob(sourceUri));
  } catch (error) {
    throw new UnreadableImageError(`sourceUri ${sourceUri} is not a decodable image`, { cause: error });
  }
}

export function createImageEncoder(blobStore: BlobStore): ImageEncoder {
  return {
    async encodeJpeg({ sourceUri, outputPath, maxWidth, maxHeight, quality, crop }) {
      const image = await decodeImage(sourceUri);
      const source = crop ?? { x: 0, y: 0, width: image.width, height: image.height };
      const scale = Math.min(1, maxWidth / source.width, maxHeight / source.height);
      const width = Math.max(1, Math.round(source.width * scale));
      const height = Math.max(1, Math.round(source.height * scale));

      const context = createCanvasContext(width, height, 'white');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, source.x, source.y, source.width, source.height, 0, 0, width, height);
      image.close();

      const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
      await blobStore.putBlob(outputPath, jpeg);
      return { width, height, sizeBytes: jpeg.size };
    },
  };
}

import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { UnreadableImageError } from '../../src/platform/errors';
import type { FileStore } from '../../src/platform/FileStore';
import type { EncodedImage, ImageEncoder, JpegRequest } from '../../src/platform/ImageEncoder';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** A fake image is the JPEG signature followed by its dimensions as text. */
export function encodeFakeImage(width: number, height: number): Buffer {
  return Buffer.concat([Buffer.from(JPEG_SIGNATURE), Buffer.from(`image ${width}x${height}`)]);
}

export class FakeImageEncoder implements ImageEncoder {
  readonly requests: JpegRequest[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async encodeJpeg(request: JpegRequest): Promise<EncodedImage> {
    this.requests.push(request);
    const match = /image (\d+)x(\d+)/.exec(readFileSync(fileURLToPath(request.sourceUri), 'latin1'));
    if (!match) throw new UnreadableImageError(`${request.sourceUri} is not a fake image`);

    const source = request.crop ?? { width: Number(match[1]), height: Number(match[2]) };
    const scale = Math.min(1, request.maxWidth / source.width, request.maxHeight / source.height);
    const width = Math.round(source.width * scale);
    const height = Math.round(source.height * scale);
    const bytes = encodeFakeImage(width, height);
    await this.fileStore.writeBase64(request.outputPath, bytes.toString('base64'));
    return { width, height, sizeBytes: bytes.length };
  }
}

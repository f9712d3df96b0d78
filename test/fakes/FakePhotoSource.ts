import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { PhotoPickResult, PhotoSource } from '../../src/platform/PhotoSource';
import { encodeFakeImage } from './FakeImageEncoder';

export class FakePhotoSource implements PhotoSource {
  nextResult: PhotoPickResult = { status: 'cancelled' };
  pendingUris: string[] = [];

  constructor(readonly cacheDirectory: string) {}

  /** Makes the camera or the library return one new file per item. Other content is an unreadable image. */
  offerPhotos(contents: (string | Uint8Array)[] = [encodeFakeImage(4000, 3000)]): string[] {
    mkdirSync(this.cacheDirectory, { recursive: true });
    const uris = contents.map((content) => {
      const filePath = join(this.cacheDirectory, `${randomUUID()}.heic`);
      writeFileSync(filePath, content);
      return pathToFileURL(filePath).href;
    });
    this.nextResult = { status: 'picked', uris };
    return uris;
  }

  async takePhoto(): Promise<PhotoPickResult> {
    return this.nextResult;
  }

  async pickPhotos(_maxCount: number): Promise<PhotoPickResult> {
    return this.nextResult;
  }

  async getPendingPhotoUris(): Promise<string[]> {
    return this.pendingUris.splice(0);
  }

  async releasePhoto(uri: string): Promise<void> {
    rmSync(fileURLToPath(uri), { force: true });
  }
}

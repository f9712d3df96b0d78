import type { FileReader as ChunkReader, FileStore, FileWriter } from '../../src/platform/FileStore';
import type { BlobStore } from './BlobStore';

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  return response.blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,?/, ''));
    reader.onerror = () => reject(new Error('The blob is unreadable', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

function createReader(blob: Blob): ChunkReader {
  let byteOffset = 0;
  return {
    async readChunk(maxByteCount) {
      const chunk = blob.slice(byteOffset, byteOffset + maxByteCount);
      byteOffset += chunk.size;
      return new Uint8Array(await chunk.arrayBuffer());
    },
    close: () => Promise.resolve(),
  };
}

function createWriter(blobStore: BlobStore, path: string): FileWriter {
  const chunks: Blob[] = [];
  return {
    writeChunk(bytes) {
      chunks.push(new Blob([bytes.slice()]));
      return Promise.resolve();
    },
    close: () => blobStore.putBlob(path, new Blob(chunks)),
  };
}

export function createFileStore(blobStore: BlobStore): FileStore {
  return {
    getUri: (path) => blobStore.getUrl(path),
    getSize: (path) => Promise.resolve(blobStore.findBlob(path)?.size ?? null),
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    copyFile: async (sourceUri, path) => blobStore.putBlob(path, await fetchBlob(sourceUri)),
    readBase64: async (path) => encodeBase64(blobStore.getBlob(path)),
    writeBase64: async (path, base64) => blobStore.putBlob(path, await fetchBlob(`data:;base64,${base64}`)),
    appendBase64: async (path, base64) =>
      blobStore.putBlob(path, new Blob([blobStore.getBlob(path), await fetchBlob(`data:;base64,${base64}`)])),
    openReader: (path) => Promise.resolve().then(() => createReader(blobStore.getBlob(path))),
    openWriter: (path) => Promise.resolve(createWriter(blobStore, path)),
    deleteFile: (path) => blobStore.deleteBlob(path),
    async deleteDirectory(directoryPath) {
      const paths = blobStore.listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
      await Promise.all(paths.map((path) => blobStore.deleteBlob(path)));
    },
  };
}

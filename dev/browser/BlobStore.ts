const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  jpg: 'image/jpeg',
  json: 'application/json',
  pdf: 'application/pdf',
  png: 'image/png',
};

/**
 * Files by path. They are indexed in memory because `FileStore.getUri` is synchronous, and written through
 * to a directory of the origin private file system when one is given.
 */
export class BlobStore {
  private readonly blobsByPath = new Map<string, Blob>();
  private readonly urlsByPath = new Map<string, string>();

  constructor(private readonly directory?: FileSystemDirectoryHandle) {}

  static async openPersistentStore(): Promise<BlobStore> {
    const rootDirectory = await navigator.storage.getDirectory();
    const directory = await rootDirectory.getDirectoryHandle('files', { create: true });
    const store = new BlobStore(directory);
    for await (const [name, handle] of directory.entries()) {
      if (handle instanceof FileSystemFileHandle) {
        store.blobsByPath.set(decodeURIComponent(name), await handle.getFile());
      }
    }
    return store;
  }

  listPaths(): string[] {
    return [...this.blobsByPath.keys()];
  }

  findBlob(path: string): Blob | undefined {
    return this.blobsByPath.get(path);
  }

  getBlob(path: string): Blob {
    const blob = this.findBlob(path);
    if (!blob) throw new Error(`No file exists at path ${path}`);
    return blob;
  }

  /** A missing file gets a URL that fails to load, as a missing file's URI does on a phone. */
  getUrl(path: string): string {
    const blob = this.findBlob(path);
    if (!blob) return `blob:${location.origin}/missing/${path}`;

    const mimeType = MIME_TYPES_BY_EXTENSION[path.split('.').at(-1) ?? ''];
    const url = this.urlsByPath.get(path) ?? URL.createObjectURL(new Blob([blob], { type: mimeType }));
    this.urlsByPath.set(path, url);
    return url;
  }

  async putBlob(path: string, blob: Blob): Promise<void> {
    let storedBlob = blob;
    if (this.directory) {
      const handle = await this.directory.getFileHandle(encodeURIComponent(path), { create: true });
      await blob.stream().pipeTo(await handle.createWritable());
      storedBlob = await handle.getFile();
    }
    this.revokeUrl(path);
    this.blobsByPath.set(path, storedBlob);
  }

  async deleteBlob(path: string): Promise<void> {
    this.revokeUrl(path);
    if (this.blobsByPath.delete(path)) await this.directory?.removeEntry(encodeURIComponent(path));
  }

  private revokeUrl(path: string): void {
    const url = this.urlsByPath.get(path);
    if (url) URL.revokeObjectURL(url);
    this.urlsByPath.delete(path);
  }
}

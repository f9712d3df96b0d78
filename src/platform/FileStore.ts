export interface FileReader {
  /** Resolves to at most `maxByteCount` bytes, and to an empty array at the end of the file. */
  readChunk(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeChunk(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private directory. Each `path` is relative to it, because its absolute location changes
 * between launches on iOS. A write creates parent directories, replaces an existing file, and rejects
 * with `StorageFullError` when the disk is full.
 */
export interface FileStore {
  /** Returns a URI for image views and native modules. It must not be stored. */
  getUri(path: string): string;
  /** Resolves to the size in bytes, or to null when the file is missing. */
  getSize(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Copies from a picker's URI or from a URI returned by `getUri`. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Invalid characters may be skipped: a caller with untrusted `base64` checks the resulting size. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Like `writeBase64`, but adds the bytes to the end of an existing file. */
  appendBase64(path: string, base64: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** Succeeds when the file is already missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Succeeds when the directory is already missing. */
  deleteDirectory(path: string): Promise<void>;
}

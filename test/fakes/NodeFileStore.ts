import * as fs from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileReader, FileStore, FileWriter } from '../../src/platform/FileStore';

/** A `FileStore` on a real directory. */
export class NodeFileStore implements FileStore {
  constructor(readonly directory: string) {}

  getUri(path: string): string {
    return pathToFileURL(this.resolvePath(path)).href;
  }

  async getSize(path: string): Promise<number | null> {
    return fs.statSync(this.resolvePath(path), { throwIfNoEntry: false })?.size ?? null;
  }

  async getFreeByteCount(): Promise<number> {
    const { bavail, bsize } = fs.statfsSync(dirname(this.directory));
    return bavail * bsize;
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    fs.copyFileSync(fileURLToPath(sourceUri), this.prepareOutputPath(path));
  }

  async readBase64(path: string): Promise<string> {
    return fs.readFileSync(this.resolvePath(path), 'base64');
  }

  async writeBase64(path: string, base64: string): Promise<void> {
    fs.writeFileSync(this.prepareOutputPath(path), base64, 'base64');
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    fs.appendFileSync(this.resolvePath(path), base64, 'base64');
  }

  async openReader(path: string): Promise<FileReader> {
    const descriptor = fs.openSync(this.resolvePath(path), 'r');
    return {
      readChunk: async (maxByteCount) => {
        const bytes = new Uint8Array(maxByteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: async () => fs.closeSync(descriptor),
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    const descriptor = fs.openSync(this.prepareOutputPath(path), 'w');
    return {
      writeChunk: async (bytes) => fs.writeFileSync(descriptor, bytes),
      close: async () => fs.closeSync(descriptor),
    };
  }

  async deleteFile(path: string): Promise<void> {
    fs.rmSync(this.resolvePath(path), { force: true });
  }

  async deleteDirectory(path: string): Promise<void> {
    fs.rmSync(this.resolvePath(path), { force: true, recursive: true });
  }

  /** Returns every stored path, sorted. */
  listPaths(): string[] {
    if (!fs.existsSync(this.directory)) return [];
    return fs
      .readdirSync(this.directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(this.directory, join(entry.parentPath, entry.name)))
      .sort();
  }

  resolvePath(path: string): string {
    return join(this.directory, path);
  }

  private prepareOutputPath(path: string): string {
    const absolutePath = this.resolvePath(path);
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }
}

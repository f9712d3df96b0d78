import path from 'node:path';

/** An in-memory expo-file-system that throws wherever the Swift or Kotlin implementation does. */
export const disk = { files: new Map<string, Buffer>(), directories: new Set<string>() };
export const Paths = { document: 'file:///documents', availableDiskSpace: 0 };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const PRIVATE_URI = 'file:///documents/private';
export const FILES_URI = `${PRIVATE_URI}/files`;

export function resetDisk(): void {
  disk.files.clear();
  disk.directories = new Set([Paths.document, 'file:///cache']);
  Paths.availableDiskSpace = 1e10;
}

export function writeText(uri: string, text: string): void {
  disk.files.set(uri, Buffer.from(text));
  new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
}

export function readText(uri: string): string | undefined {
  return disk.files.get(uri)?.toString();
}

function requireCondition(condition: boolean, message: string): void {
  if (!condition) {
    throw new Error(message);
  }
}

abstract class Entry {
  uri: string;
  abstract readonly exists: boolean;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get parentDirectory(): Directory {
    return new Directory(path.posix.dirname(this.uri));
  }

  delete(): void {
    requireCondition(this.exists, `${this.uri} does not exist`);
    for (const uri of [...disk.files.keys(), ...disk.directories]) {
      if (uri === this.uri || uri.startsWith(`${this.uri}/`)) {
        disk.files.delete(uri);
        disk.directories.delete(uri);
      }
    }
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists(): boolean {
    return disk.directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    requireCondition(idempotent || !this.exists, `${this.uri} already exists`);
    if (intermediates && this.uri.includes('/') && !this.parentDirectory.exists) {
      this.parentDirectory.create({ intermediates });
    }
    disk.directories.add(this.uri);
  }

  /** Numbers a duplicate name and appends `.txt` without a `mimeType`, as an Android document provider does. */
  createFile(requestedName: string, mimeType: string | null): File {
    const name = mimeType ? requestedName : `${requestedName}.txt`;
    const file = new File(this, new File(this, name).exists ? name.replace('.', ' (1).') : name);
    file.create();
    return file;
  }
}

export class FileHandle {
  private offset = 0;

  constructor(private readonly uri: string) {}

  readBytes(length: number): Promise<Uint8Array> {
    const chunk = disk.files.get(this.uri)!.subarray(this.offset, this.offset + length);
    this.offset += chunk.length;
    return Promise.resolve(chunk);
  }

  writeBytes(bytes: Uint8Array): Promise<void> {
    disk.files.set(this.uri, Buffer.concat([disk.files.get(this.uri)!, bytes]));
    return Promise.resolve();
  }

  close(): void {
    this.offset = 0;
  }
}

export class File extends Entry {
  async canPreview(_options: object): Promise<boolean> {
    return this.exists;
  }

  async preview(_options: object): Promise<void> {
    requireCondition(this.exists, `${this.uri} does not exist`);
  }

  /** Android 9 reports no type for `.json`. */
  readonly type = null;
  readonly name = path.posix.basename(this.uri);
  readonly extension = path.posix.extname(this.uri);

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}): void {
    requireCondition(this.parentDirectory.exists, `the parent of ${this.uri} does not exist`);
    requireCondition(overwrite || !this.exists, `${this.uri} already exists`);
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  open(): FileHandle {
    requireCondition(this.exists, `${this.uri} does not exist`);
    return new FileHandle(this.uri);
  }

  base64(): Promise<string> {
    return Promise.resolve(disk.files.get(this.uri)!.toString('base64'));
  }

  write(
    content: string,
    { encoding, append }: { encoding?: BufferEncoding; append?: boolean } = {},
  ): Promise<void> {
    if (!append || !this.exists) this.create({ overwrite: true });
    disk.files.set(this.uri, Buffer.concat([disk.files.get(this.uri)!, Buffer.from(content, encoding)]));
    return Promise.resolve();
  }

  copy(destination: File, options?: { overwrite: boolean }): Promise<void> {
    requireCondition(this.exists, `${this.uri} does not exist`);
    destination.create(options);
    disk.files.set(destination.uri, disk.files.get(this.uri)!);
    return Promise.resolve();
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

import { BackupError } from '../../domain/backup/BackupError';
import type { FilePicker, PickedFile } from '../../platform/FilePicker';
import type { FileStore } from '../../platform/FileStore';
import { createId } from '../createId';
import { TEMPORARY_DIRECTORY } from '../files/filePaths';

/** Small enough that one chunk of records does not freeze the UI, and that little memory outlives a chunk. */
export const CHUNK_BYTES = 48 * 1024;

export function createWorkingDirectoryPath(): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}`;
}

/** Never rejects: the next launch deletes what is left. */
export async function deleteWorkingDirectory(fileStore: FileStore, directory: string): Promise<void> {
  await fileStore.deleteDirectory(directory).catch(() => undefined);
}

/** Never rejects: the system clears the picker's copies in time. */
export async function releasePickedFiles(
  filePicker: FilePicker,
  files: readonly PickedFile[],
): Promise<void> {
  await Promise.allSettled(files.map((file) => filePicker.releaseFile(file)));
}

export async function checkFreeSpace(fileStore: FileStore, requiredByteCount: number): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount >= requiredByteCount) return;
  throw new BackupError(
    { type: 'notEnoughSpace', missingByteCount: requiredByteCount - freeByteCount },
    `${requiredByteCount} bytes are required, but ${freeByteCount} are free`,
  );
}

export async function readChunks(
  fileStore: FileStore,
  path: string,
  handleChunk: (bytes: Uint8Array) => Promise<void> | void,
  firstChunkBytes = CHUNK_BYTES,
): Promise<void> {
  const reader = await fileStore.openReader(path);
  try {
    let bytes = await reader.readChunk(firstChunkBytes);
    while (bytes.length > 0) {
      await handleChunk(bytes);
      bytes = await reader.readChunk(CHUNK_BYTES);
    }
  } finally {
    await reader.close();
  }
}

export async function writeText(fileStore: FileStore, path: string, text: string): Promise<void> {
  const writer = await fileStore.openWriter(path);
  try {
    await writer.writeChunk(new TextEncoder().encode(text));
  } finally {
    await writer.close();
  }
}

export async function readText(fileStore: FileStore, path: string): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  await readChunks(fileStore, path, (bytes) => {
    text += decoder.decode(bytes, { stream: true });
  });
  return text;
}

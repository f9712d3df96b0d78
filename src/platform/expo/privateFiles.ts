import { File, type Directory } from 'expo-file-system';

import { getPrivateDirectory, preparePrivateDirectory } from './privateDirectory';

/** Separate from the database directory, so that no `FileStore` path names the database. */
export const FILES_DIRECTORY_NAME = 'files';

export function getPrivateFile(path: string): File {
  return new File(getPrivateDirectory(FILES_DIRECTORY_NAME), path);
}

/** Returns the file at `path` after creating its parent directories, which no write creates itself. */
export function prepareOutputFile(path: string): File {
  preparePrivateDirectory();
  const file = getPrivateFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** `delete` throws for a missing path. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Moves a native module's output from the cache to `path`. The cached file never remains. */
export async function moveToPrivateFile(cachedUri: string, path: string): Promise<File> {
  try {
    const outputFile = prepareOutputFile(path);
    await new File(cachedUri).move(outputFile, { overwrite: true });
    return outputFile;
  } finally {
    // `move` repoints its receiver at the destination, so the cached file needs a new instance.
    deleteIfExists(new File(cachedUri));
  }
}

import { Directory, Paths } from 'expo-file-system';

import { excludeFromBackup } from '../../../modules/device-privacy';

const PRIVATE_DIRECTORY_NAME = 'private';

/** Returns a location in the private directory without creating anything. */
export function getPrivateDirectory(...segments: string[]): Directory {
  return new Directory(Paths.document, PRIVATE_DIRECTORY_NAME, ...segments);
}

/**
 * Creates the private directory and excludes it from system backups. It precedes every write, because
 * iOS can reset the exclusion, and it throws on failure so that nothing is written without it.
 */
export function preparePrivateDirectory(): void {
  const directory = getPrivateDirectory();
  directory.create({ idempotent: true });
  excludeFromBackup(directory.uri);
}

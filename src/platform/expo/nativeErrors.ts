import { Paths } from 'expo-file-system';

import { StorageFullError } from '../errors';

const MIN_FREE_BYTE_COUNT = 1024 * 1024;
const NO_SPACE_PATTERN = /ENOSPC|No space left on device|enough space|out of space/i;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Expo derives `code` from the native exception's class: `PrintIncompleteException` is `ERR_PRINT_INCOMPLETE`. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}

export function isStorageFull(requiredByteCount = 0): boolean {
  return Paths.availableDiskSpace < requiredByteCount + MIN_FREE_BYTE_COUNT;
}

/**
 * Runs `write` and reports a full disk as `StorageFullError`. No native error has a code for it, and iOS
 * translates its message, so the free space decides too. iOS removes a partial copy before it throws,
 * which is why that space is compared with `requiredByteCount`.
 */
export async function runFileWrite<Result>(
  write: () => Result | Promise<Result>,
  requiredByteCount = 0,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const message = getErrorMessage(error);
    if (NO_SPACE_PATTERN.test(message) || isStorageFull(requiredByteCount)) {
      throw new StorageFullError(`file write failed with no free space: ${message}`, { cause: error });
    }
    throw error;
  }
}

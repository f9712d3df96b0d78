import { StorageFullError } from '../errors';
import { getErrorMessage, isStorageFull } from './nativeErrors';

const SQLITE_IOERR = 10;
const SQLITE_CORRUPT = 11;
const SQLITE_FULL = 13;
const SQLITE_CANTOPEN = 14;
const SQLITE_NOTADB = 26;

/** expo-sqlite gives the result code only in its message. An extended code's low byte is the primary code. */
function getResultCode(error: unknown): number | null {
  const match = /Error code (\d+)/.exec(getErrorMessage(error));
  return match ? Number(match[1]) & 0xff : null;
}

/** False for a transient failure, such as a locked database or an I/O error. */
export function isUnreadableDatabaseError(error: unknown): boolean {
  const resultCode = getResultCode(error);
  return resultCode === SQLITE_NOTADB || resultCode === SQLITE_CORRUPT;
}

function isDiskFullError(error: unknown): boolean {
  const resultCode = getResultCode(error);
  // A full disk is an I/O error when SQLite fails to create or grow its write-ahead log index.
  const isFileError = resultCode === SQLITE_IOERR || resultCode === SQLITE_CANTOPEN;
  return resultCode === SQLITE_FULL || (isFileError && isStorageFull());
}

/** Rethrows `error`, as `StorageFullError` when a full disk caused it. */
export function rethrowSqliteError(error: unknown): never {
  if (isDiskFullError(error)) {
    throw new StorageFullError(`database write failed: ${getErrorMessage(error)}`, { cause: error });
  }
  throw error;
}

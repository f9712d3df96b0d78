import { StorageFullError } from '../platform/errors';
import type { Dictionary } from './locales/en';

/** Returns the message for a failed write: the one for a full device, or else `otherMessage`. */
export function formatWriteError(
  { common }: Dictionary,
  error: unknown,
  otherMessage = common.errors.saveFailed,
): string {
  return error instanceof StorageFullError ? common.errors.storageFull : otherMessage;
}

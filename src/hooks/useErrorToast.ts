import { useCallback } from 'react';
import { StorageFullError } from '../platform/errors';
import { useLocalization } from './useLocalization';
import { useToast } from './useToast';

/** `showError` reports a failed write in the user's words. It suits a mutation's `onError`. */
export function useErrorToast(): { showError: (error: unknown) => void } {
  const { showToast } = useToast();
  const { errors } = useLocalization().text.common;
  const showError = useCallback(
    (error: unknown) =>
      showToast({
        tone: 'error',
        message: error instanceof StorageFullError ? errors.storageFull : errors.saveFailed,
      }),
    [errors, showToast],
  );
  return { showError };
}

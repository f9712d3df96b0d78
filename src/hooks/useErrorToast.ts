import { useCallback } from 'react';
import { formatWriteError } from '../i18n/formatWriteError';
import { useLocalization } from './useLocalization';
import { useToast } from './useToast';

interface ErrorToast {
  /** Reports a failed write in the user's words. It suits a mutation's `onError`. */
  showError: (error: unknown) => void;
}

/** `otherMessage` replaces the general text, for any failure but a full device. */
export function useErrorToast(otherMessage?: string): ErrorToast {
  const { showToast } = useToast();
  const { text } = useLocalization();

  const showError = useCallback(
    (error: unknown) => showToast({ tone: 'error', message: formatWriteError(text, error, otherMessage) }),
    [text, otherMessage, showToast],
  );
  return { showError };
}

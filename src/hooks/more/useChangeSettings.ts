import type { Settings } from '../../domain/settings/settings';
import { useErrorToast } from '../useErrorToast';
import { useUpdateSettings } from '../useSettings';

/** Returns a function that stores settings and reports a failed write. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { mutate } = useUpdateSettings();
  const { showError } = useErrorToast();
  return (changes) => mutate(changes, { onError: showError });
}

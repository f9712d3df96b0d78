import { useChangeSettings } from '../more/useChangeSettings';
import { useDevice } from '../useDevice';
import { useLocalization } from '../useLocalization';
import { useToast } from '../useToast';

/** Returns a function that turns the app lock on or off. Turning it on first proves that the owner can unlock. */
export function useSetAppLock(): (isEnabled: boolean) => Promise<void> {
  const { authenticator } = useDevice();
  const { privacy } = useLocalization().text;
  const { showToast } = useToast();
  const changeSettings = useChangeSettings();

  return async (isEnabled) => {
    if (isEnabled) {
      const outcome = await authenticator.authenticateOwner(privacy.enablePrompt).catch(() => 'rejected');
      if (outcome === 'unavailable') showToast({ tone: 'error', message: privacy.passcodeRequired });
      if (outcome !== 'authenticated') return;
    }
    changeSettings({ isAppLockEnabled: isEnabled });
  };
}

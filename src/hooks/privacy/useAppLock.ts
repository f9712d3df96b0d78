import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { AppStatus } from '../../platform/AppLifecycle';
import { useDevice } from '../useDevice';
import { useLocalization } from '../useLocalization';
import { useSetting } from '../useSettings';

/** A longer absence locks the app even if it began in a system dialog. */
const MAX_DIALOG_DURATION_MS = 5 * 60_000;

export interface AppLock {
  /** `covered` hides the content from the app switcher, and ends without authentication. */
  status: 'open' | 'covered' | 'locked';
  requestUnlock: () => void;
}

/** Locks at launch and whenever the user leaves the app, and prompts once on each return. */
export function useAppLock(): AppLock {
  const { appLifecycle, authenticator, clock, isSystemDialogOpen } = useDevice();
  const { privacy } = useLocalization().text;
  const isEnabled = useSetting('isAppLockEnabled');
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const isPromptingRef = useRef(false);
  /** While in the background: the time from which a return needs authentication. */
  const lockTimeMsRef = useRef<number | null>(null);

  function requestUnlock(): void {
    if (isPromptingRef.current) return;
    isPromptingRef.current = true;
    void authenticator
      .authenticateOwner(privacy.unlockPrompt)
      .catch(() => 'rejected')
      .then((outcome) => {
        isPromptingRef.current = false;
        // A device without a passcode has nothing to check, and its owner must not be locked out.
        if (outcome !== 'rejected') setIsLocked(false);
      });
  }

  const handleStatus = useEffectEvent((status: AppStatus) => {
    setIsActive(status === 'active');
    if (!isEnabled) return;

    const currentTimeMs = clock.getCurrentTime().getTime();
    if (status === 'background') {
      const isInSystemDialog = Platform.OS === 'android' && isSystemDialogOpen();
      lockTimeMsRef.current ??= isInSystemDialog ? currentTimeMs + MAX_DIALOG_DURATION_MS : -Infinity;
    } else if (status === 'active') {
      const shouldLock = lockTimeMsRef.current !== null && currentTimeMs >= lockTimeMsRef.current;
      lockTimeMsRef.current = null;
      if (!shouldLock) return;
      setIsLocked(true);
      requestUnlock();
    }
  });

  const promptAtLaunch = useEffectEvent(() => {
    if (isLocked) requestUnlock();
  });

  useEffect(() => {
    promptAtLaunch();
    return appLifecycle.subscribeToStatus((status) => handleStatus(status));
  }, [appLifecycle]);

  useEffect(() => appLifecycle.setAppSwitcherHidden(isEnabled), [appLifecycle, isEnabled]);

  if (isLocked) return { status: 'locked', requestUnlock };
  return { status: isEnabled && !isActive ? 'covered' : 'open', requestUnlock };
}

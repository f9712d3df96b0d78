import { useEffect } from 'react';
import { useDevice } from './useDevice';

/** Hides the splash screen after the first render in which `isContentReady` is true. */
export function useHideSplashScreen(isContentReady: boolean): void {
  const { appLifecycle } = useDevice();
  useEffect(() => {
    if (isContentReady) appLifecycle.hideSplashScreen();
  }, [appLifecycle, isContentReady]);
}

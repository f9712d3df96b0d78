import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../hooks/useDevice';
import { HasOpenLayerContext } from '../hooks/useOverlayController';

/** Also the time that the notification response which opened the app has to arrive and start its save. */
export const RESTART_CHECK_INTERVAL_MS = 2_000;

/** Restarts the app after a time zone change, as soon as no input or write can be lost. */
export function IdleRestarter(): null {
  const { appLifecycle, isSystemDialogOpen } = useDevice();
  const navigationContainer = use(NavigationContainerRefContext);
  const hasOpenLayer = use(HasOpenLayerContext);
  const queryClient = useQueryClient();

  const restartIfIdle = useEffectEvent(() => {
    if (!appLifecycle.isRestartRequired()) return;
    const hasPushedScreen = navigationContainer?.getRootState()?.index !== 0;
    const isEditing = hasPushedScreen || hasOpenLayer || Keyboard.isVisible();
    const isBusy = queryClient.isMutating() > 0 || isSystemDialogOpen();
    if (!isEditing && !isBusy) appLifecycle.restartApp();
  });

  useEffect(() => {
    const startTimer = (): ReturnType<typeof setInterval> =>
      setInterval(() => restartIfIdle(), RESTART_CHECK_INTERVAL_MS);
    let timer = startTimer();
    const unsubscribeFromStatus = appLifecycle.subscribeToStatus((status) => {
      clearInterval(timer);
      if (status === 'active') timer = startTimer();
    });
    return () => {
      clearInterval(timer);
      unsubscribeFromStatus();
    };
  }, [appLifecycle]);

  return null;
}

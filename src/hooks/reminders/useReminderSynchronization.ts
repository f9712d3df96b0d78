import { useEffect, useEffectEvent, useRef } from 'react';
import { useTimeZoneOffset, useToday } from '../useCurrentTime';
import { useDevice } from '../useDevice';
import { useLocalization } from '../useLocalization';
import { useToast } from '../useToast';
import { useReminderStatus, useSynchronizeReminders } from './useReminders';

/** Synchronises at launch, after each mutation, on foreground and when the day or zone changes. Mount it once. */
export function useReminderSynchronization(): void {
  const { appLifecycle } = useDevice();
  const { text } = useLocalization();
  const { showToast } = useToast();
  const status = useReminderStatus();
  const synchronizeReminders = useSynchronizeReminders();
  const dayAndZone = `${useToday()} ${useTimeZoneOffset()}`;
  const synchronizedDayAndZoneRef = useRef(dayAndZone);

  useEffect(() => {
    if (synchronizedDayAndZoneRef.current === dayAndZone) return;
    synchronizedDayAndZoneRef.current = dayAndZone;
    synchronizeReminders();
  }, [dayAndZone, synchronizeReminders]);

  useEffect(
    () =>
      appLifecycle.subscribeToStatus((appStatus) => {
        if (appStatus === 'active') synchronizeReminders();
      }),
    [appLifecycle, synchronizeReminders],
  );

  const reportFailure = useEffectEvent(() =>
    showToast({ tone: 'error', message: text.reminders.failedTitle }),
  );
  useEffect(() => {
    if (status === 'failed') reportFailure();
  }, [status]);
}

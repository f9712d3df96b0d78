import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { toLocalDate, type LocalDate } from '../domain/time/localDate';
import { useDevice } from './useDevice';

const POLL_INTERVAL_MS = 5_000;

function useClockValue<Value>(selectValue: (currentTime: Date) => Value): Value {
  const { clock, appLifecycle } = useDevice();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribeFromStatus = appLifecycle.subscribeToStatus(listener);
      return () => {
        clearInterval(timer);
        unsubscribeFromStatus();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getCurrentTime()));
}

/** Returns the start of the current minute, and re-renders when it changes. */
export function useCurrentTime(): Date {
  const minuteIndex = useClockValue((currentTime) =>
    Math.floor(currentTime.getTime() / millisecondsInMinute),
  );
  return useMemo(() => new Date(minuteIndex * millisecondsInMinute), [minuteIndex]);
}

/** Returns the device's local day, and re-renders at midnight and after a zone change. */
export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

/** Returns the device's UTC offset, and re-renders when it changes. A query that maps instants to days needs it in its key. */
export function useTimeZoneOffset(): number {
  return useClockValue((currentTime) => currentTime.getTimezoneOffset());
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback } from 'react';
import type { ReminderStatus, ReminderSynchronizer } from '../../services/reminders/ReminderSynchronizer';
import { useRequiredContext } from '../useRequiredContext';

const REMINDER_QUERY = { queryKey: ['reminderStatus'] };

export const ReminderSynchronizerContext = createContext<ReminderSynchronizer | null>(null);

function useReminderSynchronizer(): ReminderSynchronizer {
  return useRequiredContext(ReminderSynchronizerContext, 'ReminderSynchronizerContext');
}

/**
 * Returns the outcome of the latest synchronisation. The run is idempotent and is modelled as a query,
 * because every mutation reloads every query: no change of a record or setting can skip it.
 */
export function useReminderStatus(): ReminderStatus | undefined {
  const synchronizer = useReminderSynchronizer();
  return useQuery({ ...REMINDER_QUERY, queryFn: () => synchronizer.synchronizeReminders() }).data;
}

export function useSynchronizeReminders(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    // A first run that is still in progress would otherwise be reused, with what it read earlier.
    void queryClient.cancelQueries(REMINDER_QUERY).then(() => queryClient.invalidateQueries(REMINDER_QUERY));
  }, [queryClient]);
}

/** Returns a function to call after saving a reminder. It prompts only while the patient has not answered. */
export function useRequestReminderPermission(): () => void {
  const synchronizer = useReminderSynchronizer();
  const synchronizeReminders = useSynchronizeReminders();
  return useCallback(() => {
    // After a failed prompt the status stays `permissionUndetermined`, and its notice offers another.
    void synchronizer.requestPermission().then(synchronizeReminders, synchronizeReminders);
  }, [synchronizer, synchronizeReminders]);
}

/** Returns a function to call after an import. It arms every reminder again, and prompts for permission if needed. */
export function useRearmReminders(): () => void {
  const synchronizer = useReminderSynchronizer();
  const requestReminderPermission = useRequestReminderPermission();
  return useCallback(() => {
    void synchronizer.resetReminders().then(requestReminderPermission, requestReminderPermission);
  }, [synchronizer, requestReminderPermission]);
}

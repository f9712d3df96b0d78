import { useState, type ReactElement, type ReactNode } from 'react';
import { useNotificationResponses } from '../hooks/reminders/useNotificationResponses';
import { ReminderSynchronizerContext } from '../hooks/reminders/useReminders';
import { useReminderSynchronization } from '../hooks/reminders/useReminderSynchronization';
import { useServices } from '../hooks/useServices';
import { ReminderSynchronizer } from '../services/reminders/ReminderSynchronizer';

function ReminderRunner(): null {
  useReminderSynchronization();
  useNotificationResponses();
  return null;
}

/** Keeps the reminders scheduled and answers their taps. `children` must contain the navigator. */
export function ReminderProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [synchronizer] = useState(() => new ReminderSynchronizer(services));
  return (
    <ReminderSynchronizerContext value={synchronizer}>
      {children}
      {/* Last, so that the navigator is ready for a launch tap and the first screen's queries run first. */}
      <ReminderRunner />
    </ReminderSynchronizerContext>
  );
}

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import {
  useReminderStatus,
  useRequestReminderPermission,
  useSynchronizeReminders,
} from '../../hooks/reminders/useReminders';
import { useDevice } from '../../hooks/useDevice';
import { useLocalization } from '../../hooks/useLocalization';
import { Notice } from '../ui/Notice';

/** Says why saved reminders may not arrive, with the remedy. Renders nothing while all is well. */
export function ReminderStatusNotice(): ReactElement | null {
  const { linkOpener, scheduler } = useDevice();
  const { common, reminders } = useLocalization().text;
  const status = useReminderStatus();
  const synchronizeReminders = useSynchronizeReminders();
  const requestReminderPermission = useRequestReminderPermission();
  const openAppSettings = (): void => void linkOpener.openAppSettings();

  switch (status) {
    case 'permissionDenied':
    case 'permissionUndetermined':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          title={reminders.notificationsOff}
          message={reminders.notificationsOffMessage}
          action={
            status === 'permissionDenied'
              ? { label: common.openSettings, onPress: openAppSettings }
              : { label: reminders.turnOn, onPress: requestReminderPermission }
          }
        />
      );
    case 'inexactAlarms':
      return (
        <Notice
          tone="warning"
          icon={AlarmClock}
          title={reminders.inexactTitle}
          message={reminders.inexactMessage}
          action={{
            label: reminders.allowAlarms,
            onPress: () => void scheduler.requestExactAlarms().then(synchronizeReminders, openAppSettings),
          }}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          title={reminders.failedTitle}
          message={reminders.failedMessage}
          action={{ label: common.tryAgain, onPress: synchronizeReminders }}
        />
      );
    default:
      return null;
  }
}

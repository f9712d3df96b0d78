import { NavigationContainerRefContext, StackActions, type StackActionType } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { getOccurrenceDate, type ReminderTarget } from '../../domain/reminders/reminderTarget';
import type { NotificationResponse } from '../../platform/Scheduler';
import { parseReminderTarget } from '../../services/reminders/notificationRequests';
import { useDoseActions } from '../medicines/useDoseActions';
import { useDevice } from '../useDevice';

function createNavigationAction(target: ReminderTarget): StackActionType {
  switch (target.type) {
    case 'appointment':
      return StackActions.push('AppointmentDetail', { appointmentId: target.appointmentId });
    case 'treatment':
      return StackActions.push('TreatmentDetail', { treatmentId: target.treatmentId });
    case 'dose':
    case 'doseList':
      return StackActions.popTo('Tabs', { screen: 'Health', params: { section: 'medicines' } });
  }
}

/** Opens what a tapped notification is about and records "Taken". Mount it once, above the navigator. */
export function useNotificationResponses(): void {
  const { scheduler } = useDevice();
  const navigationContainer = use(NavigationContainerRefContext);
  const { recordDose } = useDoseActions();

  const handleResponse = useEffectEvent(({ payload, action, deliveredAt }: NotificationResponse) => {
    const target = parseReminderTarget(payload);
    if (action === 'taken' && target.type === 'dose') {
      const { treatmentId, time } = target;
      recordDose({ treatmentId, date: getOccurrenceDate(target, deliveredAt), time, status: 'taken' });
    }
    navigationContainer?.dispatch(createNavigationAction(target));
  });

  useEffect(() => scheduler.subscribeToResponses((response) => handleResponse(response)), [scheduler]);
}

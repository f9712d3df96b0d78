import * as Notifications from 'expo-notifications';

import type { NotificationRequest, NotificationResponse, ScheduledNotification } from '../Scheduler';

export const DOSE_CATEGORY_ID = 'dose';
export const TAKEN_ACTION_ID = 'taken';

/** Each trigger names its `type`: expo-notifications fires one without it at once. */
function toExpoTrigger({ trigger, channel }: NotificationRequest): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  // Some Android builds defer every alarm except an alarm clock. iOS ignores both fields.
  const androidOptions = {
    channelId: channel,
    delivery: channel === 'medicine' ? 'alarmClock' : 'bestEffort',
  } as const;

  switch (trigger.type) {
    case 'date':
      return { ...trigger, ...androidOptions, type: DATE };
    case 'daily':
      return { ...trigger, ...androidOptions, type: DAILY };
    case 'weekly':
      // In expo-notifications, Sunday is 1.
      return { ...trigger, ...androidOptions, type: WEEKLY, weekday: trigger.weekday + 1 };
  }
}

export function toExpoRequest(request: NotificationRequest): Notifications.NotificationRequestInput {
  const { identifier, title, body, payload, hasTakenAction } = request;
  return {
    identifier,
    content: {
      title,
      body,
      data: { payload },
      // iOS is silent by default.
      sound: true,
      ...(hasTakenAction && { categoryIdentifier: DOSE_CATEGORY_ID }),
    },
    trigger: toExpoTrigger(request),
  };
}

export function toScheduledNotification(request: Notifications.NotificationRequest): ScheduledNotification {
  const payload = request.content.data?.payload;
  return { identifier: request.identifier, payload: typeof payload === 'string' ? payload : '' };
}

export function toNotificationResponse(response: Notifications.NotificationResponse): NotificationResponse {
  return {
    ...toScheduledNotification(response.notification.request),
    action: response.actionIdentifier === TAKEN_ACTION_ID ? 'taken' : 'open',
    // Milliseconds on both platforms (NotificationRecords.swift, NotificationSerializer.java).
    deliveredAt: new Date(response.notification.date),
  };
}

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationLabels,
  NotificationPermission,
  NotificationResponse,
  Scheduler,
} from '../Scheduler';
import {
  DOSE_CATEGORY_ID,
  TAKEN_ACTION_ID,
  toExpoRequest,
  toNotificationResponse,
  toScheduledNotification,
} from './notificationMapping';

/** iOS silently drops the requests beyond this count. */
const IOS_MAX_PENDING_COUNT = 64;
/** Android throws at 500 alarms; the margin covers alarms that are being replaced. */
const ANDROID_MAX_PENDING_COUNT = 400;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function configureNotifications(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync('medicine', { name: labels.medicineChannel, importance });
    await Notifications.setNotificationChannelAsync('general', { name: labels.generalChannel, importance });
  }
  // An action that leaves the app closed reaches no listener.
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    { identifier: TAKEN_ACTION_ID, buttonTitle: labels.takenAction, options: { opensAppToForeground: true } },
  ]);
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  // Android 13 reports the status `denied` before the first prompt, so only `canAskAgain` can decide.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  return granted ? 'granted' : 'denied';
}

function subscribeToResponses(
  listener: (response: NotificationResponse) => void,
  reportedKeys: Set<string>,
): () => void {
  function reportResponse(expoResponse: Notifications.NotificationResponse): void {
    // The stored response would otherwise be replayed after a JavaScript reload.
    Notifications.clearLastNotificationResponse();
    const response = toNotificationResponse(expoResponse);
    // The response that launched the app can arrive both stored and as an event.
    const key = `${response.identifier}/${response.action}/${response.deliveredAt.getTime()}`;
    if (reportedKeys.has(key)) {
      return;
    }
    reportedKeys.add(key);
    if (response.action === 'taken') {
      // Android keeps a notification on screen after one of its actions is pressed.
      Notifications.dismissNotificationAsync(response.identifier).catch(console.warn);
    }
    listener(response);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createExpoScheduler(): Scheduler {
  // A reminder that is due while the app is open is shown as usual. The default handler also sets a badge.
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  const reportedKeys = new Set<string>();

  return {
    maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    configureNotifications,
    getPermission,
    requestPermission,
    async canScheduleExactAlarms() {
      const { granted } = await Notifications.getExactAlarmPermissionsAsync();
      return granted;
    },
    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(toScheduledNotification);
    },
    async scheduleNotification(request) {
      await Notifications.scheduleNotificationAsync(toExpoRequest(request));
    },
    cancelNotification: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
    dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToResponses: (listener) => subscribeToResponses(listener, reportedKeys),
  };
}

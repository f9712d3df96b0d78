import type { Clock } from '../../src/platform/Clock';
import type { NotificationRequest, NotificationResponse, Scheduler } from '../../src/platform/Scheduler';
import { getNextDeliveryTime } from './getNextDeliveryTime';
import { closeBanners, showSystemDialog } from './systemDialog';
import type { TextStorage } from './TextStorage';

const PERMISSION_ITEM_NAME = 'notificationPermission';
const PENDING_ITEM_NAME = 'pendingNotifications';
const IOS_MAX_PENDING_COUNT = 64;
const POLL_INTERVAL_MS = 1000;
const OPEN_LABEL = 'Open';

interface PendingNotification {
  request: NotificationRequest;
  deliveryTime: Date;
}

function reviveDates(name: string, value: unknown): unknown {
  return name === 'date' || name === 'deliveryTime' ? new Date(value as string) : value;
}

/** Shows each due notification as a banner in the page. One that fell due while it was closed shows on load. */
export function createScheduler(storage: TextStorage, clock: Clock): Scheduler {
  const listeners = new Set<(response: NotificationResponse) => void>();
  let takenLabel = 'Taken';
  let pendingNotifications = JSON.parse(
    storage.getItem(PENDING_ITEM_NAME) ?? '[]',
    reviveDates,
  ) as PendingNotification[];

  function setPendingNotifications(notifications: PendingNotification[]): void {
    pendingNotifications = notifications;
    storage.setItem(PENDING_ITEM_NAME, JSON.stringify(notifications));
  }

  function removeRequest(identifier: string): void {
    setPendingNotifications(pendingNotifications.filter(({ request }) => request.identifier !== identifier));
  }

  function armRequest(request: NotificationRequest): void {
    removeRequest(request.identifier);
    const deliveryTime = getNextDeliveryTime(request.trigger, clock.getCurrentTime());
    if (deliveryTime) setPendingNotifications([...pendingNotifications, { request, deliveryTime }]);
  }

  async function showBanner({ request, deliveryTime }: PendingNotification): Promise<void> {
    const pressedLabel = await showSystemDialog({
      title: request.title,
      message: request.body,
      buttonLabels: ['Dismiss', OPEN_LABEL, ...(request.hasTakenAction ? [takenLabel] : [])],
      isModal: false,
    });
    if (pressedLabel !== OPEN_LABEL && pressedLabel !== takenLabel) return;

    const { identifier, payload } = request;
    const action = pressedLabel === OPEN_LABEL ? 'open' : 'taken';
    listeners.forEach((listener) => listener({ identifier, payload, action, deliveredAt: deliveryTime }));
  }

  function deliverDueNotifications(): void {
    const currentTime = clock.getCurrentTime();
    for (const notification of pendingNotifications.filter(
      ({ deliveryTime }) => deliveryTime <= currentTime,
    )) {
      armRequest(notification.request);
      void showBanner(notification);
    }
  }

  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

  return {
    maxPendingCount: IOS_MAX_PENDING_COUNT,
    configureNotifications(labels) {
      takenLabel = labels.takenAction;
      return Promise.resolve();
    },
    getPermission: () => Promise.resolve(storage.getItem(PERMISSION_ITEM_NAME) ? 'granted' : 'undetermined'),
    requestPermission() {
      storage.setItem(PERMISSION_ITEM_NAME, 'granted');
      return Promise.resolve('granted');
    },
    canScheduleExactAlarms: () => Promise.resolve(true),
    requestExactAlarms: () => Promise.resolve(),
    listScheduledNotifications: () => Promise.resolve(pendingNotifications.map(({ request }) => request)),
    scheduleNotification(request) {
      deliverDueNotifications();
      return Promise.resolve(armRequest(request));
    },
    cancelNotification(identifier) {
      deliverDueNotifications();
      return Promise.resolve(removeRequest(identifier));
    },
    dismissDeliveredNotifications: () => Promise.resolve(closeBanners()),
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

import type { NotificationRequest, ScheduledNotification } from '../../platform/Scheduler';
import type { Services } from '../Services';

interface Reconciliation {
  /** Pending notifications that match none of these are cancelled. */
  validRequests: readonly NotificationRequest[];
  /** Each of these is scheduled unless it is already pending. */
  requiredRequests: readonly NotificationRequest[];
  /** Schedules the pending ones too, because Android still lists alarms that it has lost. */
  shouldRearm: boolean;
}

function getRequestKey({ identifier, payload }: ScheduledNotification): string {
  return `${identifier}\n${payload}`;
}

/** Applies a plan to the scheduler. A failed call does not stop the others; resolves to whether all succeeded. */
export async function reconcileNotifications(
  { scheduler, clock }: Services,
  { validRequests, requiredRequests, shouldRearm }: Reconciliation,
): Promise<boolean> {
  const pendingNotifications = await scheduler.listScheduledNotifications();
  const pendingKeys = new Set(pendingNotifications.map(getRequestKey));
  const validKeys = new Set(validRequests.map(getRequestKey));
  const isElapsed = ({ trigger }: NotificationRequest): boolean =>
    trigger.type === 'date' && trigger.date <= clock.getCurrentTime();
  let isComplete = true;

  // Cancelling comes first, since iOS drops a request that would exceed its limit.
  for (const notification of pendingNotifications) {
    if (validKeys.has(getRequestKey(notification))) continue;
    try {
      await scheduler.cancelNotification(notification.identifier);
    } catch {
      isComplete = false;
    }
  }
  for (const request of requiredRequests) {
    if (isElapsed(request) || (!shouldRearm && pendingKeys.has(getRequestKey(request)))) continue;
    try {
      await scheduler.scheduleNotification(request);
    } catch {
      isComplete = false;
    }
  }
  return isComplete;
}

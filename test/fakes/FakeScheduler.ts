import type {
  NotificationLabels,
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  ScheduledNotification,
  Scheduler,
} from '../../src/platform/Scheduler';

export class FakeScheduler implements Scheduler {
  maxPendingCount = 64;
  permission: NotificationPermission = 'undetermined';
  /** What the user answers to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  hasExactAlarms = true;
  labels: NotificationLabels | null = null;
  dismissCount = 0;
  readonly requestsByIdentifier = new Map<string, NotificationRequest>();
  private readonly undeliveredResponses: NotificationResponse[] = [];
  private listener: ((response: NotificationResponse) => void) | null = null;

  get requests(): NotificationRequest[] {
    return [...this.requestsByIdentifier.values()];
  }

  async configureNotifications(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.hasExactAlarms;
  }

  async requestExactAlarms(): Promise<void> {
    this.hasExactAlarms = true;
  }

  async listScheduledNotifications(): Promise<ScheduledNotification[]> {
    return this.requests.map(({ identifier, payload }) => ({ identifier, payload }));
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    this.requestsByIdentifier.set(request.identifier, request);
  }

  async cancelNotification(identifier: string): Promise<void> {
    this.requestsByIdentifier.delete(identifier);
  }

  async dismissDeliveredNotifications(): Promise<void> {
    this.dismissCount += 1;
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    this.listener = listener;
    for (const response of this.undeliveredResponses.splice(0)) listener(response);
    return () => {
      this.listener = null;
    };
  }

  /** Before the app is running, this is the response that launches it. */
  emitResponse(response: NotificationResponse): void {
    if (this.listener) this.listener(response);
    else this.undeliveredResponses.push(response);
  }
}

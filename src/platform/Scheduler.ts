export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Repeating triggers use local wall-clock time. `weekday` is 0 for Sunday, as in `Date.getDay`. */
export type NotificationTrigger =
  | { type: 'date'; date: Date }
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface NotificationRequest {
  identifier: string;
  title: string;
  body: string;
  /** A `medicine` notification is delivered like an alarm clock on Android. */
  channel: 'medicine' | 'general';
  hasTakenAction: boolean;
  /** Opaque text that is returned with the scheduled request and with the response. */
  payload: string;
  trigger: NotificationTrigger;
}

export type ScheduledNotification = Pick<NotificationRequest, 'identifier' | 'payload'>;

export interface NotificationResponse extends ScheduledNotification {
  action: 'open' | 'taken';
  deliveredAt: Date;
}

/** Text that the system shows, in the app's language. */
export interface NotificationLabels {
  medicineChannel: string;
  generalChannel: string;
  takenAction: string;
}

export interface Scheduler {
  /** The number of requests that the platform keeps pending. */
  readonly maxPendingCount: number;
  /** Creates the channels and the "Taken" action. Call it before `requestPermission`. */
  configureNotifications(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False only on Android, where alarms may then be up to an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  requestExactAlarms(): Promise<void>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces and re-arms a request with the same identifier. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(identifier: string): Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissDeliveredNotifications(): Promise<void>;
  /** Reports each response once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}

import { Mutex } from 'async-mutex';
import { listUpcomingAppointments } from '../../data/repositories/appointmentRepository';
import { doctorTable } from '../../data/repositories/doctorRepository';
import { readSettings } from '../../data/repositories/settingsRepository';
import { planReminders } from '../../domain/reminders/planReminders';
import { toLocalDate } from '../../domain/time/localDate';
import { createLocalization } from '../../i18n/createLocalization';
import type { NotificationLabels, NotificationRequest } from '../../platform/Scheduler';
import { getUpcomingDoseRange, readDoseSources } from '../doses/doseService';
import type { Services } from '../Services';
import { createNotificationRequest } from './notificationRequests';
import { reconcileNotifications } from './reconcileNotifications';

/** Android delivers an alarm up to this late when exact alarms are not allowed. */
const MAX_INEXACT_DELAY_MS = 3_600_000;

export type ReminderStatus =
  'noReminders' | 'scheduled' | 'permissionUndetermined' | 'permissionDenied' | 'inexactAlarms' | 'failed';

interface NotificationPlan {
  labels: NotificationLabels;
  shouldHideDetails: boolean;
  requests: NotificationRequest[];
  /** Already due but possibly not delivered yet, so cancelling one could lose it. */
  overdueRequests: NotificationRequest[];
}

async function loadNotificationPlan(services: Services, hasExactAlarms: boolean): Promise<NotificationPlan> {
  const { database, clock, localeSource, scheduler } = services;
  const currentTime = clock.getCurrentTime();
  const overdueStartTime = new Date(currentTime.getTime() - MAX_INEXACT_DELAY_MS);
  const { settings, doctors, ...records } = await database.runRead(async (sql) => ({
    ...(await readDoseSources(sql, getUpcomingDoseRange(toLocalDate(currentTime)))),
    appointments: await listUpcomingAppointments(sql, overdueStartTime),
    doctors: await doctorTable.selectRecords(sql),
    settings: await readSettings(sql),
  }));
  const localization = createLocalization(settings.language, localeSource.getLocale());
  const shouldHideDetails = settings.shouldHideNotificationDetails;
  const context = { localization, doctors, shouldHideDetails };
  const planRequests = (startTime: Date): NotificationRequest[] =>
    planReminders({ ...records, currentTime: startTime, maxPendingCount: scheduler.maxPendingCount }).map(
      (reminder) => createNotificationRequest(reminder, context),
    );

  const overdueRequests = (hasExactAlarms ? [] : planRequests(overdueStartTime)).filter(
    ({ trigger }) => trigger.type === 'date' && trigger.date <= currentTime,
  );
  return {
    labels: localization.text.reminders.system,
    shouldHideDetails,
    requests: planRequests(currentTime),
    overdueRequests,
  };
}

/** Keeps the scheduler equal to the plan, one run at a time. One instance lives from launch to exit. */
export class ReminderSynchronizer {
  private readonly mutex = new Mutex();
  /** The device conditions of the last complete run. When they differ, every alarm is armed again. */
  private armedConditions: string | null = null;
  /** Android reports `undetermined` again after a first refusal. */
  private isPermissionRefused = false;
  private hasShownDetails = false;

  constructor(private readonly services: Services) {}

  /** Never rejects: an error resolves to `failed`. */
  synchronizeReminders(): Promise<ReminderStatus> {
    return this.mutex.runExclusive(() => this.applyPlan()).catch(() => 'failed');
  }

  /** Makes the next run arm every alarm again, and removes delivered notifications about former records. */
  resetReminders(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.armedConditions = null;
      return this.services.scheduler.dismissDeliveredNotifications();
    });
  }

  /** Shows the system prompt if a reminder exists and the patient has not answered yet. */
  async requestPermission(): Promise<void> {
    if ((await this.synchronizeReminders()) !== 'permissionUndetermined') return;
    this.isPermissionRefused = (await this.services.scheduler.requestPermission()) !== 'granted';
  }

  private async applyPlan(): Promise<ReminderStatus> {
    const { scheduler, clock } = this.services;
    const permission = await scheduler.getPermission();
    const hasExactAlarms = await scheduler.canScheduleExactAlarms();
    const plan = await loadNotificationPlan(this.services, hasExactAlarms);
    const { labels, shouldHideDetails, requests, overdueRequests } = plan;

    const conditions = JSON.stringify([clock.getTimeZone(), permission, hasExactAlarms, labels]);
    const shouldRearm = conditions !== this.armedConditions;
    this.armedConditions = null;
    if (shouldRearm) await scheduler.configureNotifications(labels);
    const isComplete = await reconcileNotifications(this.services, {
      validRequests: [...requests, ...overdueRequests],
      requiredRequests: permission === 'granted' ? requests : [],
      shouldRearm,
    });
    // Delivered notifications would keep showing the names that were just hidden.
    if (shouldHideDetails && this.hasShownDetails) await scheduler.dismissDeliveredNotifications();
    this.hasShownDetails = !shouldHideDetails;
    if (!isComplete) return 'failed';
    this.armedConditions = conditions;

    if (requests.length === 0) return 'noReminders';
    if (permission === 'granted') return hasExactAlarms ? 'scheduled' : 'inexactAlarms';
    return permission === 'denied' || this.isPermissionRefused
      ? 'permissionDenied'
      : 'permissionUndetermined';
  }
}

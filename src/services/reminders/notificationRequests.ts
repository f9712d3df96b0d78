import type { Appointment } from '../../domain/appointments/appointment';
import { getLocalStart } from '../../domain/appointments/appointmentTime';
import type { Doctor } from '../../domain/doctors/doctor';
import type { DoseSubject, Reminder, ReminderSubject } from '../../domain/reminders/reminder';
import { getReminderTarget, type ReminderTarget } from '../../domain/reminders/reminderTarget';
import { joinDetails } from '../../domain/text/joinDetails';
import type { Localization } from '../../i18n/createLocalization';
import { formatCompactTreatmentTitle } from '../../i18n/formatTreatment';
import type { NotificationRequest } from '../../platform/Scheduler';

export interface TextContext {
  localization: Localization;
  doctors: readonly Doctor[];
  /** When true, no text that the patient typed is used. */
  shouldHideDetails: boolean;
}

type NotificationText = Pick<NotificationRequest, 'title' | 'body'>;

function formatDoseText({ treatments, date }: DoseSubject, context: TextContext): NotificationText {
  const { localization, shouldHideDetails } = context;
  const labels = localization.text.reminders.notification;
  const isShared = treatments.length > 1;
  const repeatingNote = date === null && labels.skipIfTaken;
  if (shouldHideDetails) {
    return { title: isShared ? labels.hiddenDoses : labels.hiddenDose, body: joinDetails(repeatingNote) };
  }
  const names = treatments.map((treatment) => formatCompactTreatmentTitle(localization, treatment));
  const instructions = !isShared && treatments[0]?.frequency;
  return { title: labels.dose(names.join(', ')), body: joinDetails(instructions, repeatingNote) };
}

function formatAppointmentText(appointment: Appointment, context: TextContext): NotificationText {
  const { text, formatDate, formatTime } = context.localization;
  const labels = text.reminders.notification;
  const { date, time } = getLocalStart(appointment);
  const when = `${formatDate(date, 'weekdayDayMonth')}, ${formatTime(time)}`;
  if (context.shouldHideDetails) return { title: labels.appointment, body: when };

  const doctor = context.doctors.find(({ id }) => id === appointment.doctorId);
  return {
    title: doctor ? labels.appointmentWith(doctor.name) : labels.appointment,
    body: joinDetails(when, appointment.title, appointment.place),
  };
}

function formatNotificationText(subject: ReminderSubject, context: TextContext): NotificationText {
  const { localization, shouldHideDetails } = context;
  const labels = localization.text.reminders.notification;
  switch (subject.type) {
    case 'dose':
      return formatDoseText(subject, context);
    case 'appointment':
      return formatAppointmentText(subject.appointment, context);
    case 'expiry': {
      const name = shouldHideDetails
        ? labels.hiddenMedicine
        : formatCompactTreatmentTitle(localization, subject.treatment);
      return { title: labels.expiry(name, subject.remainingDays), body: labels.expiryBody };
    }
    case 'refresh':
      return { title: labels.refreshTitle, body: labels.refreshBody };
  }
}

export function createNotificationRequest(reminder: Reminder, context: TextContext): NotificationRequest {
  const { identifier, trigger, subject } = reminder;
  const target = getReminderTarget(subject);
  const notificationText = formatNotificationText(subject, context);
  return {
    identifier,
    trigger,
    ...notificationText,
    // The refresh reminder guards later doses, so it must be as punctual as they are.
    channel: subject.type === 'dose' || subject.type === 'refresh' ? 'medicine' : 'general',
    hasTakenAction: target.type === 'dose',
    // The scheduler lists only payloads, so the text and trigger are repeated there to detect a change.
    payload: JSON.stringify({ target, trigger, ...notificationText }),
  };
}

/** An unreadable payload leads to the list of doses. */
export function parseReminderTarget(payload: string): ReminderTarget {
  const fallbackTarget: ReminderTarget = { type: 'doseList' };
  try {
    return (JSON.parse(payload) as { target?: ReminderTarget }).target ?? fallbackTarget;
  } catch {
    return fallbackTarget;
  }
}

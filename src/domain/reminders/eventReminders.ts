import type { Appointment } from '../appointments/appointment';
import { getReminderTime } from '../appointments/appointmentTime';
import { shiftDate, toInstant } from '../time/localDate';
import { EXPIRY_WARNING_DAYS } from '../treatments/expiry';
import { isTreatmentCurrent, type Treatment } from '../treatments/treatment';
import type { DatedReminder } from './reminder';

const EXPIRY_REMINDER_TIME = '09:00';

/** Includes reminders whose time has passed. */
export function listAppointmentReminders(appointment: Appointment): DatedReminder[] {
  const reminderTime = getReminderTime(appointment);
  if (appointment.status !== 'upcoming' || reminderTime === null) return [];
  return [
    {
      identifier: `appointment:${appointment.id}`,
      trigger: { type: 'date', date: reminderTime },
      subject: { type: 'appointment', appointment },
    },
  ];
}

/** Includes reminders whose time has passed. */
export function listExpiryReminders(treatment: Treatment): DatedReminder[] {
  const { id, expiresOn } = treatment;
  if (expiresOn === null) return [];
  return [EXPIRY_WARNING_DAYS, 0].flatMap((remainingDays): DatedReminder[] => {
    const date = shiftDate(expiresOn, -remainingDays);
    if (!isTreatmentCurrent(treatment, date)) return [];
    return [
      {
        identifier: `expiry:${id}:${remainingDays}`,
        trigger: { type: 'date', date: toInstant(date, EXPIRY_REMINDER_TIME) },
        subject: { type: 'expiry', treatment, remainingDays },
      },
    ];
  });
}

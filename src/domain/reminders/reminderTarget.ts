import { shiftDate, toInstant, toLocalDate, type LocalDate, type LocalTime } from '../time/localDate';
import type { ReminderSubject } from './reminder';

const HALF_DAY_MS = 43_200_000;

export interface DoseTarget {
  type: 'dose';
  treatmentId: string;
  /** Null for a repeating reminder. */
  date: LocalDate | null;
  time: LocalTime;
}

/** What a notification leads to. The system stores it unencrypted, so it holds ids and no names. */
export type ReminderTarget =
  | DoseTarget
  | { type: 'doseList' }
  | { type: 'treatment'; treatmentId: string }
  | { type: 'appointment'; appointmentId: string };

export function getReminderTarget(subject: ReminderSubject): ReminderTarget {
  switch (subject.type) {
    case 'dose': {
      const [treatment, ...otherTreatments] = subject.treatments;
      if (treatment === undefined || otherTreatments.length > 0) return { type: 'doseList' };
      return { type: 'dose', treatmentId: treatment.id, date: subject.date, time: subject.time };
    }
    case 'expiry':
      return { type: 'treatment', treatmentId: subject.treatment.id };
    case 'appointment':
      return { type: 'appointment', appointmentId: subject.appointment.id };
    case 'refresh':
      return { type: 'doseList' };
  }
}

/**
 * Returns the day of the dose that a notification announced. For a repeating one that is the occurrence
 * nearest to `deliveredAt`, which allows for a delivery after midnight and for a zone change since.
 */
export function getOccurrenceDate({ date, time }: DoseTarget, deliveredAt: Date): LocalDate {
  if (date !== null) return date;
  const deliveryDate = toLocalDate(deliveredAt);
  const delayMs = deliveredAt.getTime() - toInstant(deliveryDate, time).getTime();
  return Math.abs(delayMs) > HALF_DAY_MS ? shiftDate(deliveryDate, Math.sign(delayMs)) : deliveryDate;
}

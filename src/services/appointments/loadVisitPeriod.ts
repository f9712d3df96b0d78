import { findLastVisit } from '../../data/repositories/appointmentRepository';
import type { Appointment } from '../../domain/appointments/appointment';
import { getVisitPeriod, type VisitPeriod } from '../../domain/appointments/visitPeriod';
import { toLocalDate } from '../../domain/time/localDate';
import { toEpochMs } from '../../domain/time/timestamp';
import type { Services } from '../Services';

/** Returns the days that "since last visit" covers for `appointment`. */
export async function loadVisitPeriod(
  { database, clock }: Services,
  appointment: Appointment,
): Promise<VisitPeriod> {
  const currentTime = clock.getCurrentTime();
  const endTime = new Date(Math.min(toEpochMs(appointment.startsAt), currentTime.getTime()));
  const lastVisit = await database.runRead((sql) => findLastVisit(sql, endTime, appointment.doctorId));
  return getVisitPeriod(appointment, lastVisit, toLocalDate(currentTime));
}

import { listAppointmentsInRange } from '../../data/repositories/appointmentRepository';
import { listObservationMarks } from '../../data/repositories/calendarRepository';
import { listObservationsInRange } from '../../data/repositories/observationRepository';
import type { AppointmentWithDoctor } from '../../domain/appointments/appointment';
import { isOnCalendar, mergeDayMarks, type MarksByDate } from '../../domain/calendar/dayMarks';
import type { Observation } from '../../domain/observations/observation';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { joinDoctors } from '../appointments/appointmentQueries';
import type { Services } from '../Services';

export interface DayItems {
  /** Soonest first. */
  appointments: AppointmentWithDoctor[];
  /** Newest first, as in the journal. */
  observations: Observation[];
}

export function loadDayMarks({ database }: Services, range: DateRange): Promise<MarksByDate> {
  return database.runRead(async (sql) =>
    mergeDayMarks(await listObservationMarks(sql, range), await listAppointmentsInRange(sql, range)),
  );
}

export function loadDayItems({ database }: Services, date: LocalDate): Promise<DayItems> {
  const range = { startDate: date, endDate: date };
  return database.runRead(async (sql) => {
    const appointments = await listAppointmentsInRange(sql, range);
    const observations = await listObservationsInRange(sql, range);
    return {
      appointments: await joinDoctors(sql, appointments.filter(isOnCalendar)),
      observations: observations.reverse(),
    };
  });
}

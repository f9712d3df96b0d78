import {
  appointmentTable,
  listPastAppointments,
  listUpcomingAppointments,
} from '../../data/repositories/appointmentRepository';
import { doctorTable } from '../../data/repositories/doctorRepository';
import type { Appointment, AppointmentWithDoctor } from '../../domain/appointments/appointment';
import type { Doctor } from '../../domain/doctors/doctor';
import { toInstant, type LocalDate } from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import type { Services } from '../Services';

export interface AppointmentLists {
  /** Soonest first. Today's stay here all day, so that the checklist is at hand during the visit. */
  upcoming: AppointmentWithDoctor[];
  /** Earlier, done and cancelled appointments, latest first. */
  past: AppointmentWithDoctor[];
  hasMorePast: boolean;
}

export async function joinDoctors(
  sql: SqlExecutor,
  appointments: readonly Appointment[],
): Promise<AppointmentWithDoctor[]> {
  if (appointments.length === 0) return [];
  const doctors = await doctorTable.selectRecords(sql);
  const doctorsById = new Map<string | null, Doctor>(doctors.map((doctor) => [doctor.id, doctor]));
  return appointments.map((appointment) => ({
    ...appointment,
    doctor: doctorsById.get(appointment.doctorId) ?? null,
  }));
}

export function findAppointment(
  { database }: Services,
  appointmentId: string,
): Promise<AppointmentWithDoctor | null> {
  return database.runRead(async (sql) => {
    const appointment = await appointmentTable.findRecord(sql, appointmentId);
    if (!appointment) return null;
    const { doctorId } = appointment;
    return { ...appointment, doctor: doctorId === null ? null : await doctorTable.findRecord(sql, doctorId) };
  });
}

/** Returns the appointments with status `upcoming` on or after `startDate`, soonest first. */
export function listAppointmentsFrom(
  { database }: Services,
  startDate: LocalDate,
): Promise<AppointmentWithDoctor[]> {
  return database.runRead(async (sql) =>
    joinDoctors(sql, await listUpcomingAppointments(sql, toInstant(startDate, '00:00'))),
  );
}

/** A null `doctorId` lists the appointments of every doctor. */
export function loadAppointmentLists(
  { database }: Services,
  { today, doctorId, pastLimit }: { today: LocalDate; doctorId: string | null; pastLimit: number },
): Promise<AppointmentLists> {
  const dayStart = toInstant(today, '00:00');
  return database.runRead(async (sql) => {
    const upcoming = await listUpcomingAppointments(sql, dayStart);
    const past = await listPastAppointments(sql, { endTime: dayStart, doctorId, limit: pastLimit + 1 });
    return {
      upcoming: await joinDoctors(
        sql,
        upcoming.filter((appointment) => doctorId === null || appointment.doctorId === doctorId),
      ),
      past: await joinDoctors(sql, past.slice(0, pastLimit)),
      hasMorePast: past.length > pastLimit,
    };
  });
}

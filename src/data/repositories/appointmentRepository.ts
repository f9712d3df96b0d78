import type { Appointment } from '../../domain/appointments/appointment';
import { shiftDate, toInstant, type DateRange } from '../../domain/time/localDate';
import { toEpochMs } from '../../domain/time/timestamp';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';

export const appointmentTable = new RecordTable<Appointment>({
  name: 'appointments',
  columns: {
    id: 'plain',
    doctorId: 'plain',
    title: 'plain',
    startsAt: 'plain',
    place: 'plain',
    reminderMinutes: 'plain',
    prepItems: 'json',
    status: 'plain',
    visitNotes: 'plain',
  },
  derivedColumns: {
    startsAtMs: ({ startsAt }) => toEpochMs(startsAt),
  },
});

/** Returns the appointments of any status whose day in the device's zone is in the range, oldest first. */
export function listAppointmentsInRange(
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<Appointment[]> {
  return appointmentTable.selectRecords(sql, 'WHERE startsAtMs >= ? AND startsAtMs < ? ORDER BY startsAtMs', [
    toInstant(startDate, '00:00').getTime(),
    toInstant(shiftDate(endDate, 1), '00:00').getTime(),
  ]);
}

/** Returns the appointments with status `upcoming` that start at or after `startTime`, soonest first. */
export function listUpcomingAppointments(sql: SqlExecutor, startTime: Date): Promise<Appointment[]> {
  return appointmentTable.selectRecords(
    sql,
    "WHERE startsAtMs >= ? AND status = 'upcoming' ORDER BY startsAtMs",
    [startTime.getTime()],
  );
}

/** Returns the latest appointments that `listUpcomingAppointments` omits. A null `doctorId` matches all. */
export function listPastAppointments(
  sql: SqlExecutor,
  { endTime, doctorId, limit }: { endTime: Date; doctorId: string | null; limit: number },
): Promise<Appointment[]> {
  const doctorFilter = doctorId === null ? '' : 'doctorId = ? AND';
  return appointmentTable.selectRecords(
    sql,
    `WHERE ${doctorFilter} (startsAtMs < ? OR status <> 'upcoming') ORDER BY startsAtMs DESC LIMIT ?`,
    [...(doctorId === null ? [] : [doctorId]), endTime.getTime(), limit],
  );
}

/** Returns the last done appointment before `endTime` with `doctorId`, else with any doctor. */
export async function findLastVisit(
  sql: SqlExecutor,
  endTime: Date,
  doctorId: string | null,
): Promise<Appointment | null> {
  const lastVisitClause = "status = 'done' AND startsAtMs < ? ORDER BY startsAtMs DESC LIMIT 1";
  const [sameDoctorVisit] = await appointmentTable.selectRecords(
    sql,
    `WHERE doctorId = ? AND ${lastVisitClause}`,
    [doctorId, endTime.getTime()],
  );
  if (sameDoctorVisit) return sameDoctorVisit;
  const [anyDoctorVisit] = await appointmentTable.selectRecords(sql, `WHERE ${lastVisitClause}`, [
    endTime.getTime(),
  ]);
  return anyDoctorVisit ?? null;
}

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

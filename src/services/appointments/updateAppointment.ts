import { appointmentTable } from '../../data/repositories/appointmentRepository';
import { appointmentSchema, type Appointment } from '../../domain/appointments/appointment';
import type { SqlExecutor } from '../../platform/DatabaseDriver';

export async function getAppointment(sql: SqlExecutor, appointmentId: string): Promise<Appointment> {
  const appointment = await appointmentTable.findRecord(sql, appointmentId);
  if (!appointment)
    throw new Error(`appointmentId must name a stored appointment, received ${appointmentId}`);
  return appointment;
}

/** Reads and writes in the caller's transaction, so that overlapping changes never overwrite each other. */
export async function updateAppointment(
  sql: SqlExecutor,
  appointmentId: string,
  getChanges: (appointment: Appointment) => Partial<Appointment>,
): Promise<void> {
  const appointment = await getAppointment(sql, appointmentId);
  await appointmentTable.saveRecord(
    sql,
    appointmentSchema.validateSync({ ...appointment, ...getChanges(appointment) }),
  );
}

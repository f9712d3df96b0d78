import { appointmentTable } from '../../data/repositories/appointmentRepository';
import {
  appointmentSchema,
  type Appointment,
  type AppointmentStatus,
} from '../../domain/appointments/appointment';
import type { AppointmentFields } from '../../domain/appointments/appointmentForm';
import { createId } from '../createId';
import type { Services } from '../Services';
import { updateAppointment } from './updateAppointment';

export interface SaveAppointmentInput {
  /** Absent for a new appointment. */
  appointmentId?: string;
  fields: AppointmentFields;
  /** The appointment from which `fields.prepItems` were carried. It loses those items. */
  sourceAppointmentId?: string;
}

export interface StatusChange {
  appointmentId: string;
  status: AppointmentStatus;
  /** Absent to keep the stored notes. */
  visitNotes?: string;
}

export function saveAppointment(
  { database }: Services,
  { appointmentId = createId(), fields, sourceAppointmentId }: SaveAppointmentInput,
): Promise<Appointment> {
  return database.runTransaction(async (sql) => {
    const storedAppointment = await appointmentTable.findRecord(sql, appointmentId);
    const baseAppointment = storedAppointment ?? { id: appointmentId, status: 'upcoming', visitNotes: '' };
    const appointment = appointmentSchema.validateSync({ ...baseAppointment, ...fields });
    await appointmentTable.saveRecord(sql, appointment);
    if (sourceAppointmentId !== undefined) {
      const carriedIds = new Set(fields.prepItems.map((item) => item.id));
      await updateAppointment(sql, sourceAppointmentId, ({ prepItems }) => ({
        prepItems: prepItems.filter((item) => !carriedIds.has(item.id)),
      }));
    }
    return appointment;
  });
}

export function setAppointmentStatus(
  { database }: Services,
  { appointmentId, status, visitNotes }: StatusChange,
): Promise<void> {
  return database.runTransaction((sql) =>
    updateAppointment(sql, appointmentId, (appointment) => ({
      status,
      visitNotes: visitNotes?.trim() ?? appointment.visitNotes,
    })),
  );
}

export function deleteAppointment({ database }: Services, appointmentId: string): Promise<void> {
  return database.runTransaction((sql) => appointmentTable.deleteRecord(sql, appointmentId));
}

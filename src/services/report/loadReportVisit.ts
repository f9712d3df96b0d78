import type { Appointment } from '../../domain/appointments/appointment';
import type { VisitPeriod } from '../../domain/appointments/visitPeriod';
import { clampReportRange } from '../../domain/report/reportRange';
import { findAppointment } from '../appointments/appointmentQueries';
import { loadVisitPeriod } from '../appointments/loadVisitPeriod';
import type { Services } from '../Services';

/** `range` is the period since the last visit, shortened to what a report may cover. */
export interface ReportVisit extends VisitPeriod {
  appointment: Appointment;
  isClamped: boolean;
}

/** Resolves to null when the appointment no longer exists. */
export async function loadReportVisit(
  services: Services,
  appointmentId: string,
): Promise<ReportVisit | null> {
  const appointment = await findAppointment(services, appointmentId);
  if (!appointment) return null;
  const period = await loadVisitPeriod(services, appointment);
  const range = clampReportRange(period.range);
  return { ...period, appointment, range, isClamped: range.startDate !== period.range.startDate };
}

import type { Appointment, PreparationItem } from '../../../domain/appointments/appointment';
import { getLocalStart } from '../../../domain/appointments/appointmentTime';
import { listReportAppointments } from '../../../domain/report/reportContent';
import { joinDetails } from '../../../domain/text/joinDetails';
import { html, renderLiteralText, type HtmlValue, type Markup } from '../../pdf/html';
import { renderSectionHeading, renderStrongText, renderTable, renderTextLine } from './layout';
import type { ReportContext } from './ReportContext';

export function renderPreparationItem({ text, done }: PreparationItem): Markup {
  return html`<div class="checklist">
    <span class="checkbox">${done && '✓'}</span>${renderLiteralText(text)}
  </div>`;
}

function formatDoctor({ content, text }: ReportContext, { doctorId }: Appointment): string {
  if (doctorId === null) return '';
  const doctor = content.doctors.find(({ id }) => id === doctorId);
  return doctor ? joinDetails(doctor.name, doctor.specialty) : text.care.doctors.unknown;
}

function listAppointmentCells(context: ReportContext, appointment: Appointment): HtmlValue[] {
  const { content, labels, text, formatDate, formatTime } = context;
  const { id, title, place, status, visitNotes, prepItems } = appointment;
  const { date, time } = getLocalStart(appointment);
  const isVisit = id === content.visit?.id;
  const statusText = joinDetails(
    isVisit && labels.thisVisit,
    status !== 'upcoming' && text.care.appointments.phases[status],
  );
  return [
    html`${formatDate(date)}, ${formatTime(time)}
      <div class="muted">${statusText}</div>`,
    [
      renderStrongText(title || text.care.appointments.title),
      renderTextLine(formatDoctor(context, appointment)),
      html`<div class="muted">${renderLiteralText(place)}</div>`,
    ],
    [renderTextLine(visitNotes), isVisit && prepItems.map(renderPreparationItem)],
  ];
}

/** Only the visit for which the report is made shows its preparation list. */
export function renderAppointmentsSection(context: ReportContext): HtmlValue {
  const { labels, text, content } = context;
  const rows = listReportAppointments(content).map((appointment) =>
    listAppointmentCells(context, appointment),
  );
  if (rows.length === 0) return null;
  const columns = [
    { label: text.common.date, width: 22 },
    { label: text.care.appointments.title, width: 34 },
    { label: labels.columns.details, width: 44 },
  ];
  return [renderSectionHeading(text.report.sections.appointments), renderTable(columns, rows)];
}

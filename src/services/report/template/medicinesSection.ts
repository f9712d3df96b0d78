import { getDoseDate, type DoseRecord } from '../../../domain/doses/doseRecord';
import { groupItems } from '../../../domain/report/groupItems';
import { listReportTreatments } from '../../../domain/report/reportContent';
import { joinDetails } from '../../../domain/text/joinDetails';
import { getRecordedDate, getRecordedTime } from '../../../domain/time/timestamp';
import { isTreatmentActive, type Treatment } from '../../../domain/treatments/treatment';
import { formatMedicineChange } from '../../../i18n/formatMedicineChange';
import { formatSchedule, formatTreatmentTitle } from '../../../i18n/formatTreatment';
import { html, renderLiteralText, type HtmlValue } from '../../pdf/html';
import { calculateReportChart } from './dailyChartSvg';
import { formatDoseRecord } from './formatting';
import {
  renderHeading,
  renderInlineList,
  renderSectionHeading,
  renderStrongText,
  renderTable,
  renderTextLine,
} from './layout';
import type { ReportContext } from './ReportContext';

function listTreatmentCells(context: ReportContext, treatment: Treatment): HtmlValue[] {
  const { labels, text, formatDate, summary, today } = context;
  const { id, isRescue, expiresOn, startDate, endDate, stopReason, notes } = treatment;
  const doseCount = summary.doseCounts.find((candidate) => candidate.treatment.id === id);
  const formatEnd = isTreatmentActive(treatment, today) ? labels.stopsOn : labels.stoppedOn;
  return [
    [renderStrongText(formatTreatmentTitle(context, treatment)), renderTextLine(notes)],
    [
      renderTextLine(joinDetails(isRescue && labels.rescue, formatSchedule(context, treatment))),
      renderTextLine(expiresOn && text.medicines.expiry.onDate(formatDate(expiresOn))),
    ],
    [
      renderTextLine(labels.startedOn(formatDate(startDate))),
      renderTextLine(endDate && formatEnd(formatDate(endDate))),
      renderTextLine(stopReason, labels.reasonLabel),
    ],
    doseCount && [
      renderTextLine(labels.takenCount(doseCount.takenCount)),
      doseCount.skippedCount > 0 && renderTextLine(labels.skippedCount(doseCount.skippedCount)),
    ],
  ];
}

function renderChanges(context: ReportContext): HtmlValue {
  const { labels, text, formatDate } = context;
  const { bars, markers } = calculateReportChart(context, 'severity');
  const rows = markers.flatMap(({ number, changes }) =>
    changes.map((change) => [
      [bars.length > 0 && html`<span class="marker">${number}</span> `, formatDate(change.date)],
      renderLiteralText(formatMedicineChange(context, change)),
    ]),
  );
  const columns = [
    { label: text.common.date, width: 24 },
    { label: labels.columns.change, width: 76 },
  ];
  return rows.length > 0 && [renderHeading(labels.medicineChanges), renderTable(columns, rows)];
}

function formatDoseTime({ formatDate, formatTime }: ReportContext, dose: DoseRecord): string {
  if (dose.takenAt === null) return formatDate(getDoseDate(dose), 'dayMonth');
  return `${formatDate(getRecordedDate(dose.takenAt), 'dayMonth')}, ${formatTime(getRecordedTime(dose.takenAt))}`;
}

/** One row for each month and medicine, so that the frequency can be read at a glance. */
function renderRescueDoses(context: ReportContext): HtmlValue {
  const { labels, summary, formatDate } = context;
  const dosesByMonth = groupItems(summary.rescueDoses, (dose) => formatDate(getDoseDate(dose), 'monthYear'));
  const rows = [...dosesByMonth].flatMap(([month, monthDoses]) =>
    [...groupItems(monthDoses, (dose) => formatDoseRecord(context, dose))].map(([title, doses]) => [
      month,
      html`<b>${doses.length} ×</b> ${renderLiteralText(title)}`,
      renderInlineList(doses.map((dose) => formatDoseTime(context, dose))),
    ]),
  );
  const columns = [
    { label: labels.columns.month, width: 17 },
    { label: labels.columns.doses, width: 31 },
    { label: labels.columns.takenAt, width: 52 },
  ];
  return rows.length > 0 && [renderHeading(labels.rescueDoses), renderTable(columns, rows)];
}

export function renderMedicinesSection(context: ReportContext): HtmlValue {
  const { labels, text, content, summary } = context;
  const rows = listReportTreatments(content).map((treatment) => listTreatmentCells(context, treatment));
  if (rows.length === 0) return null;
  const columns = [
    { label: labels.columns.medicine, width: 30 },
    { label: labels.columns.schedule, width: 28 },
    { label: labels.columns.period, width: 26 },
    { label: labels.columns.doses, width: 16 },
  ];
  return [
    renderSectionHeading(
      text.report.sections.medicines,
      summary.doseCounts.length > 0 ? labels.doseNote : '',
    ),
    renderTable(columns, rows),
    renderChanges(context),
    renderRescueDoses(context),
  ];
}

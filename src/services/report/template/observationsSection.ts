import type { Observation } from '../../../domain/observations/observation';
import { getSeverityBand, MAX_SEVERITY } from '../../../domain/observations/severity';
import { groupItems } from '../../../domain/report/groupItems';
import { joinDetails } from '../../../domain/text/joinDetails';
import { getRecordedDate } from '../../../domain/time/timestamp';
import { formatDuration } from '../../../i18n/formatObservation';
import { html, renderLiteralText, type HtmlValue } from '../../pdf/html';
import { renderDailyChart, renderSeveritySwatch } from './dailyChartSvg';
import { formatLinkedDoses, formatRecordedTime, formatSeriousEvents } from './formatting';
import { renderHeading, renderSectionHeading, renderStrongText, renderTable, renderTextLine } from './layout';
import type { ReportContext } from './ReportContext';

function renderDetails(context: ReportContext, observation: Observation): HtmlValue {
  const { labels, text, content } = context;
  const { symptoms, triggers, durationMinutes, attachmentIds, notes } = observation;
  const doses = formatLinkedDoses(context, observation);
  const circumstances = joinDetails(
    triggers.length > 0 && `${labels.triggersLabel} ${triggers.join(', ')}`,
    durationMinutes !== null && `${labels.durationLabel} ${formatDuration(context, durationMinutes)}`,
    doses && `${labels.takenLabel} ${doses}`,
    content.parts.photos && attachmentIds.length > 0 && text.journal.photoCount(attachmentIds.length),
  );
  return [
    observation.seriousEvents.length > 0 &&
      html`<div class="alert">${formatSeriousEvents(context, observation)}</div>`,
    symptoms.length > 0 && html`<div>${renderStrongText(symptoms.join(', '))}</div>`,
    circumstances && html`<div class="muted">${renderLiteralText(circumstances)}</div>`,
    renderTextLine(notes),
  ];
}

function listObservationCells(
  context: ReportContext,
  observation: Observation,
  hasMood: boolean,
): HtmlValue[] {
  const { text } = context;
  const { occurredAt, severity, mood } = observation;
  return [
    formatRecordedTime(context, occurredAt),
    severity !== null &&
      html`${renderSeveritySwatch(getSeverityBand(severity))}<b>${severity}</b
        ><span class="muted">/${MAX_SEVERITY}</span>`,
    ...(hasMood ? [mood !== null && text.common.moodLabel(mood)] : []),
    renderDetails(context, observation),
  ];
}

function renderMonths(context: ReportContext): HtmlValue {
  const { labels, text, content, formatDate } = context;
  const hasMood = content.observations.some(({ mood }) => mood !== null);
  const columns = [
    { label: text.common.date, width: 22 },
    { label: text.common.severity, width: 10 },
    ...(hasMood ? [{ label: text.common.mood, width: 13 }] : []),
    { label: labels.columns.details, width: hasMood ? 55 : 68 },
  ];
  const months = groupItems(content.observations, ({ occurredAt }) =>
    getRecordedDate(occurredAt).slice(0, 7),
  );
  return [...months].map(([month, observations]) => [
    renderHeading(
      formatDate(`${month}-01`, 'monthYear'),
      text.report.counts.observations(observations.length),
    ),
    renderTable(
      columns,
      observations.map((observation) => listObservationCells(context, observation, hasMood)),
    ),
  ]);
}

function renderAllLabelCounts({ summary, labels }: ReportContext, field: 'symptoms' | 'triggers'): HtmlValue {
  const items = summary[field].map(({ label, dayCount }) => `${label}\u00a0(${dayCount})`);
  return items.length > 1 && [renderHeading(labels.allLabels[field]), renderTextLine(joinDetails(...items))];
}

export function renderObservationsSection(context: ReportContext): HtmlValue {
  const { text, summary } = context;
  if (summary.entryCount === 0) return null;
  return [
    renderSectionHeading(
      text.report.sections.observations,
      text.report.counts.observations(summary.entryCount),
    ),
    renderAllLabelCounts(context, 'symptoms'),
    renderAllLabelCounts(context, 'triggers'),
    summary.entryDayCount > 1 && renderDailyChart(context, 'mood'),
    renderMonths(context),
  ];
}

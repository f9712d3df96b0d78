import { listLatestResults } from '../../../domain/report/latestResults';
import { listQuestions } from '../../../domain/report/reportContent';
import { formatResultWithUnit } from '../../../domain/results/formatResultValue';
import type { Result } from '../../../domain/results/result';
import { joinDetails } from '../../../domain/text/joinDetails';
import { getExpiryStatus } from '../../../domain/treatments/expiry';
import type { Treatment } from '../../../domain/treatments/treatment';
import { formatSchedule, formatTreatmentTitle } from '../../../i18n/formatTreatment';
import { html, type HtmlValue, type Markup } from '../../pdf/html';
import { renderPreparationItem } from './appointmentsSection';
import {
  formatLinkedDoses,
  formatRecordedTime,
  formatSampleContext,
  formatSeriousEvents,
} from './formatting';
import { renderHeading, renderRow } from './layout';
import type { ReportContext } from './ReportContext';
import { getRowLimits } from './summaryRowLimits';

/** The heading says when the list is shortened. */
function renderList(
  { labels }: ReportContext,
  title: string,
  rows: readonly Markup[],
  limit: number,
): HtmlValue {
  if (rows.length === 0) return null;
  const caption = rows.length > limit && labels.shownOfTotal(limit, rows.length);
  return [renderHeading(title, caption), rows.slice(0, limit)];
}

/** One line, so that the page's height does not depend on the text. The sections print it in full. */
function renderClippedLine(text: HtmlValue): Markup {
  return html`<div class="clipped">${text}</div>`;
}

export function renderLabelCounts(context: ReportContext, field: 'symptoms' | 'triggers'): HtmlValue {
  const { summary, labels, text } = context;
  // Both lists share one scale, on which a full bar is the most frequent label.
  const maxDayCount = Math.max(summary.symptoms[0]?.dayCount ?? 1, summary.triggers[0]?.dayCount ?? 1);
  const rows = summary[field].map(
    ({ label, dayCount }) =>
      html`<div class="count">
        ${renderClippedLine(label)}
        <svg><rect width="${Math.max(2, (100 * dayCount) / maxDayCount)}%" height="100%" rx="2" /></svg>
        <div class="muted">${text.common.dayCount(dayCount)}</div>
      </div>`,
  );
  return (
    renderList(context, labels.frequent[field], rows, getRowLimits(context).labels) ?? [
      renderHeading(labels.frequent[field]),
      html`<div class="muted">${text.profile.noneRecorded}</div>`,
    ]
  );
}

export function renderSeriousEvents(context: ReportContext): HtmlValue {
  const { summary, labels, text } = context;
  const rows = [...summary.seriousObservations].reverse().map((observation) => {
    const { occurredAt, severity, triggers, symptoms } = observation;
    const doses = formatLinkedDoses(context, observation);
    const details = joinDetails(
      triggers.length > 0 && `${labels.triggersLabel} ${triggers.join(', ')}`,
      doses && `${labels.takenLabel} ${doses}`,
    );
    const events = html`<span class="alert">${formatSeriousEvents(context, observation)}</span>`;
    const description = joinDetails(
      severity !== null && text.common.severityValue(severity),
      symptoms.join(', '),
    );
    return renderRow(
      [21, 79],
      [
        formatRecordedTime(context, occurredAt),
        [
          renderClippedLine([events, description && ` · ${description}`]),
          html`<div class="muted clipped">${details}</div>`,
        ],
      ],
    );
  });
  return renderList(context, labels.seriousEvents, rows, getRowLimits(context).seriousEvents);
}

function renderMedicineRow(context: ReportContext, treatment: Treatment): Markup {
  const { labels, formatDate, summary, today } = context;
  const { id, isRescue, expiresOn, startDate } = treatment;
  const change = summary.medicineChanges.find((candidate) => candidate.treatment.id === id);
  const isExpired = expiresOn !== null && getExpiryStatus(expiresOn, today) === 'expired';
  const date = formatDate(startDate);
  return renderRow(
    [33, 45, 22],
    [
      html`<b><bdi>${formatTreatmentTitle(context, treatment)}</bdi></b>`,
      [
        joinDetails(isRescue && labels.rescue, formatSchedule(context, treatment)),
        isExpired && html` · <span class="alert">${labels.expiredOn(formatDate(expiresOn))}</span>`,
      ],
      change
        ? html`<b>${change.type === 'started' ? labels.startedOn(date) : labels.changedOn(date)}</b>`
        : html`<span class="muted">${labels.since(date)}</span>`,
    ],
  );
}

export function renderCurrentMedicines(context: ReportContext): HtmlValue {
  const { content, labels, text, formatDate, today } = context;
  if (!content.parts.medicines) return null;
  const rows = [...content.currentTreatments]
    .sort((first, second) => Number(first.isRescue) - Number(second.isRescue))
    .map((treatment) => renderMedicineRow(context, treatment));
  return [
    renderHeading(labels.currentMedicines, labels.asOf(formatDate(today))),
    rows.length > 0 ? rows : html`<div class="muted">${text.profile.noneRecorded}</div>`,
  ];
}

function renderResultValue(context: ReportContext, result: Result): Markup {
  return html`<b>${formatResultWithUnit(context, result)}</b> ·
    <span>${context.formatDate(result.takenOn)}</span>`;
}

export function renderLatestResults(context: ReportContext): HtmlValue {
  const { content, labels, formatDate } = context;
  const rows = listLatestResults([...content.earlierResults, ...content.results]).map(
    ({ result, previousResult }) => {
      const sampleContext = formatSampleContext(context, result);
      const previousText =
        previousResult &&
        labels.previousResult(
          formatResultWithUnit(context, previousResult),
          formatDate(previousResult.takenOn),
        );
      return renderRow(
        [40, 60],
        [
          [renderClippedLine(result.testName), html`<div class="muted clipped">${sampleContext}</div>`],
          [
            renderClippedLine(renderResultValue(context, result)),
            html`<div class="muted clipped">${previousText}</div>`,
          ],
        ],
      );
    },
  );
  return renderList(context, labels.latestResults, rows, getRowLimits(context).results);
}

export function renderQuestions(context: ReportContext): HtmlValue {
  const rows = listQuestions(context.content).map((item) =>
    renderRow([100], [html`<div class="question">${renderPreparationItem(item)}</div>`]),
  );
  return renderList(context, context.labels.questions, rows, getRowLimits(context).questions);
}

import { groupItems } from '../../../domain/report/groupItems';
import { formatResultWithUnit } from '../../../domain/results/formatResultValue';
import type { Result } from '../../../domain/results/result';
import { compareLabels } from '../../../domain/text/compareText';
import { getLabelKey } from '../../../domain/text/labels';
import { html, renderLiteralText, type HtmlValue } from '../../pdf/html';
import { formatSampleContext } from './formatting';
import { renderSectionHeading, renderStrongText, renderTable, renderTextLine } from './layout';
import type { ReportContext } from './ReportContext';

function listResultCells(context: ReportContext, result: Result): HtmlValue[] {
  const { formatDate, formatTime } = context;
  const { testName, takenOn, takenTime, referenceRange, comment } = result;
  return [
    [renderLiteralText(testName), html`<div class="muted">${formatSampleContext(context, result)}</div>`],
    renderStrongText(formatResultWithUnit(context, result)),
    [formatDate(takenOn), takenTime && `, ${formatTime(takenTime)}`],
    [renderTextLine(referenceRange, context.labels.referenceLabel), renderTextLine(comment)],
  ];
}

/** Keeps the values of one test together, oldest first. */
export function renderResultsSection(context: ReportContext): HtmlValue {
  const { labels, text, content } = context;
  if (content.results.length === 0) return null;
  const rows = [...groupItems(content.results, ({ testName }) => getLabelKey(testName))]
    .sort(([firstKey], [secondKey]) => compareLabels(firstKey, secondKey))
    .flatMap(([, results]) => results.map((result) => listResultCells(context, result)));
  const columns = [
    { label: labels.columns.test, width: 26 },
    { label: labels.columns.value, width: 18 },
    { label: text.common.date, width: 22 },
    { label: labels.columns.comment, width: 34 },
  ];
  return [renderSectionHeading(text.report.sections.results), renderTable(columns, rows)];
}

import { listLatestResults } from '../../../domain/report/latestResults';
import { listQuestions } from '../../../domain/report/reportContent';
import { joinDetails } from '../../../domain/text/joinDetails';
import { formatMedicineChange } from '../../../i18n/formatMedicineChange';
import { formatSchedule, formatTreatmentTitle } from '../../../i18n/formatTreatment';
import { getPageLayout } from '../../pdf/pageLayout';
import { MAX_LEGEND_CHANGE_COUNT } from './dailyChartSvg';
import type { ReportContext } from './ReportContext';

/** The number of rows that each shortened list of the summary page shows. */
export interface RowLimits {
  labels: number;
  seriousEvents: number;
  results: number;
  questions: number;
}

const SMALLEST_LIMITS: RowLimits = { labels: 3, seriousEvents: 1, results: 2, questions: 2 };
const LARGER_LIMITS: RowLimits[] = [
  { labels: 7, seriousEvents: 5, results: 7, questions: 10 },
  { labels: 5, seriousEvents: 4, results: 5, questions: 8 },
  { labels: 5, seriousEvents: 3, results: 4, questions: 6 },
  { labels: 4, seriousEvents: 3, results: 3, questions: 5 },
  { labels: 4, seriousEvents: 2, results: 2, questions: 3 },
];

// The printer cannot be asked for a measurement, so heights are estimated from `styles.ts`, in points.
const LINE_HEIGHT = 11.25;
const ROW_PADDING = 4.25;
const TWO_LINE_ROW_HEIGHT = 2 * LINE_HEIGHT + ROW_PADDING;
/** The header, the alert frame, the figures, the chart and four headings. */
const FIXED_HEIGHT = 340;
const CHARACTERS_PER_LINE = { alert: 100, medicineTitle: 34, schedule: 52, legend: 90, question: 48 };
/** WebKit prints a CSS pixel as 0.8 pt and Chromium as 0.75 pt, so less fits on a page on iOS. */
const WEBKIT_CAPACITY_RATIO = 0.75 / 0.8;

function countLines(text: string, charactersPerLine: number): number {
  return Math.ceil(text.length / charactersPerLine);
}

/** The allergies, the chart legend and the medicines, which do not depend on the limits. */
function estimateRequiredHeight(context: ReportContext): number {
  const { content, summary, labels, text } = context;
  const alertLineCounts = (['allergies', 'medicinesToAvoid'] as const).map((field) =>
    countLines(
      joinDetails(text.profile.fields[field], ...(content.profile?.[field] ?? [])),
      CHARACTERS_PER_LINE.alert,
    ),
  );
  const legendItems = summary.medicineChanges
    .slice(-MAX_LEGEND_CHANGE_COUNT)
    .map((change) => joinDetails(change.date, formatMedicineChange(context, change)));
  const legendLineCount = countLines(joinDetails(...legendItems), CHARACTERS_PER_LINE.legend);
  const medicineLineCounts = content.currentTreatments.map((treatment) => {
    const schedule = joinDetails(treatment.isRescue && labels.rescue, formatSchedule(context, treatment));
    return Math.max(
      countLines(formatTreatmentTitle(context, treatment), CHARACTERS_PER_LINE.medicineTitle),
      countLines(schedule, CHARACTERS_PER_LINE.schedule),
    );
  });
  const lineCount = [...alertLineCounts, ...medicineLineCounts].reduce(
    (sum, count) => sum + count,
    legendLineCount,
  );
  return FIXED_HEIGHT + lineCount * LINE_HEIGHT + medicineLineCounts.length * ROW_PADDING;
}

function estimateListHeight({ content, summary }: ReportContext, limits: RowLimits): number {
  const labelCount = Math.min(limits.labels, Math.max(summary.symptoms.length, summary.triggers.length));
  const eventCount = Math.min(limits.seriousEvents, summary.seriousObservations.length);
  const resultCount = Math.min(limits.results, listLatestResults(content.results).length);
  const questionsHeight = listQuestions(content)
    .slice(0, limits.questions)
    .map(({ text }) =>
      text.length > CHARACTERS_PER_LINE.question ? TWO_LINE_ROW_HEIGHT : LINE_HEIGHT + ROW_PADDING,
    )
    .reduce((sum, height) => sum + height, 0);
  const lastRowHeight = Math.max(resultCount * TWO_LINE_ROW_HEIGHT, questionsHeight);
  return labelCount * LINE_HEIGHT + eventCount * TWO_LINE_ROW_HEIGHT + lastRowHeight;
}

/** Returns the longest lists that leave the summary on one page. */
export function getRowLimits(context: ReportContext): RowLimits {
  const { height, margin } = getPageLayout(context.locale.regionCode);
  const freeHeight = (height - 2 * margin) * WEBKIT_CAPACITY_RATIO - estimateRequiredHeight(context);
  return LARGER_LIMITS.find((limits) => estimateListHeight(context, limits) <= freeHeight) ?? SMALLEST_LIMITS;
}

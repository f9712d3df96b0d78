import {
  calculateDailyChart,
  type ChartMarker,
  type ChartMetric,
  type DailyChart,
} from '../../../domain/charts/dailyChart';
import { getSeverityBand, type SeverityBand } from '../../../domain/observations/severity';
import { formatMedicineChange } from '../../../i18n/formatMedicineChange';
import { html, type HtmlValue, type Markup } from '../../pdf/html';
import { PRINT_COLORS } from '../../pdf/renderPrintDocument';
import { renderHeading } from './layout';
import type { ReportContext } from './ReportContext';

const CHART_WIDTH = 520;
const CHART_HEIGHTS = { severity: 104, mood: 70 };
const FONT_SIZE = 7.5;
export const MAX_LEGEND_CHANGE_COUNT = 4;
const { appointment: ACCENT_COLOR, onSurfaceVariant: LABEL_COLOR } = PRINT_COLORS;

/** Each band is darker than the one below it, so they stay distinct on a black-and-white printer. */
const BANDS: Record<SeverityBand, { color: string; label: string }> = {
  mild: { color: '#74C9C1', label: '0–3' },
  moderate: { color: PRINT_COLORS.severityModerateFill, label: '4–6' },
  severe: { color: '#9E2A1C', label: '7–10' },
};

export function renderSeveritySwatch(band: SeverityBand): Markup {
  return html`<i class="swatch" style="background:${BANDS[band].color}"></i>`;
}

function renderAxes({ formatDate }: ReportContext, { plot, valueTicks, dateTicks }: DailyChart): HtmlValue {
  const baselineY = plot.y + plot.height;
  return [
    html`<path d="M${plot.x} ${baselineY}h${plot.width}" stroke="${LABEL_COLOR}" stroke-width="0.5" />`,
    valueTicks.map(
      ({ value, y, labelX, labelY }) =>
        html`<path d="M${plot.x} ${y}h${plot.width}" stroke="#C9CAD8" stroke-width="0.5" /><text
            x="${labelX}"
            y="${labelY}"
            text-anchor="end"
            >${value}</text
          >`,
    ),
    dateTicks.map(
      ({ date, dateStyle, x, labelY }) =>
        html`<path d="M${x} ${baselineY}v3" stroke="${LABEL_COLOR}" stroke-width="0.5" /><text
            x="${x}"
            y="${labelY}"
            text-anchor="middle"
            >${formatDate(date, dateStyle)}</text
          >`,
    ),
  ];
}

function renderMarker({ plot }: DailyChart, { number, x, y, radius, lineXs }: ChartMarker): Markup {
  const lines = lineXs.map((lineX) => `M${lineX} ${y + radius}V${plot.y + plot.height}`).join('');
  return html`<path d="${lines}" stroke="${ACCENT_COLOR}" stroke-width="0.75" stroke-dasharray="2 1.5" />
    <circle cx="${x}" cy="${y}" r="${radius}" fill="white" stroke="${ACCENT_COLOR}" stroke-width="0.75" />
    <text x="${x}" y="${y + FONT_SIZE * 0.35}" text-anchor="middle" font-weight="700" fill="${ACCENT_COLOR}"
      >${number}</text
    >`;
}

/** Lists the most recent changes. The Medicines section has them all under the same numbers. */
function renderLegend(context: ReportContext, markers: readonly ChartMarker[]): Markup {
  const items = markers.flatMap(({ number, changes }) =>
    changes.map(
      (change) =>
        html`<div class="clipped">
          <span class="marker">${number}</span> <span class="muted">${context.formatDate(change.date)}</span>
          <bdi>${formatMedicineChange(context, change)}</bdi>
        </div>`,
    ),
  );
  const earlierCount = items.length - MAX_LEGEND_CHANGE_COUNT;
  const earlierNote =
    earlierCount > 0 && html`<div class="muted">${context.labels.moreChanges(earlierCount)}</div>`;
  return html`<div class="legend">${items.slice(-MAX_LEGEND_CHANGE_COUNT)}${earlierNote}</div>`;
}

/** Only the severity chart marks the medicine changes. */
export function calculateReportChart({ summary }: ReportContext, metric: ChartMetric): DailyChart {
  return calculateDailyChart({
    days: summary.days,
    metric,
    medicineChanges: metric === 'severity' ? summary.medicineChanges : [],
    width: CHART_WIDTH,
    height: CHART_HEIGHTS[metric],
    fontSize: FONT_SIZE,
  });
}

/** Returns the chart with its heading and legend, or nothing when no day has a value. */
export function renderDailyChart(context: ReportContext, metric: ChartMetric): HtmlValue {
  const chart = calculateReportChart(context, metric);
  if (chart.bars.length === 0) return null;

  const { title, gapNote } = context.labels.charts[metric][chart.daysPerBar === 1 ? 'day' : 'week'];
  const bandKey = (['mild', 'moderate', 'severe'] as const).map((band) => [
    renderSeveritySwatch(band),
    BANDS[band].label,
  ]);
  const bars = chart.bars.map(({ x, y, width, height, value }) => {
    const color = metric === 'severity' ? BANDS[getSeverityBand(value)].color : ACCENT_COLOR;
    return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="0.75" fill="${color}" />`;
  });
  return html`<div class="unbroken">
    ${renderHeading(title, [gapNote, metric === 'severity' && bandKey])}
    <svg
      class="chart"
      viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHTS[metric]}"
      font-size="${FONT_SIZE}"
      fill="${LABEL_COLOR}"
    >
      ${renderAxes(context, chart)} ${bars} ${chart.markers.map((marker) => renderMarker(chart, marker))}
    </svg>
    ${renderLegend(context, chart.markers)}
  </div>`;
}

import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import type {
  ChartBar,
  ChartMarker,
  ChartMetric,
  DailyChart,
  Rectangle,
} from '../../domain/charts/dailyChart';
import { useChartFontSize } from '../../hooks/trends/useChartFontSize';
import { useLocalization } from '../../hooks/useLocalization';
import type { ColorToken } from '../../theme/palettes';
import { getSeverityColorTokens } from '../../theme/severityColors';
import { useTheme } from '../../theme/useTheme';
import { ChartLabel } from './ChartLabel';

const MAX_BAR_RADIUS = 3;
/** How far the cursor extends beyond each side of its bar. */
const CURSOR_MARGIN = 1.5;
const ARROWHEAD_HALF_WIDTH = 3.5;

interface DailyChartSvgProps {
  chart: DailyChart;
  metric: ChartMetric;
  height: number;
  selectedBar: ChartBar;
}

function getBarColor(metric: ChartMetric, value: number): ColorToken {
  return metric === 'severity' ? getSeverityColorTokens(value).fill : 'appointment';
}

export function DailyChartSvg({ chart, metric, height, selectedBar }: DailyChartSvgProps): ReactElement {
  const { colors } = useTheme();
  const { plot } = chart;
  const baselineY = plot.y + plot.height;
  return (
    <Svg width={plot.x + plot.width + ARROWHEAD_HALF_WIDTH} height={height}>
      <Axes chart={chart} />
      <Cursor bar={selectedBar} plot={plot} />
      {chart.bars.map(({ range, value, ...rectangle }) => (
        <Rect
          key={range.endDate}
          {...rectangle}
          rx={Math.min(MAX_BAR_RADIUS, rectangle.width / 3)}
          fill={colors[getBarColor(metric, value)]}
        />
      ))}
      {chart.markers.map((marker) => (
        <Marker key={marker.number} marker={marker} baselineY={baselineY} />
      ))}
    </Svg>
  );
}

function Axes({ chart: { plot, valueTicks, dateTicks } }: { chart: DailyChart }): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useLocalization();
  const baselineY = plot.y + plot.height;
  const endX = plot.x + plot.width;
  return (
    <>
      {valueTicks.map(({ value, y, labelX, labelY }) => (
        <G key={value}>
          <Line x1={plot.x} x2={endX} y1={y} y2={y} stroke={colors.outline} strokeOpacity={0.3} />
          <ChartLabel x={labelX} y={labelY} anchor="end">
            {value}
          </ChartLabel>
        </G>
      ))}
      <Line x1={plot.x} x2={endX} y1={baselineY} y2={baselineY} stroke={colors.outline} />
      {dateTicks.map(({ date, dateStyle, x, labelY }) => (
        <G key={date}>
          <Line x1={x} x2={x} y1={baselineY} y2={baselineY + 3} stroke={colors.outline} />
          <ChartLabel x={x} y={labelY}>
            {formatDate(date, dateStyle)}
          </ChartLabel>
        </G>
      ))}
    </>
  );
}

/** A band behind the selected bar, under an arrowhead. */
function Cursor({ bar, plot }: { bar: ChartBar; plot: Rectangle }): ReactElement {
  const fill = useTheme().colors.onSurface;
  const width = bar.width + 2 * CURSOR_MARGIN;
  return (
    <>
      <Rect
        x={bar.x - CURSOR_MARGIN}
        y={plot.y}
        width={width}
        height={plot.height}
        fill={fill}
        opacity={0.14}
      />
      <Path
        d={`M${bar.x + bar.width / 2} ${plot.y - 1}l${-ARROWHEAD_HALF_WIDTH} -5h${2 * ARROWHEAD_HALF_WIDTH}z`}
        fill={fill}
      />
    </>
  );
}

function Marker({ marker, baselineY }: { marker: ChartMarker; baselineY: number }): ReactElement {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  const { number, x, y, radius, lineXs } = marker;
  return (
    <G>
      {lineXs.map((lineX) => (
        <Line
          key={lineX}
          x1={lineX}
          x2={lineX}
          y1={y + radius}
          y2={baselineY}
          stroke={colors.appointment}
          strokeDasharray="3 3"
        />
      ))}
      <Circle cx={x} cy={y} r={radius} fill={colors.surface} stroke={colors.appointment} strokeWidth={1.5} />
      <ChartLabel x={x} y={y + fontSize * 0.35} color="appointment" weight="bold">
        {number}
      </ChartLabel>
    </G>
  );
}

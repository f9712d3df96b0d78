import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { calculateDailyChart, type ChartBar } from '../../domain/charts/dailyChart';
import type { DaySummary } from '../../domain/summary/summary';
import { useChartFontSize } from '../../hooks/trends/useChartFontSize';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocalization } from '../../hooks/useLocalization';
import { getSeverityColorTokens } from '../../theme/severityColors';
import { useTheme } from '../../theme/useTheme';
import { ChartLabel } from './ChartLabel';

const PLOT_HEIGHT = 52;
const LABEL_GAP = 5;
const BAR_RADIUS = 5;

/** Decorative: the card around it has the text equivalent. Keeps its height while `days` is empty. */
export function RecentDaysChart({ days }: { days: readonly DaySummary[] }): ReactElement {
  const { formatDate } = useLocalization();
  const [{ width }, handleLayout] = useLayoutSize();
  const labelHeight = useChartFontSize() + LABEL_GAP;
  const height = PLOT_HEIGHT + 2 * labelHeight;
  // A `fontSize` of 0 reserves no margin for axes: each bar has its own labels instead.
  const { bars } = calculateDailyChart({
    days,
    metric: 'severity',
    medicineChanges: [],
    width,
    height: PLOT_HEIGHT,
    fontSize: 0,
  });

  return (
    <View aria-hidden onLayout={handleLayout} style={{ height, pointerEvents: 'none' }}>
      <Svg width={width} height={height} viewBox={`0 ${-labelHeight} ${width} ${height}`}>
        {days.map(({ date, entryCount }, dayIndex) => {
          const bar = bars.find(({ range }) => range.endDate === date);
          const x = (width * (dayIndex + 0.5)) / days.length;
          const isToday = dayIndex === days.length - 1;
          return (
            <G key={date}>
              {bar ? <LabeledBar bar={bar} /> : <UnknownSeverityMark x={x} hasEntry={entryCount > 0} />}
              <ChartLabel
                x={x}
                y={PLOT_HEIGHT + labelHeight - 1}
                color={isToday ? 'onSurface' : 'onSurfaceVariant'}
                weight={isToday ? 'bold' : 'regular'}
              >
                {formatDate(date, 'narrowWeekday')}
              </ChartLabel>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

function LabeledBar({ bar: { x, y, width, height, value } }: { bar: ChartBar }): ReactElement {
  const { colors } = useTheme();
  const fill = colors[getSeverityColorTokens(value).fill];
  return (
    <>
      <Rect x={x} y={y} width={width} height={height} rx={Math.min(BAR_RADIUS, height / 2)} fill={fill} />
      <ChartLabel x={x + width / 2} y={y - LABEL_GAP} weight="semiBold">
        {value}
      </ChartLabel>
    </>
  );
}

/** A ring for a day whose entries have no severity, and a dotted line for a day without an entry. */
function UnknownSeverityMark({ x, hasEntry }: { x: number; hasEntry: boolean }): ReactElement {
  const stroke = useTheme().colors.outline;
  if (hasEntry)
    return <Circle cx={x} cy={PLOT_HEIGHT - 5} r={4} fill="none" stroke={stroke} strokeWidth={2} />;
  const y = PLOT_HEIGHT - 1;
  return <Line x1={x - 7} x2={x + 7} y1={y} y2={y} stroke={stroke} strokeWidth={2} strokeDasharray="2 2" />;
}

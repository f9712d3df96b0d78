import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { calculateResultChart } from '../../domain/results/resultChart';
import type { NumericResult } from '../../domain/results/resultSeries';
import { useChartFontSize } from '../../hooks/trends/useChartFontSize';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { estimateTextWidth, TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { MARKER_RADIUS, SampleMarker } from './SampleMarker';

const { fontFamily } = TEXT_STYLES.micro;
const PLOT_HEIGHT = 104;
const PLOT_TOP = MARKER_RADIUS + 1;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + SPACING.xl;
const MARKER_SIZE = 2 * MARKER_RADIUS;

function LegendItem({ label, isReaction }: { label: string; isReaction: boolean }): ReactElement {
  return (
    <View style={styles.legendItem}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        <SampleMarker x={MARKER_RADIUS} y={MARKER_RADIUS} isReaction={isReaction} />
      </Svg>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** Hidden from screen readers: its parent carries the text equivalent. Reaction samples stay off the line. */
export function ResultChart({ results }: { results: readonly NumericResult[] }): ReactElement | null {
  const { text, formatDate, formatNumber } = useLocalization();
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  const [{ width }, handleLayout] = useLayoutSize();
  const chart = calculateResultChart(results);
  if (chart === null) return null;

  const valueLabels = chart.valueTicks.map(({ value }) => formatNumber(value));
  const labelWidth = Math.min(estimateTextWidth(valueLabels, fontSize) + 2, width / 3);
  const plotLeft = labelWidth + SPACING.sm;
  const toX = (fraction: number): number =>
    plotLeft + MARKER_RADIUS + fraction * (width - plotLeft - MARKER_SIZE);
  const toY = (fraction: number): number => PLOT_TOP + fraction * PLOT_HEIGHT;
  const labelProps = { fontFamily, fontSize, fill: colors.onSurfaceVariant };
  const linePoints = chart.points.filter(({ isReaction }) => !isReaction);
  const hasReactionSample = linePoints.length < chart.points.length;

  return (
    <View aria-hidden style={styles.chart}>
      <View onLayout={handleLayout} style={styles.canvas}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {chart.valueTicks.map(({ value, y }, index) => (
              <G key={value}>
                <Line x1={plotLeft} x2={width} y1={toY(y)} y2={toY(y)} stroke={colors.outlineVariant} />
                <SvgText {...labelProps} x={labelWidth} y={toY(y) + fontSize / 3} textAnchor="end">
                  {valueLabels[index]}
                </SvgText>
              </G>
            ))}
            {chart.dateTicks.map(({ date, x, anchor }) => (
              <SvgText
                key={date}
                {...labelProps}
                x={plotLeft + x * (width - plotLeft)}
                y={CHART_HEIGHT - SPACING.xs}
                textAnchor={anchor}
              >
                {formatDate(date, chart.dateStyle)}
              </SvgText>
            ))}
            {linePoints.length > 1 && (
              <Polyline
                points={linePoints.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ')}
                fill="none"
                stroke={colors.severityModerateFill}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            )}
            {chart.points.map(({ id, x, y, isReaction }) => (
              <SampleMarker key={id} x={toX(x)} y={toY(y)} isReaction={isReaction} />
            ))}
          </Svg>
        )}
      </View>
      {hasReactionSample && (
        <View style={styles.legend}>
          <LegendItem label={text.results.sampleContexts.reaction} isReaction />
          {linePoints.length > 0 && <LegendItem label={text.results.chart.otherSamples} isReaction={false} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  canvas: { height: CHART_HEIGHT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
});

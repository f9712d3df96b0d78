import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateDailyChart, type ChartMetric, type DailyChart } from '../../domain/charts/dailyChart';
import type { Summary } from '../../domain/summary/summary';
import { useChartFontSize } from '../../hooks/trends/useChartFontSize';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useViewWidth } from '../../hooks/useViewWidth';
import { SPACING } from '../../theme/metrics';
import { CHART_CARD_PADDING } from './ChartCard';
import { ChartSection } from './ChartSection';
import { MedicineChangeSection } from './MedicineChangeSection';

const PHONE_HEIGHTS: Record<ChartMetric, number> = { severity: 164, mood: 124 };
const TABLET_HEIGHTS: Record<ChartMetric, number> = { severity: 220, mood: 160 };

/** Both charts have the same width, so their markers have the same numbers and share one legend. */
export function TrendCharts({ summary }: { summary: Summary }): ReactElement {
  const [containerWidth, handleLayout] = useViewWidth();
  const fontSize = useChartFontSize();
  const heights = useIsTablet() ? TABLET_HEIGHTS : PHONE_HEIGHTS;
  const { days, medicineChanges } = summary;
  const width = containerWidth - 2 * (CHART_CARD_PADDING + SPACING.xs);
  const calculateChart = (metric: ChartMetric): DailyChart =>
    calculateDailyChart({ days, metric, medicineChanges, width, height: heights[metric], fontSize });
  const severityChart = calculateChart('severity');

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {summary.entryCount > 0 && (
        <ChartSection chart={severityChart} metric="severity" height={heights.severity} />
      )}
      <MedicineChangeSection markers={severityChart.markers} />
      {summary.entryCount > 0 && (
        <ChartSection chart={calculateChart('mood')} metric="mood" height={heights.mood} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.cardGap },
});

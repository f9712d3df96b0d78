import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { ChartBar, ChartMetric, DailyChart } from '../../domain/charts/dailyChart';
import type { LocalDate } from '../../domain/time/localDate';
import { findNearestBar } from '../../domain/trends/findNearestBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { getSeverityColorTokens } from '../../theme/severityColors';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { joinLabels } from '../ui/joinLabels';
import { Touchable } from '../ui/Touchable';
import { formatBarPeriod, formatBarValue, formatChartDescription } from './chartText';
import { DailyChartSvg } from './DailyChartSvg';

export const CHART_CARD_PADDING = SPACING.md;
/** A drag selects bars only after this horizontal distance, so that a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

interface ChartCardProps {
  chart: DailyChart;
  metric: ChartMetric;
  height: number;
  /** Selected until the user selects another. */
  defaultBar: ChartBar;
  onOpenBar: (bar: ChartBar) => void;
}

/** A chart under the value of its selected bar. A tap, a drag or the arrows select another bar. */
export function ChartCard({ chart, metric, height, defaultBar, onOpenBar }: ChartCardProps): ReactElement {
  const localization = useLocalization();
  const hasLargeText = useHasLargeText();
  const { text } = localization;
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { bars } = chart;
  const selectedBar = bars.find(({ range }) => range.endDate === selectedDate) ?? defaultBar;
  const selectedIndex = bars.indexOf(selectedBar);
  const valueText = formatBarValue(localization, metric, selectedBar);
  const periodText = formatBarPeriod(localization, selectedBar);
  const readout = joinLabels(valueText, periodText);
  useAnnouncement(selectedDate && readout);

  const selectBar = (bar: ChartBar | undefined): void => setSelectedDate(bar?.range.endDate);
  const selectBarAt = ({ x }: { x: number }): void => selectBar(findNearestBar(bars, x));
  const gesture = useCompetingGestures(
    usePanGesture({ runOnJS: true, activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD], onUpdate: selectBarAt }),
    useTapGesture({
      testID: `${metric}-chart-tap`,
      runOnJS: true,
      maxDistance: DRAG_THRESHOLD,
      onActivate: selectBarAt,
    }),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={readout}
          accessibilityHint={text.trends.charts.openHint}
          onPress={() => onOpenBar(selectedBar)}
          style={[styles.readout, hasLargeText ? styles.wideReadout : styles.inlineReadout]}
        >
          <View style={styles.valueRow}>
            <AppText
              variant="heading"
              style={styles.value}
              color={metric === 'severity' ? getSeverityColorTokens(selectedBar.value).text : 'appointment'}
            >
              {valueText}
            </AppText>
            <Icon icon={ArrowUpRight} color="onSurfaceVariant" size={16} />
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            {periodText}
          </AppText>
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          label={joinLabels(text.trends.charts.previous, text.common[metric])}
          isDisabled={selectedIndex === 0}
          onPress={() => selectBar(bars[selectedIndex - 1])}
        />
        <IconButton
          icon={ChevronRight}
          label={joinLabels(text.trends.charts.next, text.common[metric])}
          isDisabled={selectedIndex === bars.length - 1}
          onPress={() => selectBar(bars[selectedIndex + 1])}
        />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={formatChartDescription(localization, metric, chart)}
          collapsable={false}
        >
          <DailyChartSvg chart={chart} metric={metric} height={height} selectedBar={selectedBar} />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CHART_CARD_PADDING },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flexShrink: 1 },
  inlineReadout: { flex: 1 },
  wideReadout: { width: '100%' },
  readout: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingLeft: SPACING.xs },
});

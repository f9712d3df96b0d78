import { useState, type ReactElement } from 'react';
import type { ChartBar, ChartMetric, DailyChart } from '../../domain/charts/dailyChart';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { ChartCard } from './ChartCard';
import { formatBarPeriod, formatBarValue, formatChartTitle } from './chartText';
import { EmptySection } from './EmptySection';

interface ChartSectionProps {
  chart: DailyChart;
  metric: ChartMetric;
  height: number;
}

/** A chart with its heading, and the same values as a list in a sheet. */
export function ChartSection({ chart, metric, height }: ChartSectionProps): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const labels = localization.text.trends.charts;
  const title = formatChartTitle(localization, metric, chart);
  const latestBar = chart.bars.at(-1);
  const openBar = ({ range }: ChartBar): void => navigation.navigate('JournalSearch', { range });

  return (
    <>
      <SectionHeader
        title={title}
        info={labels[metric].info}
        action={
          latestBar && {
            label: labels.showList,
            accessibilityLabel: joinLabels(labels.showList, title),
            onPress: () => setIsListOpen(true),
          }
        }
      />
      {latestBar ? (
        <ChartCard chart={chart} metric={metric} height={height} defaultBar={latestBar} onOpenBar={openBar} />
      ) : (
        <EmptySection message={labels[metric].empty} />
      )}
      <Sheet isOpen={isListOpen} onClose={() => setIsListOpen(false)} title={title}>
        <RowGroup>
          {[...chart.bars].reverse().map((bar) => (
            <ListRow
              key={bar.range.endDate}
              title={formatBarPeriod(localization, bar)}
              value={formatBarValue(localization, metric, bar)}
              onPress={() => openBar(bar)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

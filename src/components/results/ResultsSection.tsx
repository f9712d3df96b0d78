import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { ResultOrder } from '../../domain/results/resultSeries';
import { useResultList } from '../../hooks/results/useResults';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionHeader } from '../ui/SectionHeader';
import { ResultRows } from './ResultRows';
import { SeriesOverview } from './SeriesOverview';

const PAGE_SIZE = 100;

export function ResultsSection(): ReactElement {
  const labels = useLocalization().text.results;
  const navigation = useAppNavigation();
  const [order, setOrder] = useState<ResultOrder>('date');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const listQuery = useResultList(order, limit);
  const addAction = { label: labels.add, onPress: () => navigation.navigate('ResultEditor') };

  if (!listQuery.data?.results.length) {
    return (
      <ScreenBody>
        <QueryBoundary query={listQuery}>
          {() => (
            <EmptyState
              icon={FlaskConical}
              title={labels.emptyTitle}
              message={labels.emptyMessage}
              action={{ ...addAction, icon: Plus }}
            />
          )}
        </QueryBoundary>
      </ScreenBody>
    );
  }

  const { results, hasMore, chartSeries } = listQuery.data;
  const orderAction = {
    icon: ArrowUpDown,
    label: labels.orders[order],
    accessibilityLabel: labels.switchOrder[order],
    onPress: () => setOrder(order === 'date' ? 'name' : 'date'),
  };
  return (
    <ScreenBody isScrollable={false} addButton={addAction}>
      <ResultRows
        results={results}
        onEndReached={hasMore ? () => setLimit(results.length + PAGE_SIZE) : undefined}
        header={
          <>
            <SeriesOverview allSeries={chartSeries} />
            <SectionHeader isListItem title={labels.allResults} action={orderAction} />
          </>
        }
      />
    </ScreenBody>
  );
}

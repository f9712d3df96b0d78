import type { ReactElement } from 'react';
import { ResultRows } from '../../components/results/ResultRows';
import { SeriesCard } from '../../components/results/SeriesCard';
import { RecordFallbackScreen } from '../../components/ui/RecordFallbackScreen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSeriesResults } from '../../hooks/results/useResults';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

/** The chart of one test, with each of its values as a row. */
export function ResultSeriesScreen({ route }: StackRouteProps<'ResultSeries'>): ReactElement {
  const labels = useLocalization().text.results;
  const resultsQuery = useSeriesResults(route.params);
  const results = resultsQuery.data;
  if (!results?.length) {
    return (
      <RecordFallbackScreen
        title={labels.chart.title}
        missingTitle={labels.emptyTitle}
        query={resultsQuery}
      />
    );
  }

  return (
    <StackScreen title={labels.chart.title} isScrollable={false}>
      <ResultRows
        results={results}
        isInSeries
        header={
          <>
            <SeriesCard results={results} />
            <SectionHeader isListItem title={labels.chart.allValues} caption={String(results.length)} />
          </>
        }
      />
    </StackScreen>
  );
}

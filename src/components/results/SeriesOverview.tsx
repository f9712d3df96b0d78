import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getSeriesKey, type ResultSeries } from '../../domain/results/resultSeries';
import { isSameLabel } from '../../domain/text/labels';
import { useSeriesResults } from '../../hooks/results/useResults';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SeriesCard } from './SeriesCard';

const MAX_CHIP_NAME_LENGTH = 28;

/** The card shows the whole name. */
function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_CHIP_NAME_LENGTH
    ? `${characters.slice(0, MAX_CHIP_NAME_LENGTH - 1).join('')}…`
    : name;
}

/** Adds the unit where a test has a chart in each of several units. */
function formatSeriesName(series: ResultSeries, allSeries: readonly ResultSeries[]): string {
  const hasOtherUnit = allSeries.some(
    (other) => other !== series && isSameLabel(other.testName, series.testName),
  );
  const name = truncateName(series.testName);
  return hasOtherUnit && series.unit !== '' ? `${name} (${series.unit})` : name;
}

function SeriesLink({ series }: { series: ResultSeries }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <QueryBoundary query={useSeriesResults(series)} isCompact>
      {(results) => (
        <SeriesCard results={results} onPress={() => navigation.navigate('ResultSeries', series)} />
      )}
    </QueryBoundary>
  );
}

/** One chart at a time, with a chip for each test that has one. */
export function SeriesOverview({ allSeries }: { allSeries: readonly ResultSeries[] }): ReactElement | null {
  const { text } = useLocalization();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedSeries = allSeries.find((series) => getSeriesKey(series) === selectedKey) ?? allSeries[0];
  if (!selectedSeries) return null;

  return (
    <View style={styles.overview}>
      {allSeries.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
          <View role="radiogroup" aria-label={text.results.chart.chooseTest} style={styles.chips}>
            {allSeries.map((series) => (
              <Chip
                key={getSeriesKey(series)}
                role="radio"
                label={formatSeriesName(series, allSeries)}
                isSelected={series === selectedSeries}
                onPress={() => setSelectedKey(getSeriesKey(series))}
              />
            ))}
          </View>
        </ScrollView>
      )}
      <SeriesLink series={selectedSeries} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.cardGap, paddingTop: SPACING.xs },
  scrollView: { marginHorizontal: -SPACING.screen },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});

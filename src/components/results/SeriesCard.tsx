import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatResultValue, formatResultWithUnit } from '../../domain/results/formatResultValue';
import { formatUnit } from '../../domain/results/formatUnit';
import type { Result } from '../../domain/results/result';
import { isNumericResult } from '../../domain/results/resultSeries';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/createLocalization';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { Touchable } from '../ui/Touchable';
import { ResultChart } from './ResultChart';

/** The rows of the series screen give the older values. */
const MAX_DESCRIBED_VALUE_COUNT = 6;

function describeChart(localization: Localization, results: readonly Result[]): string {
  const { text, formatDate } = localization;
  const values = results
    .slice(0, MAX_DESCRIBED_VALUE_COUNT)
    .map((result) =>
      joinLabels(
        formatResultWithUnit(localization, result),
        formatDate(result.takenOn),
        result.sampleContext && text.results.sampleContexts[result.sampleContext],
      ),
    );
  return text.results.chart.description(results.length, values.join('; '));
}

interface SeriesCardProps {
  /** The results of one series, newest first. */
  results: readonly Result[];
  onPress?: () => void;
}

/** The latest value of a test, above its chart. */
export function SeriesCard({ results, onPress }: SeriesCardProps): ReactElement | null {
  const localization = useLocalization();
  const { text, formatDate } = localization;
  const [latestResult] = results;
  if (!latestResult) return null;

  const { testName, unit, takenOn, sampleContext } = latestResult;
  const numericResults = results.filter(isNumericResult);
  const value = formatResultValue(localization, latestResult);
  const caption = joinDetails(
    formatUnit(unit),
    formatDate(takenOn),
    sampleContext === 'reaction' && text.results.sampleContexts.reaction,
  );

  const summaryLabel = joinLabels(testName, value, caption);
  const summary = (
    <>
      <View style={styles.titleRow}>
        <AppText variant="row" style={styles.title}>
          {testName}
        </AppText>
        {onPress && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
      </View>
      <View style={styles.figureRow}>
        <AppText variant="title" isTabular style={styles.figurePart}>
          {value}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.figurePart}>
          {caption}
        </AppText>
      </View>
    </>
  );

  return (
    <Card>
      {onPress ? (
        <Touchable aria-label={summaryLabel} onPress={onPress}>
          {summary}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={summaryLabel}>
          {summary}
        </View>
      )}
      <View accessible role="img" aria-label={describeChart(localization, numericResults)}>
        <ResultChart results={numericResults} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  figurePart: { maxWidth: '100%' },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRangeEndingOn } from '../../domain/time/localDate';
import { useSummary } from '../../hooks/summary/useSummary';
import { useTrendSources } from '../../hooks/trends/useTrendSources';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { Touchable } from '../ui/Touchable';
import { RecentDaysChart } from './RecentDaysChart';

const RECENT_DAY_COUNT = 14;

/** Has its final height before the summary loads, so the list below it does not move. */
export function RecentDaysCard(): ReactElement | null {
  const { text } = useLocalization();
  const navigation = useAppNavigation();
  const { data: summary } = useSummary(getRangeEndingOn(useToday(), RECENT_DAY_COUNT));
  const { hasObservations = true, hasDoses = false } = useTrendSources() ?? {};
  if (!hasObservations && !hasDoses) return null;

  const title = text.trends.recentDays(RECENT_DAY_COUNT);
  const { coverage, highestSeverity } = text.care.sinceLastVisit;
  const description =
    summary &&
    joinLabels(
      coverage(summary.entryDayCount, summary.days.length),
      summary.highestSeverity !== null && highestSeverity(summary.highestSeverity),
    );
  const openTrends = (): void => navigation.navigate('Trends');

  // The chart is outside the button, whose name would otherwise have to repeat every label of the chart.
  return (
    <Card style={[styles.card, !hasObservations && styles.cardWithoutChart]}>
      <Touchable aria-label={joinLabels(title, text.trends.title)} onPress={openTrends} style={styles.header}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.link}>
          <AppText variant="label" color="primaryText">
            {text.trends.title}
          </AppText>
          <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />
        </View>
      </Touchable>
      {hasObservations && (
        <Touchable role="img" aria-label={description ?? title} tabIndex={-1} onPress={openTrends}>
          <RecentDaysChart days={summary?.days ?? []} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: 14 },
  cardWithoutChart: { paddingBottom: SPACING.xs },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

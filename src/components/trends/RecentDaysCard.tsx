import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRangeEndingOn } from '../../domain/time/localDate';
import { useSummary } from '../../hooks/summary/useSummary';
import { useHasObservations } from '../../hooks/trends/useHasObservations';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { RecentDaysChart } from './RecentDaysChart';

const RECENT_DAY_COUNT = 14;

/** Has its final height before the summary loads, so the list below it does not move. */
export function RecentDaysCard(): ReactElement | null {
  const { text } = useLocalization();
  const navigation = useAppNavigation();
  const { data: summary } = useSummary(getRangeEndingOn(useToday(), RECENT_DAY_COUNT));
  const hasObservations = useHasObservations();
  if (hasObservations === false) return null;

  const title = text.trends.recentDays(RECENT_DAY_COUNT);
  const { coverage, highestSeverity } = text.care.sinceLastVisit;
  const description =
    summary &&
    joinLabels(
      coverage(summary.entryDayCount, summary.days.length),
      summary.highestSeverity !== null && highestSeverity(summary.highestSeverity),
    );

  return (
    <Card
      accessibilityLabel={joinLabels(title, text.trends.title, description)}
      onPress={() => navigation.navigate('Trends')}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.link}>
          <AppText variant="label" color="primaryText">
            {text.trends.title}
          </AppText>
          <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />
        </View>
      </View>
      <RecentDaysChart days={summary?.days ?? []} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, paddingLeft: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

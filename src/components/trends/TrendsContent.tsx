import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Summary } from '../../domain/summary/summary';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { CONTENT_COLUMN_STYLE } from '../ui/surfaceStyles';
import { DoseCountSection } from './DoseCountSection';
import { LabelCountSection } from './LabelCountSection';
import { OverviewTiles } from './OverviewTiles';
import { RescueDoseSection } from './RescueDoseSection';
import { SeriousEventSection } from './SeriousEventSection';
import { TrendCharts } from './TrendCharts';

/** One column on a phone. A tablet has the charts beside the lists. */
export function TrendsContent({ summary }: { summary: Summary }): ReactElement {
  const { empty, timeline } = useLocalization().text.trends;
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  const hasEntries = summary.entryCount > 0;
  const hasTwoColumns = isTablet && !hasLargeText && hasEntries;

  return (
    <View style={[styles.column, !hasTwoColumns && CONTENT_COLUMN_STYLE]}>
      {hasEntries ? (
        <OverviewTiles summary={summary} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={empty.title}
          message={empty.message}
          action={{ label: empty.action, onPress: () => navigation.navigate('ObservationEditor') }}
          isCompact
        />
      )}
      <View style={[styles.column, hasTwoColumns && styles.columns]}>
        <View style={[styles.column, hasTwoColumns && styles.chartColumn]}>
          <TrendCharts summary={summary} />
          <SeriousEventSection summary={summary} />
        </View>
        <View style={[styles.column, hasTwoColumns && styles.listColumn]}>
          {hasEntries && <LabelCountSection summary={summary} field="symptoms" />}
          {hasEntries && <LabelCountSection summary={summary} field="triggers" />}
          <RescueDoseSection summary={summary} />
          <DoseCountSection summary={summary} />
          <SectionHeader title={timeline.section} />
          <RowGroup>
            <ListRow
              title={timeline.open}
              subtitle={timeline.openHint}
              leading={<IconTile icon={Images} />}
              onPress={() => navigation.navigate('PhotoTimeline')}
            />
          </RowGroup>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.cardGap },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  chartColumn: { flex: 4 },
  listColumn: { flex: 3 },
});

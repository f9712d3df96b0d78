import { FlashList } from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HISTORY_FILTERS, listHistoryEntries, type HistoryFilter } from '../../domain/treatments/history';
import { useAllTreatments } from '../../hooks/medicines/useTreatments';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { ChoiceField } from '../ui/fields/ChoiceField';
import { QueryBoundary } from '../ui/QueryBoundary';
import { RowGroupItem } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { LIST_CONTENT_STYLE } from '../ui/ScreenScrollView';
import { HistoryRow } from './HistoryRow';

export function HistorySection(): ReactElement {
  const { history, list } = useLocalization().text.medicines;
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useAllTreatments();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const addAction = { label: list.add, onPress: () => navigation.navigate('TreatmentEditor') };

  if (!query.data?.length) {
    return (
      <ScreenBody>
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon={Archive}
              title={history.emptyTitles.all}
              message={history.emptyMessage}
              action={{ ...addAction, icon: Plus }}
            />
          )}
        </QueryBoundary>
      </ScreenBody>
    );
  }

  const entries = listHistoryEntries(query.data, filter, today);
  return (
    <ScreenBody isScrollable={false} addButton={addAction}>
      <FlashList
        data={entries}
        keyExtractor={({ treatment }) => treatment.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.filter}>
            <ChoiceField
              label={history.filterLabel}
              isLabelHidden
              options={HISTORY_FILTERS.map((value) => ({ value, label: history.filters[value] }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={<EmptyState isCompact icon={Archive} title={history.emptyTitles[filter]} />}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <HistoryRow entry={item} today={today} />
          </RowGroupItem>
        )}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

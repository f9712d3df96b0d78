import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTimelineItems, type TimelineItem, type TimelinePhoto } from '../../domain/trends/photoTimeline';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocalization } from '../../hooks/useLocalization';
import { useViewWidth } from '../../hooks/useViewWidth';
import { SPACING } from '../../theme/metrics';
import { SectionHeader } from '../ui/SectionHeader';
import { TimelineCell } from './TimelineCell';

const MIN_CELL_SIZES = { phone: 88, tablet: 140 };
const MIN_COLUMN_COUNT = 2;
const CELL_GAP = SPACING.cardGap;

interface PhotoTimelineListProps {
  photos: readonly TimelinePhoto[];
  selectedIds: readonly string[];
  onToggle: (attachmentId: string) => void;
  onEndReached: () => void;
  footer: ReactElement | null;
}

export function PhotoTimelineList({
  photos,
  selectedIds,
  onToggle,
  onEndReached,
  footer,
}: PhotoTimelineListProps): ReactElement {
  const { formatDate } = useLocalization();
  const [listWidth, handleLayout] = useViewWidth();
  const minCellSize = MIN_CELL_SIZES[useIsTablet() ? 'tablet' : 'phone'] * useFontScale();
  // Each column counts the gap after it, which the last one lacks.
  const availableWidth = listWidth - 2 * SPACING.screen + CELL_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(availableWidth / (minCellSize + CELL_GAP)));
  const cellSize = availableWidth / columnCount - CELL_GAP;
  const items = useMemo(() => listTimelineItems(photos, columnCount), [photos, columnCount]);

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    if (item.type === 'month') return <SectionHeader title={formatDate(item.date, 'monthYear')} isListItem />;
    return (
      <View style={styles.row}>
        {item.photos.map((photo, columnIndex) => (
          // Keyed by column, so that a recycled row reuses its cells.
          <TimelineCell
            key={columnIndex}
            photo={photo}
            size={cellSize}
            isSelected={selectedIds.includes(photo.attachment.id)}
            onToggle={onToggle}
          />
        ))}
      </View>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: CELL_GAP, paddingBottom: SPACING.md },
});

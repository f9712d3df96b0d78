import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DayGroupItem } from '../../domain/observations/groupByDay';
import type { LocalDate } from '../../domain/time/localDate';
import { getRecordedDate } from '../../domain/time/timestamp';
import type { ObservationPages } from '../../hooks/journal/useObservationPages';
import { useToday } from '../../hooks/useCurrentTime';
import { RowGroupItem } from '../ui/RowGroup';
import { LIST_CONTENT_STYLE } from '../ui/ScreenScrollView';
import { DayHeader } from './DayHeader';
import { ObservationRow } from './ObservationRow';

/** In screen heights. */
const PAGE_LOAD_THRESHOLD = 2;

interface ListItemProps extends DayGroupItem {
  today: LocalDate;
  isSelected: boolean;
  onOpen: (observationId: string) => void;
}

const ListItem = memo(function ListItem({
  observation,
  isFirstOfDay,
  isLastOfDay,
  today,
  isSelected,
  onOpen,
}: ListItemProps): ReactElement {
  return (
    <View>
      {isFirstOfDay && <DayHeader date={getRecordedDate(observation.occurredAt)} today={today} />}
      <RowGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ObservationRow
          observation={observation}
          isSelected={isSelected}
          onPress={() => onOpen(observation.id)}
        />
      </RowGroupItem>
    </View>
  );
});

interface ObservationListProps {
  items: readonly DayGroupItem[];
  pages: ObservationPages;
  header?: ReactElement;
  selectedId?: string;
  onOpen: (observationId: string) => void;
}

/** Observations under the headings of their days, loaded page by page. */
export function ObservationList({
  items,
  pages,
  header,
  selectedId,
  onOpen,
}: ObservationListProps): ReactElement {
  const today = useToday();
  const listRef = useRef<FlashListRef<DayGroupItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ observation }) => observation.id}
      getItemType={({ isFirstOfDay }) => (isFirstOfDay ? 'firstOfDay' : 'row')}
      renderItem={({ item }) => (
        <ListItem {...item} today={today} isSelected={item.observation.id === selectedId} onOpen={onOpen} />
      )}
      ListHeaderComponent={header}
      // Holding the position would push a new observation above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={() => pages.setVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0)}
      onEndReached={pages.loadOlder}
      onEndReachedThreshold={PAGE_LOAD_THRESHOLD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { ObservationList } from '../../components/journal/ObservationList';
import { SearchFilters } from '../../components/journal/SearchFilters';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/fields/SearchField';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { StackScreen } from '../../components/ui/StackScreen';
import { isFilterEmpty, type ObservationFilter } from '../../domain/observations/observationFilter';
import { useObservationPages } from '../../hooks/journal/useObservationPages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A word without a match reads the whole table, so the search waits for a pause in typing. */
const SEARCH_DELAY_MS = 200;

function SearchResults({
  filter,
  onClear,
}: {
  filter: ObservationFilter;
  onClear: () => void;
}): ReactElement {
  const { search } = useLocalization().text.journal;
  const navigation = useAppNavigation();
  const pages = useObservationPages(filter);
  const openObservation = useCallback(
    (observationId: string) => navigation.push('ObservationDetail', { observationId }),
    [navigation],
  );
  useAnnouncement(pages.query.data?.length === 0 ? search.emptyTitle : undefined);

  return (
    <QueryBoundary query={pages.query}>
      {(items) =>
        items.length > 0 ? (
          <ObservationList items={items} pages={pages} onOpen={openObservation} />
        ) : (
          <ScreenScrollView>
            <EmptyState
              isCompact
              icon={SearchX}
              title={search.emptyTitle}
              message={search.emptyMessage}
              action={{ label: search.clear, onPress: onClear }}
            />
          </ScreenScrollView>
        )
      }
    </QueryBoundary>
  );
}

export function JournalSearchScreen({ route }: StackRouteProps<'JournalSearch'>): ReactElement {
  const { common, journal } = useLocalization().text;
  const [filter, setFilter] = useState<ObservationFilter>(route.params ?? {});
  const appliedFilter = { ...filter, query: useDebouncedValue(filter.query, SEARCH_DELAY_MS) };

  return (
    <StackScreen
      title={common.search}
      isScrollable={false}
      subHeader={
        <>
          <SearchField
            label={journal.list.search}
            placeholder={journal.search.placeholder}
            autoFocus={route.params === undefined}
            value={filter.query ?? ''}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
          <SearchFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
        </>
      }
    >
      {isFilterEmpty(appliedFilter) ? (
        <ScreenScrollView>
          <EmptyState
            isCompact
            icon={Search}
            title={journal.search.promptTitle}
            message={journal.search.promptMessage}
          />
        </ScreenScrollView>
      ) : (
        <SearchResults
          key={JSON.stringify(appliedFilter)}
          filter={appliedFilter}
          onClear={() => setFilter({})}
        />
      )}
    </StackScreen>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { QueryBoundary } from './QueryBoundary';
import { StackScreen } from './StackScreen';

interface RecordFallbackScreenProps {
  title: string;
  /** Shown when the query has found no record. */
  missingTitle: string;
  query: { data: unknown; isError: boolean; refetch: () => unknown };
}

/** Stands in for the screen of a record that is loading, failed to load or no longer exists. */
export function RecordFallbackScreen({
  title,
  missingTitle,
  query,
}: RecordFallbackScreenProps): ReactElement {
  return (
    <StackScreen title={title}>
      <QueryBoundary query={query}>{() => <EmptyState icon={SearchX} title={missingTitle} />}</QueryBoundary>
    </StackScreen>
  );
}

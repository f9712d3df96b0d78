import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { Result } from '../../domain/results/result';
import { RowGroupItem } from '../ui/RowGroup';
import { LIST_CONTENT_STYLE } from '../ui/ScreenScrollView';
import { ResultRow } from './ResultRow';

/** The list would otherwise follow its first visible row to wherever a new order puts it. */
const FIXED_SCROLL_POSITION = { disabled: true };

interface ResultRowsProps {
  results: Result[];
  header: ReactElement;
  isInSeries?: boolean;
  onEndReached?: () => void;
}

export function ResultRows({ results, header, isInSeries, onEndReached }: ResultRowsProps): ReactElement {
  return (
    <FlashList
      data={results}
      keyExtractor={({ id }) => id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === results.length - 1}>
          <ResultRow result={item} isInSeries={isInSeries} />
        </RowGroupItem>
      )}
    />
  );
}

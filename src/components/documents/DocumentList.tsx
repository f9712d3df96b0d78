import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredDocument } from '../../domain/documents/document';
import { EMPTY_FILTER, matchesFilter } from '../../domain/documents/documentFilter';
import { joinDetails } from '../../domain/text/joinDetails';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDocumentTitle } from '../../i18n/formatDocument';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { RowGroupItem } from '../ui/RowGroup';
import { LIST_CONTENT_STYLE } from '../ui/ScreenScrollView';
import { SectionHeader } from '../ui/SectionHeader';
import { DocumentFilterBar } from './DocumentFilterBar';
import { DocumentIcon } from './DocumentIcon';

export interface DocumentSelection {
  selectedId: string | undefined;
  onSelect: (documentId: string) => void;
}

/** A newly added or filtered first row must not scroll the search field away. */
const NO_SCROLL_ANCHOR = { disabled: true };

function getYear(stored: StoredDocument | undefined): string | undefined {
  return stored?.document.docDate.slice(0, 4);
}

export function DocumentList({
  storedDocuments,
  selectedId,
  onSelect,
}: DocumentSelection & { storedDocuments: StoredDocument[] }): ReactElement {
  const localization = useLocalization();
  const { documents } = localization.text;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [documentCount, setDocumentCount] = useState(storedDocuments.length);
  if (storedDocuments.length !== documentCount) {
    setDocumentCount(storedDocuments.length);
    // The filter could hide the document that was just added.
    if (storedDocuments.length > documentCount) setFilter(EMPTY_FILTER);
  }
  const matches = storedDocuments.filter(({ document }) => matchesFilter(document, filter));
  useAnnouncement(matches.length === 0 ? documents.noMatchTitle : undefined);

  function renderRow(stored: StoredDocument, index: number): ReactElement {
    const { document } = stored;
    const year = getYear(stored) ?? '';
    const isFirst = year !== getYear(matches[index - 1]);
    return (
      <>
        {isFirst && <SectionHeader title={year} isListItem />}
        <RowGroupItem isFirst={isFirst} isLast={year !== getYear(matches[index + 1])}>
          <ListRow
            title={formatDocumentTitle(localization, document)}
            subtitle={joinDetails(
              documents.categories[document.category],
              localization.formatDate(document.docDate),
            )}
            numberOfLines={2}
            leading={<DocumentIcon {...stored} />}
            isSelected={document.id === selectedId}
            onPress={() => onSelect(document.id)}
          />
        </RowGroupItem>
      </>
    );
  }

  return (
    <FlashList
      data={matches}
      keyExtractor={({ document }) => document.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponent={
        <DocumentFilterBar storedDocuments={storedDocuments} filter={filter} onChange={setFilter} />
      }
      ListEmptyComponent={
        <View style={styles.noMatch}>
          <EmptyState
            isCompact
            icon={SearchX}
            title={documents.noMatchTitle}
            message={documents.noMatchMessage}
            action={{ label: documents.showAll, onPress: () => setFilter(EMPTY_FILTER) }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingTop: SPACING.lg },
});

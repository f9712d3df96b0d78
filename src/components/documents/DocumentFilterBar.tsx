import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DOCUMENT_CATEGORIES, type StoredDocument } from '../../domain/documents/document';
import type { DocumentFilter } from '../../domain/documents/documentFilter';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { SearchField } from '../ui/fields/SearchField';

interface DocumentFilterBarProps {
  storedDocuments: StoredDocument[];
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

/** Offers the categories that hold a document. */
export function DocumentFilterBar({
  storedDocuments,
  filter,
  onChange,
}: DocumentFilterBarProps): ReactElement {
  const { documents } = useLocalization().text;
  const categories = DOCUMENT_CATEGORIES.filter(
    (category) =>
      category === filter.category || storedDocuments.some(({ document }) => document.category === category),
  );
  return (
    <View style={styles.bar}>
      <SearchField
        label={documents.search}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={documents.editor.category}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={category ? documents.categories[category] : documents.allCategories}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.cardGap, paddingTop: SPACING.xs },
  // The row scrolls under the screen's padding, so that a cut chip shows that there are more.
  chipRow: { marginHorizontal: -SPACING.screen },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});

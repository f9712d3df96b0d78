import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ObservationFilter } from '../../domain/observations/observationFilter';
import { SEVERITY_BANDS } from '../../domain/observations/severity';
import { toggleItem } from '../../domain/observations/toggleItem';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';

interface SearchFiltersProps {
  filter: ObservationFilter;
  onChange: (changes: ObservationFilter) => void;
}

/** One scrolling line, so that the results stay visible above the keyboard. */
export function SearchFilters({ filter, onChange }: SearchFiltersProps): ReactElement {
  const { text, formatDate } = useLocalization();
  const { severityBands = [], isPhotoRequired = false, symptom, trigger, range } = filter;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={text.journal.search.filters}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {symptom !== undefined && (
        <Chip isRemovable label={symptom} onPress={() => onChange({ symptom: undefined })} />
      )}
      {trigger !== undefined && (
        <Chip isRemovable label={trigger} onPress={() => onChange({ trigger: undefined })} />
      )}
      {range && (
        <Chip
          isRemovable
          label={`${formatDate(range.startDate)} – ${formatDate(range.endDate)}`}
          onPress={() => onChange({ range: undefined })}
        />
      )}
      {SEVERITY_BANDS.map((band) => (
        <Chip
          key={band}
          label={text.common.severityBands[band]}
          isSelected={severityBands.includes(band)}
          onPress={() => onChange({ severityBands: toggleItem(severityBands, band) })}
        />
      ))}
      <Chip
        label={text.journal.photos}
        accessibilityLabel={text.journal.search.withPhotos}
        icon={Paperclip}
        isSelected={isPhotoRequired}
        onPress={() => onChange({ isPhotoRequired: !isPhotoRequired })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});

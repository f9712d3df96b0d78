import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findMatchingLabels } from '../../../domain/observations/labelSuggestions';
import type { LabelSelection } from '../../../domain/observations/observationForm';
import { cleanLabel, deduplicateLabels, includesLabel, isSameLabel } from '../../../domain/text/labels';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { InputBox } from '../../ui/fields/InputBox';
import { IconButton } from '../../ui/IconButton';
import { SectionHeader } from '../../ui/SectionHeader';
import { ToggleChip } from '../../ui/ToggleChip';
import { VocabularySheet, type LabelGroup } from './VocabularySheet';

const MAX_MATCH_COUNT = 4;

interface LabelPickerProps {
  title: string;
  inputLabel: string;
  browseTitle: string;
  value: LabelSelection;
  onChange: (value: LabelSelection) => void;
  /** The first chips. Read once, so that no chip moves while the editor is open. */
  initialChipLabels: readonly string[];
  /** Offered by type-ahead before the vocabulary. */
  knownLabels: readonly string[];
  vocabulary: readonly LabelGroup[];
  onPick?: (label: string) => void;
  children?: ReactNode;
}

/** Chips, free text with type-ahead, and a vocabulary to browse. */
export function LabelPicker({
  title,
  inputLabel,
  browseTitle,
  value,
  onChange,
  initialChipLabels,
  knownLabels,
  vocabulary,
  onPick,
  children,
}: LabelPickerProps): ReactElement {
  const { common, journal } = useLocalization().text;
  const [offeredLabels, setOfferedLabels] = useState(() => [...initialChipLabels, ...value.labels]);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const { labels, inputText } = value;
  const chipLabels = deduplicateLabels([...offeredLabels, ...labels]);
  const typedLabel = cleanLabel(inputText);
  const matches = findMatchingLabels(
    [...knownLabels, ...vocabulary.flatMap((group) => group.labels)],
    inputText,
  )
    .filter((label) => !includesLabel(labels, label))
    .slice(0, MAX_MATCH_COUNT);

  function selectLabel(label: string, nextInputText: string): void {
    if (!includesLabel(labels, label)) onPick?.(label);
    onChange({ labels: deduplicateLabels([...labels, label]), inputText: nextInputText });
  }

  function toggleLabel(label: string): void {
    if (!includesLabel(labels, label)) return selectLabel(label, inputText);
    onChange({ labels: labels.filter((selectedLabel) => !isSameLabel(selectedLabel, label)), inputText });
  }

  function toggleChip(label: string): void {
    // A typed label keeps its chip when it is deselected, so a slip is undone with one tap.
    setOfferedLabels(chipLabels);
    toggleLabel(label);
  }

  function addTypedLabel(): void {
    if (typedLabel !== '') selectLabel(typedLabel, '');
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        action={{
          label: journal.editor.browse,
          accessibilityLabel: browseTitle,
          onPress: () => setIsBrowsing(true),
        }}
      />
      {chipLabels.length > 0 && (
        <ChipGroup accessibilityLabel={title}>
          {chipLabels.map((label) => (
            <ToggleChip
              key={label}
              label={label}
              isSelected={includesLabel(labels, label)}
              onPress={() => toggleChip(label)}
            />
          ))}
        </ChipGroup>
      )}
      <InputBox
        label={inputLabel}
        placeholder={inputLabel}
        value={inputText}
        onChangeText={(nextInputText) => onChange({ labels, inputText: nextInputText })}
        onSubmitEditing={addTypedLabel}
        returnKeyType="done"
        trailing={
          typedLabel !== '' && (
            <IconButton
              icon={Plus}
              variant="plain"
              color="primaryText"
              label={common.addItem(typedLabel)}
              onPress={addTypedLabel}
            />
          )
        }
      />
      {matches.length > 0 && (
        <ChipGroup>
          {matches.map((label) => (
            <Chip key={label} label={label} onPress={() => selectLabel(label, '')} />
          ))}
        </ChipGroup>
      )}
      {children}
      {isBrowsing && (
        <VocabularySheet
          title={browseTitle}
          groups={vocabulary}
          selectedLabels={labels}
          onToggle={toggleLabel}
          onClose={() => setIsBrowsing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: -SPACING.sm },
});

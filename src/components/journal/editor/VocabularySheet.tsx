import type { ReactElement } from 'react';
import { includesLabel } from '../../../domain/text/labels';
import { useLocalization } from '../../../hooks/useLocalization';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { Field } from '../../ui/fields/Field';
import { Sheet } from '../../ui/Sheet';
import { ToggleChip } from '../../ui/ToggleChip';

export interface LabelGroup {
  title: string;
  labels: readonly string[];
}

interface VocabularySheetProps {
  title: string;
  groups: readonly LabelGroup[];
  selectedLabels: readonly string[];
  onToggle: (label: string) => void;
  onClose: () => void;
}

export function VocabularySheet({
  title,
  groups,
  selectedLabels,
  onToggle,
  onClose,
}: VocabularySheetProps): ReactElement {
  const { text } = useLocalization();
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={text.common.done} onPress={onClose} />}
    >
      {groups.map((group) => (
        <Field key={group.title} label={group.title}>
          <ChipGroup accessibilityLabel={group.title}>
            {group.labels.map((label) => (
              <ToggleChip
                key={label}
                label={label}
                isSelected={includesLabel(selectedLabels, label)}
                onPress={() => onToggle(label)}
              />
            ))}
          </ChipGroup>
        </Field>
      ))}
    </Sheet>
  );
}

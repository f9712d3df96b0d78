import { useState, type ReactElement } from 'react';
import {
  findFrequentLabelProblem,
  MAX_FREQUENT_SYMPTOM_LENGTH,
  type FrequentSymptom,
} from '../../domain/observations/frequentSymptom';
import { findMatchingLabels } from '../../domain/observations/labelSuggestions';
import { includesLabel } from '../../domain/text/labels';
import { useDeleteFrequentSymptom, useSaveFrequentSymptom } from '../../hooks/journal/useFrequentSymptoms';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { TextField } from '../ui/fields/TextField';
import { Sheet } from '../ui/Sheet';

const MAX_SUGGESTION_COUNT = 6;

interface FrequentSymptomSheetProps {
  /** Absent for a new symptom. */
  symptom?: FrequentSymptom;
  allSymptoms: readonly FrequentSymptom[];
  onClose: () => void;
}

export function FrequentSymptomSheet({
  symptom,
  allSymptoms,
  onClose,
}: FrequentSymptomSheetProps): ReactElement {
  const { common, journal } = useLocalization().text;
  const { frequent, vocabulary } = journal;
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const confirmDiscard = useConfirmDiscard();
  const save = useSaveFrequentSymptom();
  const confirmDelete = useConfirmedDelete(useDeleteFrequentSymptom(), onClose);
  const initialLabel = symptom?.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  const [error, setError] = useState<string>();

  const takenLabels = [label, ...allSymptoms.map((existingSymptom) => existingSymptom.label)];
  const vocabularyLabels = vocabulary.symptomGroups.flatMap((group) => group.labels);
  const suggestions = (
    label.trim() === '' ? vocabulary.commonSymptoms : findMatchingLabels(vocabularyLabels, label)
  )
    .filter((suggestion) => !includesLabel(takenLabels, suggestion))
    .slice(0, MAX_SUGGESTION_COUNT);

  function changeLabel(nextLabel: string): void {
    setLabel(nextLabel);
    setError(undefined);
  }

  function handleSaved(): void {
    showToast({ message: common.saved });
    onClose();
  }

  function handleSave(): void {
    const problem = findFrequentLabelProblem(
      label,
      allSymptoms.filter(({ id }) => id !== symptom?.id),
    );
    if (problem) return setError(frequent.problems[problem]);
    save.mutate({ id: symptom?.id, label }, { onSuccess: handleSaved, onError: showError });
  }

  function handleDelete({ id }: FrequentSymptom): Promise<void> {
    return confirmDelete(id, { title: frequent.deleteTitle(initialLabel), message: frequent.deleteMessage });
  }

  async function handleClose(): Promise<void> {
    if (label.trim() === initialLabel || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={symptom ? frequent.edit : frequent.add}
      onClose={() => void handleClose()}
      footer={<Button label={common.save} isBusy={save.isPending} onPress={handleSave} />}
    >
      <TextField
        label={frequent.label}
        hint={symptom && frequent.renameHint}
        error={error}
        counterLimit={MAX_FREQUENT_SYMPTOM_LENGTH}
        autoFocus={!symptom}
        returnKeyType="done"
        value={label}
        onChangeText={changeLabel}
        onSubmitEditing={handleSave}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => changeLabel(suggestion)} />
          ))}
        </ChipGroup>
      )}
      {symptom && (
        <Button variant="danger" isCompact label={common.delete} onPress={() => void handleDelete(symptom)} />
      )}
    </Sheet>
  );
}

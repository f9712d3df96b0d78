import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { cleanLabel, includesLabel } from '../../../domain/text/labels';
import { useLocalization } from '../../../hooks/useLocalization';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { SuggestionChips } from './SuggestionChips';

export interface LabelListFieldProps
  extends FieldProps, Pick<InputBoxProps, 'placeholder' | 'maxLength' | 'ref'> {
  value: readonly string[];
  onChange: (labels: string[]) => void;
  suggestions?: readonly string[];
  maxSuggestionCount?: number;
}

function appendLabel(labels: readonly string[], label: string): string[] {
  return label === '' || includesLabel(labels, label) ? [...labels] : [...labels, label];
}

/** A list of short texts as removable chips. Text still in the input is already in `value`, so Save keeps it. */
export function LabelListField({
  value,
  onChange,
  suggestions = [],
  maxSuggestionCount,
  placeholder,
  maxLength,
  ref,
  ...fieldProps
}: LabelListFieldProps): ReactElement {
  const { text } = useLocalization();
  const [inputText, setInputText] = useState('');
  // The entry of `value` that stands for the input's text, and has no chip yet.
  const [pendingLabel, setPendingLabel] = useState<string | null>(null);
  const chipLabels = value.filter((label) => label !== pendingLabel);
  const typedLabel = cleanLabel(inputText);

  function updateField(nextChipLabels: readonly string[], nextInputText: string): void {
    const nextLabels = appendLabel(nextChipLabels, cleanLabel(nextInputText));
    setInputText(nextInputText);
    setPendingLabel(nextLabels[nextChipLabels.length] ?? null);
    onChange(nextLabels);
  }

  function addChip(label: string): void {
    updateField(appendLabel(chipLabels, label), '');
  }

  function removeChip(removedLabel: string): void {
    const remainingLabels = chipLabels.filter((label) => label !== removedLabel);
    updateField(remainingLabels, inputText);
  }

  return (
    <Field {...fieldProps}>
      {chipLabels.length > 0 && (
        <ChipGroup>
          {chipLabels.map((label) => (
            <Chip key={label} label={label} isRemovable onPress={() => removeChip(label)} />
          ))}
        </ChipGroup>
      )}
      <InputBox
        ref={ref}
        label={fieldProps.label}
        placeholder={placeholder}
        maxLength={maxLength}
        hasError={Boolean(fieldProps.error)}
        value={inputText}
        onChangeText={(nextInputText) => updateField(chipLabels, nextInputText)}
        returnKeyType="done"
        submitBehavior={typedLabel === '' ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => addChip(typedLabel)}
        trailing={
          typedLabel !== '' && (
            <IconButton
              icon={Plus}
              variant="plain"
              color="primaryText"
              label={text.common.addItem(typedLabel)}
              onPress={() => addChip(typedLabel)}
            />
          )
        }
      />
      <SuggestionChips
        suggestions={suggestions.filter((suggestion) => !includesLabel(chipLabels, suggestion))}
        query={inputText}
        maxCount={maxSuggestionCount}
        icon={Plus}
        onSelect={addChip}
      />
    </Field>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../hooks/useLocalization';
import { CheckRow } from '../CheckRow';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { PickerField, type PickerFieldProps } from './PickerField';

const MAX_CHIP_COUNT = 9;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Shown in the `sheet` presentation. */
  description?: string;
  /** Shown in the `chips` presentation. */
  icon?: LucideIcon;
}

export interface ChoiceFieldProps<Value> extends PickerFieldProps<Value> {
  options: readonly ChoiceOption<Value>[];
  /** Defaults to `chips` for up to nine options. Pressing the selected chip calls `onClear`. */
  presentation?: 'chips' | 'sheet';
  placeholder?: string;
}

export function ChoiceField<Value extends string | number>({
  options,
  presentation = options.length > MAX_CHIP_COUNT ? 'sheet' : 'chips',
  placeholder,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  const { text } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, value, onClear } = fieldProps;

  if (presentation === 'chips') {
    return (
      <Field {...fieldProps}>
        <ChipGroup role="radiogroup" accessibilityLabel={label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
            />
          ))}
        </ChipGroup>
      </Field>
    );
  }

  function handleSheetChoice(chosenValue: Value): void {
    setIsSheetOpen(false);
    onChange(chosenValue);
  }

  return (
    <PickerField {...fieldProps}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        placeholder={placeholder ?? text.common.choose}
        hasChevron={!onClear || value === null}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
        <View role="radiogroup" aria-label={label}>
          <RowGroup>
            {options.map((option) => (
              <CheckRow
                key={option.value}
                role="radio"
                title={option.label}
                subtitle={option.description}
                isChecked={option.value === value}
                onChange={() => handleSheetChoice(option.value)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </PickerField>
  );
}

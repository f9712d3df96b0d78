import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import type { LocalTime } from '../../../domain/time/localDate';
import { useLocalization } from '../../../hooks/useLocalization';
import { PickerButton } from './PickerButton';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TimePrompt } from './TimePrompt';

export interface TimeFieldProps extends PickerFieldProps<LocalTime> {
  placeholder?: string;
}

export function TimeField({ onChange, placeholder, ...fieldProps }: TimeFieldProps): ReactElement {
  const { text, formatTime } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, value } = fieldProps;
  return (
    <PickerField {...fieldProps}>
      <PickerButton
        label={label}
        icon={Clock}
        valueText={value ? formatTime(value) : null}
        placeholder={placeholder ?? text.common.chooseTime}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePrompt
          title={label}
          initialTime={value}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}

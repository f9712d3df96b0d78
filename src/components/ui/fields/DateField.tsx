import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { toInstant, toLocalDate, type LocalDate } from '../../../domain/time/localDate';
import { useToday } from '../../../hooks/useCurrentTime';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatRelativeDate } from '../../../i18n/formatRelativeDate';
import { DateTimePrompt, type DateLimits } from './DateTimePrompt';
import { PickerButton } from './PickerButton';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface DateFieldProps extends PickerFieldProps<LocalDate>, DateLimits {
  placeholder?: string;
  /** Where the picker starts while `value` is null. Defaults to today. */
  initialDate?: LocalDate;
}

export function DateField({
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  initialDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const localization = useLocalization();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, value } = fieldProps;
  return (
    <PickerField {...fieldProps}>
      <PickerButton
        label={label}
        icon={CalendarDays}
        valueText={value ? formatRelativeDate(localization, value, today) : null}
        placeholder={placeholder ?? localization.text.common.chooseDate}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePrompt
          mode="date"
          title={label}
          initialValue={toInstant(value || initialDate || today)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => onChange(toLocalDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}

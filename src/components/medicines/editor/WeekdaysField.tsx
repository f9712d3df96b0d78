import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { listWeekdays, type Weekday } from '../../../domain/treatments/schedule';
import type { TreatmentFormValues } from '../../../domain/treatments/treatmentForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatWeekday } from '../../../i18n/formatTreatment';
import { ChipGroup } from '../../ui/ChipGroup';
import { Field } from '../../ui/fields/Field';
import { ToggleChip } from '../../ui/ToggleChip';

export function WeekdaysField(): ReactElement {
  const localization = useLocalization();
  const { field, fieldState } = useController<TreatmentFormValues, 'weekdays'>({ name: 'weekdays' });
  const label = localization.text.medicines.editor.weekdays;

  function toggleWeekday(weekday: Weekday): void {
    const isSelected = field.value.includes(weekday);
    field.onChange(isSelected ? field.value.filter((day) => day !== weekday) : [...field.value, weekday]);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup accessibilityLabel={label}>
        {listWeekdays(localization.locale.firstWeekday).map((weekday) => (
          <ToggleChip
            key={weekday}
            label={formatWeekday(localization, weekday, 'shortWeekday')}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

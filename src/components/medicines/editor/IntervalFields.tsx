import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { INTERVAL_UNITS, type TreatmentFormValues } from '../../../domain/treatments/treatmentForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { DateField } from '../../ui/fields/DateField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { FormChoiceField, FormTextField } from '../../ui/fields/formFields';

export function IntervalFields(): ReactElement {
  const labels = useLocalization().text.medicines.editor;
  const { control } = useFormContext<TreatmentFormValues>();
  const { field: anchorField } = useController({ control, name: 'anchorDate' });
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="intervalText"
          label={labels.interval}
          keyboardType="number-pad"
          returnKeyType="done"
        />
        <FormChoiceField
          control={control}
          name="intervalUnit"
          label={labels.intervalUnit}
          presentation="sheet"
          options={INTERVAL_UNITS.map((value) => ({ value, label: labels.intervalUnits[value] }))}
        />
      </FieldRow>
      <DateField
        label={labels.anchorDate}
        hint={labels.anchorHint}
        value={anchorField.value ?? startDate}
        onChange={anchorField.onChange}
      />
    </>
  );
}

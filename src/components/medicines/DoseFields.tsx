import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import type { DoseValues } from '../../domain/doses/doseForm';
import { DOSE_UNITS } from '../../domain/treatments/treatment';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDoseUnit } from '../../i18n/formatTreatment';
import { FieldRow } from '../ui/fields/FieldRow';
import { FormChoiceField, FormTextField } from '../ui/fields/formFields';

/** The decimal pad has no slash for "1/2", and only one of comma and point. */
const DOSE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';
const PLURAL_AMOUNT = 2;

/** The amount and unit of the surrounding form. */
export function DoseFields(): ReactElement {
  const localization = useLocalization();
  const { control } = useFormContext<DoseValues>();
  const { editor } = localization.text.medicines;
  const unitOptions = DOSE_UNITS.map((unit) => ({
    value: unit,
    label: formatDoseUnit(localization, unit, PLURAL_AMOUNT),
  }));
  return (
    <FieldRow>
      <FormTextField
        control={control}
        name="doseText"
        label={editor.dose}
        keyboardType={DOSE_KEYBOARD}
        returnKeyType="done"
        autoCorrect={false}
      />
      <FormChoiceField control={control} name="doseUnit" label={editor.unit} options={unitOptions} />
    </FieldRow>
  );
}

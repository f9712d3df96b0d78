import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useMedicineChoices } from '../../hooks/medicines/useDoses';
import { useLocalization } from '../../hooks/useLocalization';
import { formatTreatmentChoice } from '../../i18n/formatTreatment';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/fields/Field';
import { ToggleChip } from '../ui/ToggleChip';

interface MedicinesTakenFieldProps {
  /** The observation's day. */
  date: LocalDate;
  /** Treatment ids. */
  value: readonly string[];
  onChange: (treatmentIds: string[]) => void;
}

/** Offers the as-needed medicines of `date`, and any that is or first was selected. Renders nothing without one. */
export function MedicinesTakenField({
  date,
  value,
  onChange,
}: MedicinesTakenFieldProps): ReactElement | null {
  const localization = useLocalization();
  const [initialIds] = useState(value);
  const choices = useMedicineChoices(date, [...new Set([...initialIds, ...value])]).data ?? [];
  if (choices.length === 0) return null;

  const label = localization.text.medicines.doses.medicinesTaken;
  return (
    <Field label={label}>
      <ChipGroup accessibilityLabel={label}>
        {choices.map((treatment) => {
          const isSelected = value.includes(treatment.id);
          return (
            <ToggleChip
              key={treatment.id}
              label={formatTreatmentChoice(localization, treatment, choices)}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((id) => id !== treatment.id) : [...value, treatment.id])
              }
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}

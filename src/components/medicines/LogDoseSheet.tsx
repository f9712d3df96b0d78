import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { toDoseValues } from '../../domain/doses/doseForm';
import { createUnscheduledDose } from '../../domain/doses/doseRecord';
import { toInstant, toLocalTime, type LocalDate } from '../../domain/time/localDate';
import { toTimestamp } from '../../domain/time/timestamp';
import type { Treatment } from '../../domain/treatments/treatment';
import { useDoseRecordForm } from '../../hooks/medicines/useDoseRecordForm';
import { useCurrentTime, useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useNewId } from '../../hooks/useNewId';
import { formatTreatmentChoice } from '../../i18n/formatTreatment';
import { CheckRow } from '../ui/CheckRow';
import { Field } from '../ui/fields/Field';
import { FormDateTimeField } from '../ui/fields/formFields';
import { FormSheet } from '../ui/FormSheet';
import { RowGroup } from '../ui/RowGroup';
import { DoseFields } from './DoseFields';

interface LogDoseSheetProps {
  /** The medicines to choose from. */
  treatments: readonly Treatment[];
  date: LocalDate;
  onClose: () => void;
}

/** Records a dose outside any schedule. Among several medicines none is preselected, so none is logged by mistake. */
export function LogDoseSheet({ treatments, date, onClose }: LogDoseSheetProps): ReactElement {
  const localization = useLocalization();
  const currentTime = useCurrentTime();
  const today = useToday();
  const recordId = useNewId();
  const [initialRecord] = useState(() => {
    const takenAt = toTimestamp(date === today ? currentTime : toInstant(date, toLocalTime(currentTime)));
    const onlyTreatment = treatments.length === 1 ? treatments[0] : undefined;
    return createUnscheduledDose(recordId, onlyTreatment ?? { id: '', dose: null, doseUnit: 'mg' }, takenAt);
  });
  const { form, saveValues } = useDoseRecordForm(initialRecord);
  const selectedId = useWatch({ control: form.control, name: 'treatmentId' });
  const { doses } = localization.text.medicines;

  function selectTreatment({ id: treatmentId, dose, doseUnit }: Treatment): void {
    // Pressing the selected row again must keep an amount that was typed.
    if (treatmentId === selectedId) return;
    const doseValues = toDoseValues(dose, doseUnit, localization.formatNumber);
    form.reset({ ...form.getValues(), ...doseValues, treatmentId }, { keepDefaultValues: true });
  }

  return (
    <FormSheet title={doses.log} form={form} onSave={saveValues} onClose={onClose}>
      <Field label={doses.medicine} error={form.formState.errors.treatmentId?.message}>
        <View role="radiogroup" aria-label={doses.medicine}>
          <RowGroup>
            {treatments.map((treatment) => (
              <CheckRow
                key={treatment.id}
                role="radio"
                title={formatTreatmentChoice(localization, treatment, treatments)}
                isChecked={treatment.id === selectedId}
                onChange={() => selectTreatment(treatment)}
              />
            ))}
          </RowGroup>
        </View>
      </Field>
      <DoseFields />
      <FormDateTimeField control={form.control} name="takenAt" label={doses.when} maximumDate={today} />
    </FormSheet>
  );
}

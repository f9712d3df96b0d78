import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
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
import { ChoiceField } from '../ui/fields/ChoiceField';
import { FormDateTimeField } from '../ui/fields/formFields';
import { FormSheet } from '../ui/FormSheet';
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

  function selectTreatment(treatmentId: string): void {
    const treatment = treatments.find(({ id }) => id === treatmentId);
    if (!treatment) return;
    const doseValues = toDoseValues(treatment.dose, treatment.doseUnit, localization.formatNumber);
    form.reset({ ...form.getValues(), ...doseValues, treatmentId }, { keepDefaultValues: true });
  }

  return (
    <FormSheet title={doses.log} form={form} onSave={saveValues} onClose={onClose}>
      <ChoiceField
        label={doses.medicine}
        options={treatments.map((treatment) => ({
          value: treatment.id,
          label: formatTreatmentChoice(localization, treatment, treatments),
        }))}
        value={selectedId}
        onChange={selectTreatment}
        error={form.formState.errors.treatmentId?.message}
      />
      <DoseFields />
      <FormDateTimeField control={form.control} name="takenAt" label={doses.when} maximumDate={today} />
    </FormSheet>
  );
}

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  END_MODES,
  toEndDate,
  toSchedule,
  type TreatmentFormValues,
} from '../../../domain/treatments/treatmentForm';
import { useToday } from '../../../hooks/useCurrentTime';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatLastDose } from '../../../i18n/formatTreatment';
import { FormChoiceField, FormDateField, FormTextField } from '../../ui/fields/formFields';
import { Notice } from '../../ui/Notice';

export function PeriodFields({ startDateHint }: { startDateHint?: string }): ReactElement {
  const localization = useLocalization();
  const today = useToday();
  const { control } = useFormContext<TreatmentFormValues>();
  const { startDate, endMode, schedule, endDate, reminderTimes } = useWatch({
    control,
    compute: (values: TreatmentFormValues) => ({
      startDate: values.startDate,
      endMode: values.endMode,
      reminderTimes: values.reminderTimes,
      schedule: toSchedule(values),
      endDate: toEndDate(values),
    }),
  });
  const { common, medicines } = localization.text;
  const labels = medicines.editor;
  const hasValidEnd = endDate !== null && endDate >= startDate;
  const lastDoseText =
    schedule && hasValidEnd && formatLastDose(localization, { schedule, startDate, endDate, reminderTimes });

  return (
    <>
      <FormDateField control={control} name="startDate" label={labels.startDate} hint={startDateHint} />
      <FormChoiceField
        control={control}
        name="endMode"
        label={labels.end}
        options={END_MODES.map((value) => ({ value, label: labels.endModes[value] }))}
      />
      {endMode === 'duration' && (
        <FormTextField
          control={control}
          name="durationText"
          label={labels.dayCount}
          keyboardType="number-pad"
          returnKeyType="done"
        />
      )}
      {endMode === 'date' && (
        <FormDateField
          control={control}
          name="endDate"
          label={labels.endDate}
          initialDate={startDate > today ? startDate : today}
        />
      )}
      {lastDoseText ? <Notice icon={CalendarCheck} message={lastDoseText} /> : null}
      {hasValidEnd && endDate <= today && (
        <FormTextField
          control={control}
          name="stopReason"
          label={labels.stopReason}
          caption={common.optional}
          shouldWrap
          returnKeyType="done"
        />
      )}
    </>
  );
}

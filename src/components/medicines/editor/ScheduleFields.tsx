import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SCHEDULE_TYPES, type TreatmentFormValues } from '../../../domain/treatments/treatmentForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { FormChoiceField } from '../../ui/fields/formFields';
import { IntervalFields } from './IntervalFields';
import { ReminderTimesField } from './ReminderTimesField';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleFields(): ReactElement {
  const labels = useLocalization().text.medicines.editor;
  const { control } = useFormContext<TreatmentFormValues>();
  const scheduleType = useWatch({ control, name: 'scheduleType' });
  return (
    <>
      <FormChoiceField
        control={control}
        name="scheduleType"
        label={labels.schedule}
        options={SCHEDULE_TYPES.map((value) => ({ value, label: labels.scheduleTypes[value] }))}
      />
      {scheduleType === 'weekly' && <WeekdaysField />}
      {scheduleType === 'interval' && <IntervalFields />}
      {scheduleType !== 'asNeeded' && <ReminderTimesField />}
    </>
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SCHEDULE_TYPES, type TreatmentFormValues } from '../../../domain/treatments/treatmentForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { Field } from '../../ui/fields/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { IntervalFields } from './IntervalFields';
import { ReminderTimesField } from './ReminderTimesField';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleFields(): ReactElement {
  const labels = useLocalization().text.medicines.editor;
  const { field } = useController<TreatmentFormValues, 'scheduleType'>({ name: 'scheduleType' });
  const scheduleType = field.value;
  return (
    <>
      <Field label={labels.schedule}>
        <SegmentedControl
          role="radio"
          accessibilityLabel={labels.schedule}
          options={SCHEDULE_TYPES.map((value) => ({ value, label: labels.scheduleTypes[value] }))}
          value={scheduleType}
          onChange={field.onChange}
        />
      </Field>
      {scheduleType === 'weekly' && <WeekdaysField />}
      {scheduleType === 'interval' && <IntervalFields />}
      {scheduleType !== 'asNeeded' && <ReminderTimesField />}
    </>
  );
}

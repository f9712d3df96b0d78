import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { getRecordedDate } from '../../../domain/time/timestamp';
import { MedicinesTakenField } from '../../medicines/MedicinesTakenField';
import type { FieldControl } from './FieldControl';

export function TreatmentsField({ control }: FieldControl): ReactElement {
  const { field } = useController({ control, name: 'treatmentIds' });
  const date = getRecordedDate(useWatch({ control, name: 'occurredAt' }));
  return <MedicinesTakenField date={date} value={field.value} onChange={field.onChange} />;
}

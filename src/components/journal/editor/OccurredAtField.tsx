import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  changeOccurredAt,
  getRecordedDateTime,
  isTooFarInFuture,
} from '../../../domain/observations/occurrenceTime';
import { toLocalDate } from '../../../domain/time/localDate';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocalization } from '../../../hooks/useLocalization';
import { DateTimeField } from '../../ui/fields/DateTimeField';
import type { FieldControl } from './FieldControl';

export function OccurredAtField({ control }: FieldControl): ReactElement {
  const { editor } = useLocalization().text.journal;
  const currentTime = useCurrentTime();
  const { field } = useController({ control, name: 'occurredAt' });
  return (
    <DateTimeField
      label={editor.when}
      isLabelHidden
      value={getRecordedDateTime(field.value)}
      maximumDate={toLocalDate(currentTime)}
      error={isTooFarInFuture(field.value, currentTime) ? editor.futureTime : undefined}
      onChange={(dateTime) => field.onChange(changeOccurredAt(field.value, dateTime))}
    />
  );
}

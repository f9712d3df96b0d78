import type { ReactElement } from 'react';
import { toInstant, toLocalTime, type LocalTime } from '../../../domain/time/localDate';
import { DateTimePrompt } from './DateTimePrompt';

/** No zone changes its clocks on this day, so every time exists on it. */
const REFERENCE_DATE = '2020-01-15';

interface TimePromptProps {
  title: string;
  /** Defaults to the current time. */
  initialTime?: LocalTime | null;
  onConfirm: (time: LocalTime) => void;
  /** Called after `onConfirm`, and on cancel. */
  onClose: () => void;
}

/** Opens the device's time picker when mounted. */
export function TimePrompt({ title, initialTime, onConfirm, onClose }: TimePromptProps): ReactElement {
  return (
    <DateTimePrompt
      mode="time"
      title={title}
      initialValue={initialTime ? toInstant(REFERENCE_DATE, initialTime) : undefined}
      onConfirm={(date) => onConfirm(toLocalTime(date))}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { REMINDER_OFFSETS_MINUTES } from '../../domain/appointments/appointment';
import { getStartsAt, type AppointmentFormValues } from '../../domain/appointments/appointmentForm';
import { isReminderTimePast } from '../../domain/appointments/appointmentTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { ChoiceField } from '../ui/fields/ChoiceField';
import { Notice } from '../ui/Notice';

const NO_REMINDER = 'none';

export function ReminderField({ control }: { control: Control<AppointmentFormValues> }): ReactElement {
  const { reminder } = useLocalization().text.care;
  const currentTime = useCurrentTime();
  const { field } = useController({ control, name: 'reminderMinutes' });
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const isPast =
    date !== '' &&
    isReminderTimePast(
      { startsAt: getStartsAt(date, time, null), reminderMinutes: field.value },
      currentTime,
    );
  useAnnouncement(isPast ? reminder.pastWarning : undefined);

  return (
    <>
      <ChoiceField<string | number>
        label={reminder.label}
        presentation="sheet"
        options={[
          { value: NO_REMINDER, label: reminder.none },
          ...REMINDER_OFFSETS_MINUTES.map((minutes) => ({
            value: minutes,
            label: reminder.options[minutes],
          })),
        ]}
        value={field.value ?? NO_REMINDER}
        onChange={(choice) => field.onChange(choice === NO_REMINDER ? null : choice)}
      />
      {isPast && <Notice tone="warning" message={reminder.pastWarning} />}
    </>
  );
}

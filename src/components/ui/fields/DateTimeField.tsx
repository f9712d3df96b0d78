import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toInstant, toLocalDate, toLocalDateTime, type LocalDateTime } from '../../../domain/time/localDate';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatRelativeDate } from '../../../i18n/formatRelativeDate';
import { joinLabels } from '../joinLabels';
import { DateTimePrompt, type DateLimits } from './DateTimePrompt';
import { PickerButton } from './PickerButton';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TimePrompt } from './TimePrompt';

export type DateTimeFieldProps = PickerFieldProps<LocalDateTime> & DateLimits;

/** A date and a time in one row. Each opens its own picker, since Android has no combined one. */
export function DateTimeField({
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const localization = useLocalization();
  const currentTime = useCurrentTime();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const { common } = localization.text;
  const { label, value } = fieldProps;
  const [date = '', time = ''] = (value || toLocalDateTime(currentTime)).split('T');
  const closePicker = (): void => setOpenPicker(null);

  return (
    <PickerField {...fieldProps}>
      <View style={styles.buttons}>
        <PickerButton
          label={joinLabels(label, common.date)}
          icon={CalendarDays}
          valueText={value ? formatRelativeDate(localization, date, toLocalDate(currentTime)) : null}
          placeholder={common.date}
          onPress={() => setOpenPicker('date')}
        />
        <PickerButton
          label={joinLabels(label, common.time)}
          icon={Clock}
          valueText={value ? localization.formatTime(time) : null}
          placeholder={common.time}
          onPress={() => setOpenPicker('time')}
          style={styles.timeButton}
        />
      </View>
      {openPicker === 'date' && (
        <DateTimePrompt
          mode="date"
          title={label}
          initialValue={toInstant(date)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(pickedDate) => onChange(`${toLocalDate(pickedDate)}T${time}`)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimePrompt
          title={label}
          initialTime={time}
          onConfirm={(pickedTime) => onChange(`${date}T${pickedTime}`)}
          onClose={closePicker}
        />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  timeButton: { flexGrow: 0 },
});

import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../DeviceComponents';

/** The iOS picker: a calendar for a date, wheels for a time. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactElement {
  // `is24Hour` is Android only. iOS takes the hour cycle from the locale identifier.
  const locale = `${props.localeTag}@hours=${props.uses24HourClock ? 'h23' : 'h12'}`;

  return (
    <NativeDateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      locale={locale}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, value) => props.onChange(value)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

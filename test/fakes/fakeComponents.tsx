import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { toInstant, toLocalDate, toLocalTime } from '../../src/domain/time/localDate';
import type { DateTimePickerProps, DeviceComponents } from '../../src/platform/DeviceComponents';
import { nativeScaledText } from '../../src/platform/expo/nativeScaledText';
import { FakePdfViewerFrame } from './FakePdfViewerFrame';

/** A text input that takes `YYYY-MM-DD` or `HH:mm`. */
function FakeDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const date = toLocalDate(value);
  const time = toLocalTime(value);
  return (
    <TextInput
      testID="date-time-picker"
      aria-label={accessibilityLabel}
      value={mode === 'date' ? date : time}
      onChangeText={(text) => onChange(mode === 'date' ? toInstant(text, time) : toInstant(date, text))}
    />
  );
}

export function createFakeComponents(platform: string): DeviceComponents {
  return {
    PdfViewerFrame: FakePdfViewerFrame,
    scaledText: nativeScaledText,
    dateTimePicker: {
      presentation: platform === 'android' ? 'dialog' : 'inline',
      Component: FakeDateTimePicker,
    },
  };
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../DeviceComponents';

/**
 * The Android picker. The library's own component reopens its dialog, and resets the selection, whenever
 * a callback changes identity; this one opens it once.
 */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const reportChange = useEffectEvent((value: Date) => props.onChange(value));
  const reportCancel = useEffectEvent(() => props.onCancel());
  const getInitialOptions = useEffectEvent(() => ({
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    is24Hour: props.uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, value) => reportChange(value),
      onDismiss: () => reportCancel(),
      onError: () => reportCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

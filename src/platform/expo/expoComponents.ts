import { Platform } from 'react-native';

import type { DeviceComponents } from '../DeviceComponents';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';

export const expoComponents: DeviceComponents = {
  dateTimePicker:
    Platform.OS === 'ios'
      ? { presentation: 'inline', Component: InlineDateTimePicker }
      : { presentation: 'dialog', Component: DialogDateTimePicker },
};

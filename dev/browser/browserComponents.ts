import type { DeviceComponents } from '../../src/platform/DeviceComponents';
import { DateTimeInput } from './DateTimeInput';

export const browserComponents: DeviceComponents = {
  dateTimePicker: { presentation: 'inline', Component: DateTimeInput },
};

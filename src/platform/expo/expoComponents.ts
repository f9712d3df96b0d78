import { Platform } from 'react-native';

import type { DeviceComponents } from '../DeviceComponents';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { PdfViewerWebView } from './PdfViewerWebView';

export const expoComponents: DeviceComponents = {
  PdfViewerFrame: PdfViewerWebView,
  dateTimePicker:
    Platform.OS === 'ios'
      ? { presentation: 'inline', Component: InlineDateTimePicker }
      : { presentation: 'dialog', Component: DialogDateTimePicker },
};

import { Platform } from 'react-native';

import type { DeviceComponents } from '../DeviceComponents';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { nativeScaledText } from './nativeScaledText';
import { PdfViewerWebView } from './PdfViewerWebView';

export const expoComponents: DeviceComponents = {
  PdfViewerFrame: PdfViewerWebView,
  scaledText: nativeScaledText,
  dateTimePicker:
    Platform.OS === 'ios'
      ? { presentation: 'inline', Component: InlineDateTimePicker }
      : { presentation: 'dialog', Component: DialogDateTimePicker },
};

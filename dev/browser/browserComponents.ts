import type { DeviceComponents } from '../../src/platform/DeviceComponents';
import { DateTimeInput } from './DateTimeInput';
import { PdfViewerIframe } from './PdfViewerIframe';

export const browserComponents: DeviceComponents = {
  PdfViewerFrame: PdfViewerIframe,
  dateTimePicker: { presentation: 'inline', Component: DateTimeInput },
};

import type { DeviceComponents } from '../../src/platform/DeviceComponents';
import { createScaledText } from './createScaledText';
import { DateTimeInput } from './DateTimeInput';
import { PdfViewerIframe } from './PdfViewerIframe';

export function createBrowserComponents(fontScale: number): DeviceComponents {
  return {
    PdfViewerFrame: PdfViewerIframe,
    dateTimePicker: { presentation: 'inline', Component: DateTimeInput },
    scaledText: createScaledText(fontScale),
  };
}

import { PdfPreviewScreen } from '../../screens/care/PdfPreviewScreen';
import type { ScreenMap } from '../routes';

export type DocumentRoutes = {
  DocumentViewer: { documentId: string };
  /** Shows a temporary PDF, with a share button. `path` is a `FileStore` path. */
  PdfPreview: { path: string; title: string };
};

export const documentScreens: ScreenMap<keyof DocumentRoutes> = {
  PdfPreview: PdfPreviewScreen,
};

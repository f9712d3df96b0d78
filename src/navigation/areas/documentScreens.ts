import { DocumentEditorScreen } from '../../screens/care/DocumentEditorScreen';
import { DocumentViewerScreen } from '../../screens/care/DocumentViewerScreen';
import { PdfPreviewScreen } from '../../screens/care/PdfPreviewScreen';
import type { RecoveredCapture } from '../../services/documents/captureDocumentPhoto';
import type { ScreenMap } from '../routes';

export type DocumentRoutes = {
  /** Without `documentId` it adds a document, starting from `capture` if given. */
  DocumentEditor: { documentId?: string; capture?: RecoveredCapture } | undefined;
  DocumentViewer: { documentId: string };
  /** Shows a temporary PDF, with a share button. `path` is a `FileStore` path. */
  PdfPreview: { path: string; title: string };
};

export const documentScreens: ScreenMap<keyof DocumentRoutes> = {
  DocumentEditor: DocumentEditorScreen,
  DocumentViewer: DocumentViewerScreen,
  PdfPreview: PdfPreviewScreen,
};

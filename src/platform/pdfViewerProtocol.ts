// The messages between the app and the page in pdf-viewer/. Each travels as JSON text.

/** Multiples of the scale at which the first page fills the width. */
export const MIN_PDF_ZOOM = 0.5;
export const MAX_PDF_ZOOM = 6;

export type PdfDefect = 'damaged' | 'passwordProtected';

/** `unsupported` is a web view too old for pdf.js. `crashed` is a page that did not load or answer. */
export type PdfFailure = PdfDefect | 'unsupported' | 'crashed';

export interface PdfPosition {
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
  zoom: number;
}

export type PdfViewerCommand =
  | { type: 'appendChunk'; base64: string }
  /** Follows the last chunk. A screen reader names each page by `pageLabel` and its number. */
  | { type: 'openDocument'; pageLabel: string }
  | { type: 'multiplyZoom'; factor: number }
  | { type: 'showPage'; pageNumber: number };

export type PdfViewerEvent =
  /** Sent for index 0 when the page has loaded, and then after each chunk. */
  | { type: 'chunkRequested'; chunkIndex: number }
  /** First sent when the document has opened. */
  | { type: 'positionChanged'; position: PdfPosition }
  | { type: 'failed'; failure: PdfFailure };

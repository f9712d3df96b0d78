/** Dimensions in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRequest {
  /** A self-contained document whose `@page` rule matches `page`. */
  html: string;
  page: PageLayout;
  /** A `FileStore` path. */
  outputPath: string;
}

export interface PdfPrinter {
  /** Never settles when the renderer runs out of memory, so callers apply a timeout. */
  createPdf(request: PdfRequest): Promise<void>;
  /** Opens the system print dialog for a `FileStore` path. Resolves on cancel too, and on Android at once. */
  printPdf(path: string): Promise<void>;
}

export interface PdfPage {
  /** In content order, with one space for each run of white space. */
  text: string;
  lines: string[];
  imageWidths: number[];
  /** In points. */
  height: number;
}

export async function readPdfPages(pdf: Buffer): Promise<PdfPage[]> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({ data: new Uint8Array(pdf), verbosity: 0 });
  const document = await loadingTask.promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    // Normalisation would turn the micro sign into a Greek mu.
    const { items } = await page.getTextContent({ disableNormalization: true });
    const rawText = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
    const { fnArray, argsArray } = await page.getOperatorList();
    pages.push({
      text: rawText.replace(/\s+/g, ' '),
      lines: rawText.split('\n'),
      imageWidths: (argsArray as [objectId: string, width: number][])
        .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
        .map(([, width]) => width),
      height: Math.round(page.getViewport({ scale: 1 }).height),
    });
  }
  await loadingTask.destroy();
  return pages;
}

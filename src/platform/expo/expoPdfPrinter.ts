import { printAsync, printToFileAsync } from 'expo-print';

import type { PdfPrinter, PdfRequest } from '../PdfPrinter';
import { hasErrorCode, runFileWrite } from './nativeErrors';
import { getPrivateFile, moveToPrivateFile } from './privateFiles';

async function renderPdf({ html, page, outputPath }: PdfRequest): Promise<void> {
  const { width, height, margin } = page;
  // The default is US Letter with no margins. iOS reads `margins`; Android reads the `@page` rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without `textZoom`, Android's WebView applies the system font scale, and fixed layouts overflow.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  await moveToPrivateFile(uri, outputPath);
}

export const expoPdfPrinter: PdfPrinter = {
  createPdf: (request) => runFileWrite(() => renderPdf(request), request.html.length),

  async printPdf(path) {
    try {
      await printAsync({ uri: getPrivateFile(path).uri });
    } catch (error) {
      // iOS rejects when the dialog is cancelled.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
        throw error;
      }
    }
  },
};

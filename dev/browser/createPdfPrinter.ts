import type { PdfPrinter } from '../../src/platform/PdfPrinter';
import type { BlobStore } from './BlobStore';
import { downloadFile } from './fileDialogs';
import { PRINT_ENDPOINT_PATH } from './printEndpointPath';

/** A page cannot print itself to a file, so the development server prints with the local Chromium. */
export function createPdfPrinter(blobStore: BlobStore): PdfPrinter {
  return {
    async createPdf({ html, outputPath }) {
      const response = await fetch(PRINT_ENDPOINT_PATH, { method: 'POST', body: html });
      if (!response.ok) {
        throw new Error(`${PRINT_ENDPOINT_PATH} returned ${response.status}: ${await response.text()}`);
      }
      await blobStore.putBlob(outputPath, await response.blob());
    },
    printPdf(path) {
      downloadFile(blobStore, path);
      return Promise.resolve();
    },
  };
}

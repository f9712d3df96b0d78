import type { DeviceServices } from '../../platform/DeviceServices';
import { TaskCancelledError, throwIfCancelled } from '../cancellation';
import { createTemporaryPath } from '../files/filePaths';
import type { PrintDocument } from './renderPrintDocument';

export const PDF_TIMEOUT_MS = 120_000;

export class PdfTimeoutError extends Error {
  override name = 'PdfTimeoutError';
}

function waitForPrinter(printing: Promise<void>, signal?: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new PdfTimeoutError(`createPdf did not settle within ${PDF_TIMEOUT_MS} ms`)),
      PDF_TIMEOUT_MS,
    );
    signal?.addEventListener('abort', () => reject(new TaskCancelledError()));
    printing.then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/**
 * Prints `document` to a temporary file named `${baseName}.pdf`, and resolves to its `FileStore` path.
 * The native renderer cannot be stopped: what it writes after a timeout or an abort goes at the next launch.
 */
export async function createPdfFile(
  { pdfPrinter }: Pick<DeviceServices, 'pdfPrinter'>,
  { document, baseName, signal }: { document: PrintDocument; baseName: string; signal?: AbortSignal },
): Promise<string> {
  throwIfCancelled(signal);
  const outputPath = createTemporaryPath(`${baseName}.pdf`);
  await waitForPrinter(pdfPrinter.createPdf({ ...document, outputPath }), signal);
  return outputPath;
}

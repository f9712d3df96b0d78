import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { UnreadableImageError } from '../../src/platform/errors';
import type { FileStore } from '../../src/platform/FileStore';
import type { ImageEncoder, JpegRequest } from '../../src/platform/ImageEncoder';
import type { PdfPrinter } from '../../src/platform/PdfPrinter';
import { buildReport, type ReportRequest } from '../../src/services/report/buildReport';
import type { Services } from '../../src/services/Services';
import { printHtmlToPdf } from './printHtmlToPdf';

interface ScaledImage {
  width: number;
  height: number;
  base64: string;
}

/** Runs in the page. Resolves to null when `base64` is not a decodable image. */
async function scaleImage(request: JpegRequest & { base64: string }): Promise<ScaledImage | null> {
  const bytes = Uint8Array.from(atob(request.base64), (character) => character.charCodeAt(0));
  const image = await createImageBitmap(new Blob([bytes])).catch(() => null);
  if (!image) return null;
  const scale = Math.min(1, request.maxWidth / image.width, request.maxHeight / image.height);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return { width, height, base64: canvas.toDataURL('image/jpeg', request.quality).replace(/^.*,/, '') };
}

/** Ignores `crop`, which the report never sets. */
function createPageImageEncoder(page: Page, fileStore: FileStore): ImageEncoder {
  return {
    async encodeJpeg(request) {
      const base64 = readFileSync(fileURLToPath(request.sourceUri), 'base64');
      const image = await page.evaluate(scaleImage, { ...request, base64 });
      if (!image) throw new UnreadableImageError(`sourceUri ${request.sourceUri} is not a decodable image`);
      await fileStore.writeBase64(request.outputPath, image.base64);
      return {
        width: image.width,
        height: image.height,
        sizeBytes: Buffer.byteLength(image.base64, 'base64'),
      };
    },
  };
}

/** Runs the app's report workflow in Node. Chromium prints the HTML, and `page` encodes the photos. */
export async function printReport(services: Services, request: ReportRequest, page: Page): Promise<Buffer> {
  const { fileStore } = services;
  const pdfPrinter: PdfPrinter = {
    createPdf: async ({ html, outputPath }) =>
      fileStore.writeBase64(outputPath, (await printHtmlToPdf(html)).toString('base64')),
    printPdf: (path) => services.pdfPrinter.printPdf(path),
  };
  const imageEncoder = createPageImageEncoder(page, fileStore);
  const path = await buildReport({ ...services, imageEncoder, pdfPrinter }, request);
  return Buffer.from(await fileStore.readBase64(path), 'base64');
}

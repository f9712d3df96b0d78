import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assemblePdf } from '../../dev/sample/assemblePdf';

export function readFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

function createStream(entries: string, content: string): string {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Returns `pageCount` pages, each filled by the same image. */
function createImagePdf(imageEntries: string, image: Buffer, pageCount: number, pageEntries = ''): Buffer {
  const pageReferences = Array.from({ length: pageCount }, (_, pageIndex) => `${pageIndex + 5} 0 R`);
  const page = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
    /Resources << /XObject << /Scan 3 0 R >> >> ${pageEntries} >>`;
  const pdf = assemblePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageCount} >>`,
    createStream(`/Subtype /Image ${imageEntries}`, image.toString('latin1')),
    createStream('', '595 0 0 842 0 0 cm /Scan Do'),
    ...pageReferences.map(() => page),
  ]);
  return Buffer.from(pdf, 'latin1');
}

export function createNoisePdf(sideLength: number, pageCount: number, pageEntries?: string): Buffer {
  const entries = `/Width ${sideLength} /Height ${sideLength} /ColorSpace /DeviceRGB /BitsPerComponent 8`;
  return createImagePdf(entries, randomBytes(sideLength * sideLength * 3), pageCount, pageEntries);
}

export function createJpeg2000Pdf(): Buffer {
  return createImagePdf('/Width 64 /Height 64 /Filter /JPXDecode', readFixture('square.jp2'), 1);
}

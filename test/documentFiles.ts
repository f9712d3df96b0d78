import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { MedicalDocument, StoredDocument } from '../src/domain/documents/document';
import type { PdfFailure } from '../src/platform/pdfViewerProtocol';
import { buildAttachment, buildDocument } from './builders';
import type { TestDevice } from './createTestDevice';
import { toPickedFile } from './fakes/FakeFilePicker';
import { createTemporaryDirectory } from './temporaryDirectory';

/** A fake PDF names its page count, or the failure that the page reports for it. */
export function encodeFakePdf(outcome: number | PdfFailure = 1): Buffer {
  return Buffer.from(`%PDF-1.4\n${typeof outcome === 'number' ? 'pages' : 'failure'} ${outcome}\n%%EOF`);
}

/** Makes the file picker return a file with `content`. */
export function offerFile(
  { filePicker }: TestDevice,
  content: string | Buffer,
  name = 'Blood_test.pdf',
): void {
  const filePath = join(createTemporaryDirectory(), name);
  writeFileSync(filePath, content);
  filePicker.nextFiles = [toPickedFile(filePath)];
}

export function buildPdfDocument(overrides: Partial<MedicalDocument> = {}): StoredDocument {
  const document = buildDocument(overrides);
  const attachment = buildAttachment({
    id: document.attachmentId,
    ownerType: 'document',
    ownerId: document.id,
    fileUri: `attachments/${document.attachmentId}.pdf`,
    mimeType: 'application/pdf',
  });
  return { document, attachment };
}

export function toSeedRecords(...storedDocuments: StoredDocument[]) {
  return {
    documents: storedDocuments.map(({ document }) => document),
    attachments: storedDocuments.map(({ attachment }) => attachment),
  };
}

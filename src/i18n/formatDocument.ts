import type { Attachment } from '../domain/attachments/attachment';
import type { MedicalDocument } from '../domain/documents/document';
import { isPdf } from '../domain/documents/fileType';
import { joinDetails } from '../domain/text/joinDetails';
import type { Localization } from './createLocalization';

const KILOBYTE = 1024;

/** An imported document may have no title. */
export function formatDocumentTitle({ text }: Localization, { title, category }: MedicalDocument): string {
  return title.trim() || text.documents.categories[category];
}

/** Returns the type and size, such as `PDF · 1.4 MB`. */
export function formatDocumentFile({ text, formatNumber }: Localization, attachment: Attachment): string {
  const { fileTypes, kilobytes, megabytes } = text.documents;
  const kilobyteCount = Math.ceil(attachment.sizeBytes / KILOBYTE);
  const size =
    kilobyteCount < 1000
      ? kilobytes(formatNumber(kilobyteCount))
      : megabytes(formatNumber(Math.round((10 * kilobyteCount) / KILOBYTE) / 10));
  return joinDetails(isPdf(attachment) ? fileTypes.pdf : fileTypes.image, size);
}

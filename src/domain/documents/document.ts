import { object, string, type ObjectSchema } from 'yup';
import type { Attachment } from '../attachments/attachment';
import { idSchema, localDateSchema, textSchema } from '../records/fieldSchemas';
import type { LocalDate } from '../time/localDate';

export const DOCUMENT_CATEGORIES = ['examReport', 'prescription', 'letter', 'other'] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export interface MedicalDocument {
  id: string;
  title: string;
  category: DocumentCategory;
  docDate: LocalDate;
  attachmentId: string;
}

export interface StoredDocument {
  document: MedicalDocument;
  attachment: Attachment;
}

export const documentSchema: ObjectSchema<MedicalDocument> = object({
  id: idSchema,
  title: textSchema,
  category: string().defined().oneOf(DOCUMENT_CATEGORIES),
  docDate: localDateSchema,
  attachmentId: idSchema,
}).strict();

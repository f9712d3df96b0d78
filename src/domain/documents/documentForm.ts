import { object, string, type ObjectSchema } from 'yup';
import { localDateSchema } from '../records/fieldSchemas';
import type { LocalDate } from '../time/localDate';
import { DOCUMENT_CATEGORIES, type MedicalDocument } from './document';

export type DocumentFields = Pick<MedicalDocument, 'title' | 'category' | 'docDate'>;

export function createDocumentFormSchema(messages: { titleRequired: string }): ObjectSchema<DocumentFields> {
  return object({
    title: string().trim().required(messages.titleRequired),
    category: string().defined().oneOf(DOCUMENT_CATEGORIES),
    docDate: localDateSchema,
  });
}

export function createDocumentFields(today: LocalDate): DocumentFields {
  return { title: '', category: 'examReport', docDate: today };
}

export function toDocumentFields({ title, category, docDate }: DocumentFields): DocumentFields {
  return { title, category, docDate };
}

/** Turns `Bone_scan.pdf` into `Bone scan`. */
export function suggestTitle(fileName: string): string {
  return fileName
    .replace(/\.(pdf|jpe?g|png|hei[cf]|avif|webp|gif)$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
}

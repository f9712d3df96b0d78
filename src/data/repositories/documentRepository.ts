import type { MedicalDocument } from '../../domain/documents/document';
import { RecordTable } from '../db/RecordTable';

export const documentTable = new RecordTable<MedicalDocument>({
  name: 'documents',
  columns: {
    id: 'plain',
    title: 'plain',
    category: 'plain',
    docDate: 'plain',
    attachmentId: 'plain',
  },
});

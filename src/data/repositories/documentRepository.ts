import type { MedicalDocument, StoredDocument } from '../../domain/documents/document';
import type { DocumentFields } from '../../domain/documents/documentForm';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';
import { SingletonTable } from '../db/SingletonTable';
import { attachmentTable, listAttachments } from './attachmentRepository';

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

/** Holds the document editor's values for as long as it has the camera or the photo library open. */
export const documentCaptureTable = new SingletonTable<DocumentFields>('documentCapture');

/** Returns the newest first, and within a day the last added first. */
export async function listStoredDocuments(sql: SqlExecutor): Promise<StoredDocument[]> {
  const documents = await documentTable.selectRecords(sql, 'ORDER BY docDate DESC, rowid DESC');
  const attachmentIds = documents.map(({ attachmentId }) => attachmentId);
  const attachments = await listAttachments(sql, attachmentIds);
  const attachmentsById = new Map(attachments.map((attachment) => [attachment.id, attachment]));
  return documents.flatMap((document) => {
    const attachment = attachmentsById.get(document.attachmentId);
    return attachment ? [{ document, attachment }] : [];
  });
}

export async function findStoredDocument(sql: SqlExecutor, id: string): Promise<StoredDocument | null> {
  const document = await documentTable.findRecord(sql, id);
  const attachment = document && (await attachmentTable.findRecord(sql, document.attachmentId));
  return document && attachment && { document, attachment };
}

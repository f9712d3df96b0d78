import { attachmentTable } from '../../data/repositories/attachmentRepository';
import { documentTable, findStoredDocument } from '../../data/repositories/documentRepository';
import { deletePendingPaths } from '../../data/repositories/pendingFileRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { documentSchema } from '../../domain/documents/document';
import type { DocumentFields } from '../../domain/documents/documentForm';
import { deleteAttachmentRecords, removePendingFiles } from '../files/pendingFiles';
import type { Services } from '../Services';
import { deleteSharedCopies } from './sharedCopy';

export interface DocumentInput {
  fields: DocumentFields;
  /** A staged file, or the attachment of the document that is edited. */
  attachment: Attachment;
}

/** The document's id is `attachment.ownerId`, so saving twice writes one record. */
export async function saveDocument(
  { database }: Services,
  { fields, attachment }: DocumentInput,
): Promise<void> {
  const document = documentSchema.validateSync({
    ...fields,
    id: attachment.ownerId,
    attachmentId: attachment.id,
  });
  await database.runTransaction(async (sql) => {
    await attachmentTable.saveRecord(sql, attachment);
    await documentTable.saveRecord(sql, document);
    await deletePendingPaths(sql, [attachment.fileUri]);
  });
}

/** Linked results stay: their foreign key sets `documentId` to null. */
export async function deleteDocument(services: Services, documentId: string): Promise<void> {
  const attachment = await services.database.runTransaction(async (sql) => {
    const stored = await findStoredDocument(sql, documentId);
    await documentTable.deleteRecord(sql, documentId);
    if (stored) await deleteAttachmentRecords(sql, [stored.attachment]);
    return stored?.attachment;
  });
  if (!attachment) return;
  await removePendingFiles(services, [attachment.fileUri]);
  await deleteSharedCopies(services, attachment);
}

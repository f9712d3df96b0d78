import type { Attachment } from '../../src/domain/attachments/attachment';
import type { MedicalDocument } from '../../src/domain/documents/document';
import type { Observation } from '../../src/domain/observations/observation';
import { ATTACHMENT_DIRECTORY, getFileExtension } from '../../src/services/files/filePaths';
import type { SampleContext } from './SampleContext';

export const PHOTO_FORMAT = { mimeType: 'image/jpeg', width: 1200, height: 900 };
export const SCAN_FORMAT = { mimeType: 'image/jpeg', width: 900, height: 1200 };
const PDF_FORMAT = { mimeType: 'application/pdf', width: null, height: null };
const NOMINAL_SIZE_BYTES = 400_000;

function createAttachment(fields: Omit<Attachment, 'fileUri' | 'sizeBytes'>): Attachment {
  const fileUri = `${ATTACHMENT_DIRECTORY}/${fields.id}.${getFileExtension(fields.mimeType)}`;
  return { ...fields, fileUri, sizeBytes: NOMINAL_SIZE_BYTES };
}

export function generateDocuments(context: SampleContext): MedicalDocument[] {
  const documents = [
    { title: 'Bone scan report', category: 'examReport', docDate: context.getDate(-114) },
    { title: 'Cromolyn prescription', category: 'prescription', docDate: context.getDate(-75) },
    { title: 'Hospital discharge letter', category: 'letter', docDate: context.getDate(-46) },
  ] as const;
  return documents.map((fields) => ({
    ...fields,
    id: context.random.drawId(),
    attachmentId: context.random.drawId(),
  }));
}

/** A prescription is an image, and every other document a PDF. */
export function generateAttachments(
  context: SampleContext,
  observations: Observation[],
  documents: MedicalDocument[],
): Attachment[] {
  const photos = observations.flatMap(({ id: ownerId, attachmentIds, createdAt }) =>
    attachmentIds.map((id) =>
      createAttachment({ ...PHOTO_FORMAT, id, ownerType: 'observation', ownerId, createdAt }),
    ),
  );
  const documentFiles = documents.map((document) =>
    createAttachment({
      ...(document.category === 'prescription' ? SCAN_FORMAT : PDF_FORMAT),
      id: document.attachmentId,
      ownerType: 'document',
      ownerId: document.id,
      createdAt: context.getTimestamp(-1, '18:00'),
    }),
  );
  return [...photos, ...documentFiles];
}

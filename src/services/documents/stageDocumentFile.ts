import { attachmentTable } from '../../data/repositories/attachmentRepository';
import { MAX_ATTACHMENT_BYTES, type Attachment } from '../../domain/attachments/attachment';
import { suggestTitle } from '../../domain/documents/documentForm';
import { detectFileType, HEADER_BYTE_COUNT, PDF_MIME_TYPE } from '../../domain/documents/fileType';
import { toTimestamp } from '../../domain/time/timestamp';
import { StorageFullError, UnreadableImageError } from '../../platform/errors';
import type { PickedFile } from '../../platform/FilePicker';
import type { PdfDefect } from '../../platform/pdfViewerProtocol';
import type { PhotoAccessProblem } from '../attachments/requestPhotos';
import { storePhoto } from '../attachments/storePhoto';
import { createId } from '../createId';
import { createAttachmentPath } from '../files/filePaths';
import { removePendingFiles, writePendingFile } from '../files/pendingFiles';
import type { Services } from '../Services';

// A staged file is an unsaved attachment whose file is pending. Its `ownerId` is the future document's id.

export type ImportProblem =
  PdfDefect | 'tooLarge' | 'empty' | 'unsupportedType' | 'unreadable' | 'storageFull' | PhotoAccessProblem;

export type StagingResult =
  | { status: 'staged'; attachment: Attachment; suggestedTitle: string }
  | { status: 'refused'; problem: ImportProblem }
  | { status: 'cancelled' };

class FileRefusedError extends Error {
  override name = 'FileRefusedError';

  constructor(readonly problem: ImportProblem) {
    super(`The picked file was refused with problem ${problem}`);
  }
}

export function getImportProblem(error: unknown): ImportProblem {
  if (error instanceof FileRefusedError) return error.problem;
  if (error instanceof StorageFullError) return 'storageFull';
  return error instanceof UnreadableImageError ? 'damaged' : 'unreadable';
}

async function readHeader({ fileStore }: Services, path: string): Promise<Uint8Array> {
  const reader = await fileStore.openReader(path);
  try {
    return await reader.readChunk(HEADER_BYTE_COUNT);
  } finally {
    await reader.close();
  }
}

/** Keeps a PDF's copy at `path`. An image is re-encoded like any photo, and its copy removed. */
async function stageCopy(services: Services, path: string): Promise<Attachment> {
  const sizeBytes = (await services.fileStore.getSize(path)) ?? 0;
  if (sizeBytes === 0) throw new FileRefusedError('empty');
  if (sizeBytes > MAX_ATTACHMENT_BYTES) throw new FileRefusedError('tooLarge');

  const fileType = detectFileType(await readHeader(services, path));
  if (fileType === null) throw new FileRefusedError('unsupportedType');

  const owner = { ownerType: 'document', ownerId: createId() } as const;
  if (fileType === 'image') {
    const photo = await storePhoto(services, { ...owner, sourceUri: services.fileStore.getUri(path) });
    await removePendingFiles(services, [path]);
    return photo;
  }
  return {
    ...owner,
    id: createId(),
    fileUri: path,
    mimeType: PDF_MIME_TYPE,
    width: null,
    height: null,
    sizeBytes,
    createdAt: toTimestamp(services.clock.getCurrentTime()),
  };
}

async function stagePickedFile(services: Services, file: PickedFile): Promise<Attachment> {
  try {
    // The reported size spares the copy of a huge file. It may be missing, so the copy is measured too.
    if ((file.sizeBytes ?? 0) > MAX_ATTACHMENT_BYTES) throw new FileRefusedError('tooLarge');
    const path = createAttachmentPath(PDF_MIME_TYPE);
    return await writePendingFile(services, path, async () => {
      await services.fileStore.copyFile(file.uri, path);
      return stageCopy(services, path);
    });
  } finally {
    await services.filePicker.releaseFile(file).catch(() => undefined);
  }
}

/** Never rejects. Only the viewer can tell whether a staged PDF opens, so the caller has it check the file. */
export async function pickDocumentFile(services: Services): Promise<StagingResult> {
  try {
    const file = await services.filePicker.pickDocument();
    if (!file) return { status: 'cancelled' };
    const attachment = await stagePickedFile(services, file);
    return { status: 'staged', attachment, suggestedTitle: suggestTitle(file.name) };
  } catch (error) {
    return { status: 'refused', problem: getImportProblem(error) };
  }
}

/** Removes a staged file unless it has been saved. Never rejects: the next launch removes what stays pending. */
export async function discardStagedFile(services: Services, { id, fileUri }: Attachment): Promise<void> {
  const isUnsaved = await services.database
    .runRead(async (sql) => (await attachmentTable.findRecord(sql, id)) === null)
    .catch(() => false);
  if (isUnsaved) await removePendingFiles(services, [fileUri]);
}

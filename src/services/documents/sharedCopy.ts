import type { Attachment } from '../../domain/attachments/attachment';
import type { ShareRequest } from '../../platform/ShareSheet';
import { createTemporaryPath, getFileExtension, TEMPORARY_DIRECTORY } from '../files/filePaths';
import type { Services } from '../Services';

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_NAME_CHARACTER_COUNT = 60;
const FALLBACK_NAME = 'Document';

/** The attachment's random file name, so that deleting a document can find its copies. */
function getDirectoryName({ fileUri }: Attachment): string {
  return fileUri.slice(fileUri.lastIndexOf('/') + 1);
}

function toFileName(title: string, mimeType: string): string {
  const extension = getFileExtension(mimeType.toLowerCase());
  const characters = Array.from(title.replace(/\p{Cc}/gu, ' ').replace(/^[^\p{L}\p{N}]+/u, ''));
  const baseName = characters.slice(0, MAX_NAME_CHARACTER_COUNT).join('').trim() || FALLBACK_NAME;
  return baseName.toLowerCase().endsWith(`.${extension}`) ? baseName : `${baseName}.${extension}`;
}

/** Copies the file under a name made from `title`. The receiver may read it late, so it stays until the next launch. */
export async function createSharedCopy(
  { fileStore }: Services,
  attachment: Attachment,
  title: string,
): Promise<ShareRequest> {
  const { fileUri, mimeType } = attachment;
  const path = createTemporaryPath(toFileName(title, mimeType), getDirectoryName(attachment));
  await fileStore.copyFile(fileStore.getUri(fileUri), path);
  return { path, mimeType, title };
}

/** Never rejects: the next launch empties the temporary directory. */
export function deleteSharedCopies({ fileStore }: Services, attachment: Attachment): Promise<void> {
  return fileStore
    .deleteDirectory(`${TEMPORARY_DIRECTORY}/${getDirectoryName(attachment)}`)
    .catch(() => undefined);
}

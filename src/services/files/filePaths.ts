import { createId } from '../createId';

export const ATTACHMENT_DIRECTORY = 'attachments';
/** Emptied at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['application/pdf', 'pdf'],
]);

export function getFileExtension(mimeType: string): string {
  return EXTENSIONS_BY_MIME_TYPE.get(mimeType) ?? 'bin';
}

/** The name is random, so no record id or imported text ever chooses a path. */
export function createAttachmentPath(mimeType: string): string {
  return `${ATTACHMENT_DIRECTORY}/${createId()}.${getFileExtension(mimeType)}`;
}

export function getThumbnailPath(attachmentPath: string): string {
  return `${attachmentPath}.thumbnail.jpg`;
}

/** Replaces the characters of `fileName` that a file system or a URI would interpret. */
export function createTemporaryPath(fileName: string, directoryName = createId()): string {
  const safeFileName = fileName.replace(/[/\\:*?"<>|#%]|\s|^\.+/g, ' ').trim();
  return `${TEMPORARY_DIRECTORY}/${directoryName}/${safeFileName}`;
}

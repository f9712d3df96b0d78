import { MAX_ATTACHMENT_BYTES } from '../attachments/attachment';
import { BackupError, createRecordError, createRecordReference } from './BackupError';
import { Base64Aligner } from './Base64Aligner';
import type { IntegrityChecker } from './IntegrityChecker';

/** Each `base64` decodes by itself, and may be empty. That of `fileEnd` is the file's last group. */
export type FileChunk =
  | { type: 'fileData'; base64: string; mimeType: string | null }
  | { type: 'fileEnd'; base64: string; id: string };

function createInvalidFileError(detail: string): BackupError {
  return createRecordError('invalidRecord', createRecordReference('attachments', null), detail);
}

/** Validates the files of a backup as they are parsed, and keeps only their sizes. */
export class FileChecker {
  /** A count is null when the base64 is invalid. */
  private readonly byteCountsById = new Map<string, number | null>();
  private aligner = new Base64Aligner();

  addData(base64: string, mimeType: string | null): FileChunk {
    const groups = this.aligner.alignChunk(base64);
    if (this.aligner.byteCount > MAX_ATTACHMENT_BYTES) {
      throw new BackupError({ type: 'limitExceeded' }, `a file exceeds ${MAX_ATTACHMENT_BYTES} bytes`);
    }
    return { type: 'fileData', base64: groups, mimeType };
  }

  finishFile(id: unknown): FileChunk {
    if (typeof id !== 'string' || this.byteCountsById.has(id)) {
      throw createInvalidFileError(`files[].id must be a unique string, received ${JSON.stringify(id)}`);
    }
    const { aligner } = this;
    this.aligner = new Base64Aligner();
    this.byteCountsById.set(id, aligner.isValid ? aligner.byteCount : null);
    return { type: 'fileEnd', base64: aligner.getLastGroup(), id };
  }

  /** Checks that the files are exactly those of the attachments, with their sizes. */
  matchAttachments(checker: IntegrityChecker): void {
    for (const { id, sizeBytes } of checker.listAttachments()) {
      const byteCount = this.byteCountsById.get(id);
      const owner = checker.getOwnerReference(id);
      if (byteCount === undefined) {
        throw createRecordError('missingAttachment', owner, `files has no entry with id ${id}`);
      }
      if (byteCount !== sizeBytes) {
        const detail = `file ${id} must have ${sizeBytes} bytes, received ${byteCount ?? 'invalid base64'}`;
        throw createRecordError('damagedAttachment', owner, detail);
      }
    }
    for (const id of this.byteCountsById.keys()) {
      if (checker.listIds('attachments').has(id)) continue;
      throw createInvalidFileError(`file ${id} has no attachment record`);
    }
  }
}

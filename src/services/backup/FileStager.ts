import { listPendingPaths } from '../../data/repositories/pendingFileRepository';
import { MAX_ATTACHMENT_BYTES, type Attachment } from '../../domain/attachments/attachment';
import { BackupError, createRecordError, createRecordReference } from '../../domain/backup/BackupError';
import { Base64Aligner } from '../../domain/backup/Base64Aligner';
import type { IntegrityChecker } from '../../domain/backup/IntegrityChecker';
import { createAttachmentPath, getFileExtension } from '../files/filePaths';
import { removePendingFiles, writePendingFile } from '../files/pendingFiles';
import type { Services } from '../Services';

interface StagedFile {
  path: string;
  /** Null when the base64 is invalid. */
  byteCount: number | null;
}

const DEFAULT_MIME_TYPE = 'image/jpeg';

/** Writes the files of a backup under new random names, each listed as pending until the import commits. */
export class FileStager {
  private readonly filesById = new Map<string, StagedFile>();
  private readonly writtenPaths = new Set<string>();
  private aligner = new Base64Aligner();
  private currentPath: string | null = null;

  constructor(private readonly services: Services) {}

  listPaths(): string[] {
    return [...this.filesById.values()].map(({ path }) => path);
  }

  getPath(attachmentId: string): string {
    const file = this.filesById.get(attachmentId);
    if (!file) throw new Error(`attachment ${attachmentId} has no staged file`);
    return file.path;
  }

  async addData(base64: string, mimeType: string | null): Promise<void> {
    const groups = this.aligner.alignPiece(base64);
    if (this.aligner.byteCount > MAX_ATTACHMENT_BYTES) {
      throw new BackupError({ type: 'limitExceeded' }, `a file exceeds ${MAX_ATTACHMENT_BYTES} bytes`);
    }
    await this.writeGroups(groups, mimeType ?? DEFAULT_MIME_TYPE);
  }

  async finishFile(id: unknown): Promise<void> {
    if (typeof id !== 'string' || this.filesById.has(id)) {
      const detail = `files[].id must be a unique string, received ${JSON.stringify(id)}`;
      throw createRecordError('invalidRecord', createRecordReference('attachments', null), detail);
    }
    await this.writeGroups(this.aligner.getLastGroup(), DEFAULT_MIME_TYPE);
    const byteCount = this.aligner.isValid ? this.aligner.byteCount : null;
    this.filesById.set(id, { path: this.currentPath ?? '', byteCount });
    this.aligner = new Base64Aligner();
    this.currentPath = null;
  }

  /** Checks that the files are exactly those of the attachments, and complete on disk. */
  async matchAttachments(checker: IntegrityChecker): Promise<void> {
    const unmatchedIds = new Set(this.filesById.keys());
    for (const attachment of checker.listAttachments()) {
      const { id, sizeBytes } = attachment;
      const file = this.filesById.get(id);
      const owner = checker.getOwnerReference(id);
      if (!file) throw createRecordError('missingAttachment', owner, `files has no entry with id ${id}`);
      if (file.byteCount !== sizeBytes) {
        const detail = `file ${id} must have ${sizeBytes} bytes, received ${file.byteCount ?? 'invalid base64'}`;
        throw createRecordError('damagedAttachment', owner, detail);
      }
      await this.correctExtension(file, attachment);
      const storedByteCount = await this.services.fileStore.getSize(file.path);
      if (storedByteCount !== sizeBytes) {
        throw new Error(`${file.path} must have ${sizeBytes} bytes, received ${storedByteCount}`);
      }
      unmatchedIds.delete(id);
    }
    const [unmatchedId] = unmatchedIds;
    if (unmatchedId !== undefined) {
      const detail = `file ${unmatchedId} has no attachment record`;
      throw createRecordError('invalidRecord', createRecordReference('attachments', null), detail);
    }
  }

  /** Removes only files that are still pending, so it is harmless after a commit. Never rejects. */
  async removeFiles(): Promise<void> {
    const pendingPaths = await this.services.database.runRead(listPendingPaths).catch(() => []);
    await removePendingFiles(
      this.services,
      pendingPaths.filter((path) => this.writtenPaths.has(path)),
    );
  }

  private async writeGroups(groups: string, mimeType: string): Promise<void> {
    const { fileStore } = this.services;
    if (groups === '') return;
    if (this.currentPath !== null) return fileStore.appendBase64(this.currentPath, groups);
    this.currentPath = await this.createFile(mimeType, (path) => fileStore.writeBase64(path, groups));
  }

  /** Viewers go by the extension, and a file's data may come before its type is known. */
  private async correctExtension(file: StagedFile, { mimeType }: Attachment): Promise<void> {
    const { fileStore } = this.services;
    const previousPath = file.path;
    if (previousPath.endsWith(`.${getFileExtension(mimeType)}`)) return;
    file.path = await this.createFile(mimeType, (path) =>
      fileStore.copyFile(fileStore.getUri(previousPath), path),
    );
    await removePendingFiles(this.services, [previousPath]);
  }

  private async createFile(mimeType: string, writeFile: (path: string) => Promise<void>): Promise<string> {
    const path = createAttachmentPath(mimeType);
    this.writtenPaths.add(path);
    await writePendingFile(this.services, path, () => writeFile(path));
    return path;
  }
}

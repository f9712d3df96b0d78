import { insertPendingPaths, listPendingPaths } from '../../data/repositories/pendingFileRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import type { FileChunk } from '../../domain/backup/FileChecker';
import { createAttachmentPath, getFileExtension } from '../files/filePaths';
import { removePendingFiles } from '../files/pendingFiles';
import type { Services } from '../Services';

const DEFAULT_MIME_TYPE = 'image/jpeg';
const MAX_SPARE_PATH_COUNT = 100;

/** Writes the files of a backup under new random names, each listed as pending until the import commits. */
export class FileStager {
  private readonly pathsById = new Map<string, string>();
  private readonly listedPaths = new Set<string>();
  private readonly sparePathsByMimeType = new Map<string, string[]>();
  private currentPath: string | null = null;

  constructor(private readonly services: Services) {}

  listPaths(): string[] {
    return [...this.pathsById.values()];
  }

  getPath(attachmentId: string): string {
    const path = this.pathsById.get(attachmentId);
    if (path === undefined) throw new Error(`attachment ${attachmentId} has no staged file`);
    return path;
  }

  async writeChunk(chunk: FileChunk): Promise<void> {
    if (chunk.type === 'fileData') return this.writeGroups(chunk.base64, chunk.mimeType ?? DEFAULT_MIME_TYPE);
    await this.writeGroups(chunk.base64, DEFAULT_MIME_TYPE);
    if (this.currentPath !== null) this.pathsById.set(chunk.id, this.currentPath);
    this.currentPath = null;
  }

  /** Gives each file the extension of its attachment, and checks that it is complete on disk. */
  async finishFiles(attachments: readonly Attachment[]): Promise<void> {
    for (const attachment of attachments) {
      await this.correctExtension(attachment);
      const path = this.getPath(attachment.id);
      const storedByteCount = await this.services.fileStore.getSize(path);
      if (storedByteCount !== attachment.sizeBytes) {
        throw new Error(`${path} must have ${attachment.sizeBytes} bytes, received ${storedByteCount}`);
      }
    }
  }

  /** Removes only files that are still pending, so it is harmless after a commit. Never rejects. */
  async removeFiles(): Promise<void> {
    const pendingPaths = await this.services.database.runRead(listPendingPaths).catch(() => []);
    await removePendingFiles(
      this.services,
      pendingPaths.filter((path) => this.listedPaths.has(path)),
    );
  }

  private async writeGroups(groups: string, mimeType: string): Promise<void> {
    const { fileStore } = this.services;
    if (groups === '') return;
    if (this.currentPath !== null) return fileStore.appendBase64(this.currentPath, groups);
    this.currentPath = await this.createFile(mimeType, (path) => fileStore.writeBase64(path, groups));
  }

  /** Viewers go by the extension, and a file's data may come before its type is known. */
  private async correctExtension({ id, mimeType }: Attachment): Promise<void> {
    const { fileStore } = this.services;
    const previousPath = this.getPath(id);
    if (previousPath.endsWith(`.${getFileExtension(mimeType)}`)) return;
    const correctedPath = await this.createFile(mimeType, (path) =>
      fileStore.copyFile(fileStore.getUri(previousPath), path),
    );
    this.pathsById.set(id, correctedPath);
    await removePendingFiles(this.services, [previousPath]);
  }

  private async createFile(mimeType: string, writeFile: (path: string) => Promise<void>): Promise<string> {
    const path = await this.takePendingPath(mimeType);
    await writeFile(path);
    return path;
  }

  /** Lists paths as pending in growing batches, because a commit for each file would dominate a long import. */
  private async takePendingPath(mimeType: string): Promise<string> {
    const sparePath = this.sparePathsByMimeType.get(mimeType)?.pop();
    if (sparePath !== undefined) return sparePath;

    const path = createAttachmentPath(mimeType);
    const spareCount = Math.min(this.pathsById.size, MAX_SPARE_PATH_COUNT);
    const sparePaths = Array.from({ length: spareCount }, () => createAttachmentPath(mimeType));
    const batch = [path, ...sparePaths];
    for (const batchPath of batch) this.listedPaths.add(batchPath);
    await this.services.database.runTransaction((sql) => insertPendingPaths(sql, batch));
    this.sparePathsByMimeType.set(mimeType, sparePaths);
    return path;
  }
}

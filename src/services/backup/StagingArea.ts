import type { RecordLists } from '../../domain/backup/backupFormat';
import { ContentChecker, type CheckedContent } from '../../domain/backup/ContentChecker';
import type { Services } from '../Services';
import { createWorkingDirectoryPath, deleteWorkingDirectory, readText, writeText } from './fileAccess';
import { FileStager } from './FileStager';
import type { BackupSink } from './readBackup';

/** Holds the content of a backup on disk between its validation and its commit. */
export class StagingArea implements BackupSink {
  readonly directory = createWorkingDirectoryPath();
  readonly checker = new ContentChecker();
  readonly records = this.checker.records;
  readonly files: FileStager;
  batchCount = 0;
  isRemoved = false;

  constructor(private readonly services: Services) {
    this.files = new FileStager(services);
  }

  async storeContent({ batch, fileChunks }: CheckedContent): Promise<void> {
    for (const chunk of fileChunks) await this.files.writeChunk(chunk);
    if (!batch) return;
    await writeText(this.services.fileStore, this.getBatchPath(this.batchCount), JSON.stringify(batch));
    this.batchCount += 1;
  }

  /** Returns records that are ready to be stored. */
  async readBatch(batchIndex: number): Promise<RecordLists> {
    const batch = JSON.parse(
      await readText(this.services.fileStore, this.getBatchPath(batchIndex)),
    ) as RecordLists;
    for (const attachment of batch.attachments) attachment.fileUri = this.files.getPath(attachment.id);
    this.records.inheritDoseUnits(batch);
    return batch;
  }

  /** Removes every file that no record owns. Never rejects. */
  async removeFiles(): Promise<void> {
    this.isRemoved = true;
    await this.files.removeFiles();
    await deleteWorkingDirectory(this.services.fileStore, this.directory);
  }

  private getBatchPath(batchIndex: number): string {
    return `${this.directory}/records-${batchIndex}.json`;
  }
}

import { BackupError } from '../../domain/backup/BackupError';
import type { RecordLists } from '../../domain/backup/backupFormat';
import type { BackupEvent } from '../../domain/backup/BackupParser';
import { RecordCollector } from '../../domain/backup/RecordCollector';
import type { Services } from '../Services';
import { createWorkingDirectoryPath, deleteWorkingDirectory, readText, writeText } from './fileAccess';
import { FileStager } from './FileStager';

/** Holds the content of a backup on disk between its validation and its commit. */
export class StagingArea {
  readonly directory = createWorkingDirectoryPath();
  readonly records = new RecordCollector();
  readonly files: FileStager;
  batchCount = 0;
  isRemoved = false;

  /** Held back, because the rest of the file may show a better cause: another format or a newer schema. */
  private contentError: BackupError | null = null;

  constructor(private readonly services: Services) {
    this.files = new FileStager(services);
  }

  async addEvents(events: readonly BackupEvent[]): Promise<void> {
    if (this.contentError) return;
    try {
      for (const event of events) {
        if (event.type === 'record') this.records.addRecord(event.kind, event.record);
        else if (event.type === 'fileData') await this.files.addData(event.base64, event.mimeType);
        else await this.files.finishFile(event.id);
      }
    } catch (error) {
      if (!(error instanceof BackupError) || error.problem.type === 'limitExceeded') throw error;
      this.contentError = error;
      return;
    }

    const batch = this.records.takeBatch();
    if (!batch) return;
    await writeText(this.services.fileStore, this.getBatchPath(this.batchCount), JSON.stringify(batch));
    this.batchCount += 1;
  }

  /** Call it after the last event of the last part. */
  async checkContent(): Promise<void> {
    if (this.contentError) throw this.contentError;
    this.records.checker.checkReferences();
    await this.files.matchAttachments(this.records.checker);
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

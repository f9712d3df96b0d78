import { BackupError } from './BackupError';
import type { RecordLists } from './backupFormat';
import type { BackupEvent } from './BackupParser';
import { FileChecker, type FileChunk } from './FileChecker';
import { RecordCollector } from './RecordCollector';

/** The valid content of one chunk of a backup. */
export interface CheckedContent {
  batch: RecordLists | null;
  fileChunks: FileChunk[];
}

/** Validates the records and files of a backup, across its parts. It stores nothing. */
export class ContentChecker {
  readonly records = new RecordCollector();
  private readonly files = new FileChecker();

  /** Held back, because the rest of the file may show a better cause: another format or a newer schema. */
  private contentError: BackupError | null = null;

  /** Returns null from the first invalid event on. `checkContent` then throws its cause. */
  checkEvents(events: readonly BackupEvent[]): CheckedContent | null {
    if (this.contentError) return null;
    const fileChunks: FileChunk[] = [];
    try {
      for (const event of events) {
        if (event.type === 'record') this.records.addRecord(event.kind, event.record);
        else if (event.type === 'fileData') fileChunks.push(this.files.addData(event.base64, event.mimeType));
        else fileChunks.push(this.files.finishFile(event.id));
      }
    } catch (error) {
      if (!(error instanceof BackupError) || error.problem.type === 'limitExceeded') throw error;
      this.contentError = error;
      return null;
    }
    return { batch: this.records.takeBatch(), fileChunks };
  }

  /** Call it after the last event of the last part. */
  checkContent(): void {
    if (this.contentError) throw this.contentError;
    this.records.checker.checkReferences();
    this.files.matchAttachments(this.records.checker);
  }
}

import type { Attachment } from '../../domain/attachments/attachment';
import { getBase64Length, type CollectionName } from '../../domain/backup/backupFormat';
import { getRecordedDate } from '../../domain/time/timestamp';
import type { FileStore } from '../../platform/FileStore';
import { createId } from '../createId';
import { createWorkingDirectoryPath, deleteWorkingDirectory, readChunks } from './fileAccess';
import { PartWriter, type PartPreamble, type SectionName } from './PartWriter';
import type { ProgressTracker } from './ProgressTracker';

export interface BackupPart {
  /** A `FileStore` path. */
  path: string;
  sizeBytes: number;
}

/** Keeps the argument list of `String.fromCharCode` far below every engine's limit. */
const BYTES_PER_CALL = 8192;
const BYTES_PER_GROUP = 3;

/** Returns one character for each byte, which is what `btoa` takes. */
function toBinaryString(bytes: Uint8Array): string {
  let text = '';
  for (let index = 0; index < bytes.length; index += BYTES_PER_CALL) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(index, index + BYTES_PER_CALL)) as string;
  }
  return text;
}

/** Writes a backup into a temporary directory, and starts a new part when an element would not fit. */
export class BackupWriter {
  readonly directory = createWorkingDirectoryPath();

  private readonly encoder = new TextEncoder();
  private readonly parts: PartWriter[] = [];

  constructor(
    private readonly fileStore: FileStore,
    private readonly preamble: PartPreamble,
    private readonly maxPartBytes: number,
    /** Puts a number in the first part's name too, which is chosen before the total size is known. */
    private readonly isSplitExpected: boolean,
  ) {}

  async writeRecord(collectionName: CollectionName, json: string): Promise<void> {
    const part = await this.startElement(collectionName, this.encoder.encode(json).length);
    await part.writeText(json);
  }

  async writeFile(
    { id, mimeType, fileUri, sizeBytes }: Attachment,
    progress: ProgressTracker,
  ): Promise<void> {
    const emptyEntry = JSON.stringify({ id, mimeType, base64: '' });
    const part = await this.startElement(
      'files',
      this.encoder.encode(emptyEntry).length + getBase64Length(sizeBytes),
    );
    await part.writeText(emptyEntry.slice(0, -'"}'.length));

    let remainder = '';
    let byteCount = 0;
    await readChunks(this.fileStore, fileUri, async (bytes) => {
      const binaryText = remainder + toBinaryString(bytes);
      const alignedLength = binaryText.length - (binaryText.length % BYTES_PER_GROUP);
      remainder = binaryText.slice(alignedLength);
      byteCount += bytes.length;
      await part.writeText(btoa(binaryText.slice(0, alignedLength)));
      await progress.addWork(bytes.length);
    });
    if (byteCount !== sizeBytes)
      throw new Error(`${fileUri} must have ${sizeBytes} bytes, received ${byteCount}`);
    await part.writeText(`${btoa(remainder)}"}`);
  }

  async finishParts(): Promise<BackupPart[]> {
    if (this.parts.length === 0) await this.openPart();
    const backupId = createId();
    const partCount = this.parts.length;
    for (const [index, part] of this.parts.entries()) {
      await part.finishFile(partCount === 1 ? null : { backupId, partIndex: index + 1, partCount });
    }
    return this.parts.map(({ path, byteCount }) => ({ path, sizeBytes: byteCount }));
  }

  /** Never rejects. */
  async deleteParts(): Promise<void> {
    await Promise.allSettled(this.parts.map((part) => part.closeFile()));
    await deleteWorkingDirectory(this.fileStore, this.directory);
  }

  private async startElement(sectionName: SectionName, byteCount: number): Promise<PartWriter> {
    const lastPart = this.parts.at(-1);
    const part = lastPart?.canHold(byteCount, this.maxPartBytes) ? lastPart : await this.openPart();
    if (!part.canHold(byteCount, this.maxPartBytes)) {
      throw new RangeError(`an element of ${byteCount} bytes exceeds maxPartBytes ${this.maxPartBytes}`);
    }
    part.startElement(sectionName, byteCount);
    return part;
  }

  private async openPart(): Promise<PartWriter> {
    const baseName = `mastlight-backup-${getRecordedDate(this.preamble.exportedAt)}`;
    const suffix = this.isSplitExpected || this.parts.length > 0 ? `-part-${this.parts.length + 1}` : '';
    const path = `${this.directory}/${baseName}${suffix}.json`;
    const part = new PartWriter(path, await this.fileStore.openWriter(path), this.preamble);
    this.parts.push(part);
    return part;
  }
}

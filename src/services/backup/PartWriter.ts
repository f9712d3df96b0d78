import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  COLLECTION_NAMES,
  type CollectionName,
} from '../../domain/backup/backupFormat';
import type { Profile } from '../../domain/profile/profile';
import type { PortableSettings } from '../../domain/settings/settings';
import type { Timestamp } from '../../domain/time/timestamp';
import type { FileWriter } from '../../platform/FileStore';
import { CHUNK_BYTES } from './fileAccess';

export type SectionName = CollectionName | 'files';

/** What every part starts with. */
export interface PartPreamble {
  exportedAt: Timestamp;
  profile: Profile | null;
  settings: PortableSettings;
}

const SECTION_NAMES: readonly SectionName[] = [...COLLECTION_NAMES, 'files'];

/** More than the remaining keys, the brackets and the part's numbers can take. */
const RESERVED_BYTES = 512;

/** Writes the JSON text of one file, with one array element on each line. Sections must come in order. */
export class PartWriter {
  byteCount = 0;

  private readonly encoder = new TextEncoder();
  private bufferedText = '';
  private sectionIndex = -1;
  private isSectionEmpty = true;

  constructor(
    readonly path: string,
    private readonly writer: FileWriter,
    { exportedAt, profile, settings }: PartPreamble,
  ) {
    const records = { profile, settings: { ...settings, schemaVersion: BACKUP_SCHEMA_VERSION } };
    const preamble = { format: BACKUP_FORMAT, schemaVersion: BACKUP_SCHEMA_VERSION, exportedAt, records };
    this.addStructure(JSON.stringify(preamble).slice(0, -'}}'.length));
  }

  canHold(elementByteCount: number, maxPartBytes: number): boolean {
    return this.byteCount + elementByteCount + RESERVED_BYTES <= maxPartBytes;
  }

  /** The element's text must follow through `writeText`, and have `elementByteCount` bytes. */
  startElement(sectionName: SectionName, elementByteCount: number): void {
    this.openSection(sectionName);
    const separator = this.isSectionEmpty ? '\n' : ',\n';
    this.bufferedText += separator;
    this.byteCount += separator.length + elementByteCount;
    this.isSectionEmpty = false;
  }

  async writeText(text: string): Promise<void> {
    this.bufferedText += text;
    if (this.bufferedText.length >= CHUNK_BYTES) await this.flushBuffer();
  }

  /** `lastFields` end the top-level object, since the number of parts is known only then. */
  async finishFile(lastFields: object | null): Promise<void> {
    this.openSection('files');
    this.addStructure(lastFields ? `],${JSON.stringify(lastFields).slice(1)}\n` : ']}\n');
    await this.flushBuffer();
    await this.closeFile();
  }

  closeFile(): Promise<void> {
    return this.writer.close();
  }

  private openSection(sectionName: SectionName): void {
    for (const name of SECTION_NAMES.slice(this.sectionIndex + 1, SECTION_NAMES.indexOf(sectionName) + 1)) {
      const closingText = (this.sectionIndex === -1 ? '' : ']') + (name === 'files' ? '}' : '');
      this.addStructure(`${closingText},\n"${name}":[`);
      this.sectionIndex += 1;
      this.isSectionEmpty = true;
    }
  }

  private addStructure(text: string): void {
    this.bufferedText += text;
    this.byteCount += this.encoder.encode(text).length;
  }

  private async flushBuffer(): Promise<void> {
    const bytes = this.encoder.encode(this.bufferedText);
    this.bufferedText = '';
    await this.writer.writeChunk(bytes);
  }
}

import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  isCollectionName,
  isJsonObject,
  MAX_RECORD_LENGTH,
  type CollectionName,
} from './backupFormat';
import {
  checkCompatibility,
  createFormatError,
  parseHeader,
  type BackupHeader,
  type Envelope,
} from './backupHeader';
import { JsonStreamParser, type JsonPath } from './JsonStreamParser';

/** What a file holds, in its own order and not yet validated. A file entry's data comes before its end. */
export type BackupEvent =
  | { type: 'record'; kind: CollectionName | 'profile' | 'settings'; record: unknown }
  | { type: 'fileData'; base64: string; mimeType: string | null }
  | { type: 'fileEnd'; id: unknown };

const LAYOUT_KEYS: readonly unknown[] = ['schemaVersion', 'exportedAt', 'records', 'files'];

function isFileField(path: JsonPath, fieldName: string): boolean {
  return path.length === 3 && path[0] === 'files' && path[1] === null && path[2] === fieldName;
}

/** Turns the chunks of one backup file into events, and refuses a file whose layout is wrong. */
export class BackupParser {
  private readonly envelope: Envelope = Object.create(null) as Envelope;
  private events: BackupEvent[] = [];
  private mimeType: string | null = null;
  private hasLayoutKey = false;
  private lengthSinceEvent = 0;

  private readonly jsonParser = new JsonStreamParser({
    consumeValue: (path, value) => this.consumeValue(path, value),
    isStreamedString: (path) => isFileField(path, 'base64'),
    consumeStringPrefix: (base64) => this.addFileData(base64),
  });

  parseChunk(bytes: Uint8Array): BackupEvent[] {
    this.events = [];
    try {
      this.lengthSinceEvent += this.jsonParser.writeBytes(bytes);
    } catch (error) {
      throw this.classifyError(error as Error);
    }
    if (this.events.length > 0) this.lengthSinceEvent = 0;
    if (this.lengthSinceEvent > MAX_RECORD_LENGTH) {
      const message = `a value exceeds ${MAX_RECORD_LENGTH} characters`;
      throw this.classifyError(new BackupError({ type: 'limitExceeded' }, message));
    }
    return this.events;
  }

  /** Call it after the last chunk. */
  getHeader(): BackupHeader {
    if (this.jsonParser.isEnded) return parseHeader(this.envelope);
    if (this.resemblesBackup())
      throw new BackupError({ type: 'truncated' }, 'the JSON document is incomplete');
    if (this.jsonParser.hasStarted) throw createFormatError('the JSON document is incomplete');
    throw new BackupError({ type: 'empty' }, 'the file holds no JSON value');
  }

  /** `format` may be the last key, so a failure can come before it. */
  private resemblesBackup(): boolean {
    return (
      this.envelope.format === BACKUP_FORMAT || (this.envelope.format === undefined && this.hasLayoutKey)
    );
  }

  private classifyError(error: Error): BackupError {
    if (error instanceof BackupError && error.problem.type !== 'limitExceeded') return error;
    if (!this.resemblesBackup()) return createFormatError(error.message);
    return error instanceof BackupError ? error : new BackupError({ type: 'damaged' }, error.message);
  }

  private addFileData(base64: string): void {
    this.hasLayoutKey = true;
    if (base64 !== '') this.events.push({ type: 'fileData', base64, mimeType: this.mimeType });
  }

  private consumeValue(path: JsonPath, value: unknown): boolean {
    const [rootKey, key] = path;
    this.hasLayoutKey ||= LAYOUT_KEYS.includes(rootKey);
    if (path.length === 1 && typeof rootKey === 'string') {
      this.envelope[rootKey] = value;
      checkCompatibility(this.envelope);
    } else if (rootKey === 'records') {
      if (path.length === 3 && isCollectionName(key) && path[2] === null) {
        this.events.push({ type: 'record', kind: key, record: value });
        return true;
      }
      if (path.length === 2 && (key === 'profile' || key === 'settings') && value !== null) {
        this.events.push({ type: 'record', kind: key, record: value });
      }
    } else if (rootKey === 'files' && path.length === 2 && key === null) {
      this.events.push({ type: 'fileEnd', id: isJsonObject(value) ? value.id : undefined });
      this.mimeType = null;
      return true;
    } else if (typeof value === 'string') {
      if (isFileField(path, 'mimeType')) this.mimeType = value;
      if (isFileField(path, 'base64')) this.addFileData(value);
    }
    return false;
  }
}

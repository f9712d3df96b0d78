import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FilePicker, PickedFile } from '../../src/platform/FilePicker';

export function toPickedFile(filePath: string): PickedFile {
  return { uri: pathToFileURL(filePath).href, name: basename(filePath), sizeBytes: statSync(filePath).size };
}

export class FakeFilePicker implements FilePicker {
  /** What the next dialog returns; empty is a cancel. */
  nextFiles: PickedFile[] = [];
  saveResult: 'saved' | 'cancelled' = 'saved';
  readonly releasedFiles: PickedFile[] = [];
  readonly savedPaths: string[] = [];

  async pickDocument(): Promise<PickedFile | null> {
    return this.nextFiles[0] ?? null;
  }

  async pickBackupFiles(): Promise<PickedFile[]> {
    return this.nextFiles;
  }

  async releaseFile(file: PickedFile): Promise<void> {
    this.releasedFiles.push(file);
  }

  async saveToDirectory(paths: readonly string[]): Promise<'saved' | 'cancelled'> {
    if (this.saveResult === 'saved') this.savedPaths.push(...paths);
    return this.saveResult;
  }
}

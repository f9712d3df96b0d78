import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { PickedFile } from '../../src/platform/FilePicker';
import { commitImport } from '../../src/services/backup/commitImport';
import { exportBackup, type ExportOptions } from '../../src/services/backup/exportBackup';
import { stageImport } from '../../src/services/backup/stageImport';
import type { Services } from '../../src/services/Services';
import type { TestDevice, TestServices } from '../createTestDevice';
import { toPickedFile } from '../fakes/FakeFilePicker';
import { createTemporaryDirectory } from '../temporaryDirectory';

/** Writes text or bytes as they are, and any other `content` as JSON. */
export function writePickedFile(content: unknown, fileName = 'backup.json'): PickedFile {
  const filePath = join(createTemporaryDirectory(), fileName);
  const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
  writeFileSync(filePath, isRaw ? (content as string | Uint8Array) : JSON.stringify(content));
  return toPickedFile(filePath);
}

export function readPickedFile({ uri }: PickedFile): string {
  return readFileSync(fileURLToPath(uri), 'utf8');
}

/** Copies a file out of the app, as saving or sharing it does. */
export function copyFromDevice({ fileStore }: TestDevice, path: string): PickedFile {
  const filePath = join(createTemporaryDirectory(), basename(path));
  copyFileSync(fileStore.resolvePath(path), filePath);
  return toPickedFile(filePath);
}

export async function exportFiles(services: TestServices, options?: ExportOptions): Promise<PickedFile[]> {
  const { parts } = await exportBackup(services, options);
  return parts.map(({ path }) => copyFromDevice(services, path));
}

export async function importFiles(services: Services, files: readonly PickedFile[]): Promise<void> {
  await commitImport(services, await stageImport(services, files));
}

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readRecordPages } from '../../src/data/repositories/backupRepository';
import { attachmentTable } from '../../src/data/repositories/attachmentRepository';
import { profileTable } from '../../src/data/repositories/profileRepository';
import { readSettings } from '../../src/data/repositories/settingsRepository';
import { COLLECTION_NAMES, mapCollections } from '../../src/domain/backup/backupFormat';
import { getThumbnailPath } from '../../src/services/files/filePaths';
import { removeOrphanFiles } from '../../src/services/files/pendingFiles';
import { openTestServices, type TestDevice, type TestServices } from '../createTestDevice';

export type Snapshot = Awaited<ReturnType<typeof readSnapshot>>;

/** Returns every record. A hash of each attachment's bytes replaces its path, which is local to the device. */
export function readSnapshot({ database, fileStore }: TestServices) {
  return database.runRead(async (sql) => {
    const lists = mapCollections((): Record<string, unknown>[] => []);
    for (const name of COLLECTION_NAMES) {
      await readRecordPages(
        sql,
        name,
        async (records) => void lists[name].push(...records.map((record) => ({ ...record }))),
      );
    }
    const attachments = lists.attachments.map(({ fileUri, ...attachment }): Record<string, unknown> => ({
      ...attachment,
      sha256: createHash('sha256')
        .update(readFileSync(fileStore.resolvePath(fileUri as string)))
        .digest('hex'),
    }));
    const { theme, language } = await readSettings(sql);
    return {
      ...lists,
      attachments,
      profile: await profileTable.findValue(sql),
      settings: { theme, language },
    };
  });
}

/** Returns the stored files that no attachment record owns. */
export async function listOrphanPaths({ database, fileStore }: TestServices): Promise<string[]> {
  const attachments = await database.runRead((sql) => attachmentTable.selectRecords(sql));
  const ownedPaths = new Set(attachments.flatMap(({ fileUri }) => [fileUri, getThumbnailPath(fileUri)]));
  return fileStore.listPaths().filter((path) => !ownedPaths.has(path));
}

/** Does what a launch does before the first screen, and waits for its clean-up. */
export async function relaunchServices(device: TestDevice): Promise<TestServices> {
  const services = await openTestServices(device);
  await removeOrphanFiles(services);
  return services;
}

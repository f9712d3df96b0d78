import type { SqlConnection } from '../../src/platform/DatabaseDriver';
import { StorageFullError } from '../../src/platform/errors';
import type { TestDevice } from '../createTestDevice';

export interface WriteFailure {
  /** The number of writes that still succeed. */
  remainingWriteCount: number;
  /** When true, every later write fails too, the clean-up's included. */
  isPermanent: boolean;
  hasFailed: boolean;
}

const FILE_WRITE_METHODS = [
  'copyFile',
  'writeBase64',
  'appendBase64',
  'openWriter',
  'deleteFile',
  'deleteDirectory',
] as const;

/** Routes every file and database write of `device` through the returned switch. Call it before opening the database. */
export function injectWriteFailure({ fileStore, databaseDriver }: TestDevice): WriteFailure {
  const failure: WriteFailure = { remainingWriteCount: Infinity, isPermanent: false, hasFailed: false };

  function interceptMethod<Target extends object>(target: Target, methodName: keyof Target): void {
    const originalMethod = (target[methodName] as (...parameters: unknown[]) => Promise<unknown>).bind(
      target,
    );
    Object.assign(target, {
      async [methodName](...parameters: unknown[]) {
        // SQLite can always roll back: it has only to forget the uncommitted pages.
        if (parameters[0] === 'ROLLBACK') return originalMethod(...parameters);
        const remainingWriteCount = failure.remainingWriteCount--;
        if (remainingWriteCount === 0 || (remainingWriteCount < 0 && failure.isPermanent)) {
          failure.hasFailed = true;
          throw new StorageFullError(`injected failure of ${String(methodName)}`);
        }
        return originalMethod(...parameters);
      },
    });
  }

  const openWriter = fileStore.openWriter.bind(fileStore);
  fileStore.openWriter = async (path) => {
    const writer = await openWriter(path);
    interceptMethod(writer, 'writeChunk');
    return writer;
  };
  for (const methodName of FILE_WRITE_METHODS) interceptMethod(fileStore, methodName);

  const openDatabase = databaseDriver.openDatabase.bind(databaseDriver);
  databaseDriver.openDatabase = async (key): Promise<SqlConnection> => {
    const connection = await openDatabase(key);
    interceptMethod(connection, 'runStatement');
    interceptMethod(connection, 'executeScript');
    return connection;
  };
  return failure;
}

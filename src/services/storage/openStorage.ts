import { Database } from '../../data/db/Database';
import { migrateDatabase, NewerSchemaError } from '../../data/db/migrateDatabase';
import type { DeviceServices } from '../../platform/DeviceServices';
import { DatabaseUnreadableError, EncryptionUnavailableError, StorageFullError } from '../../platform/errors';
import { ATTACHMENT_DIRECTORY } from '../files/filePaths';
import type { Services } from '../Services';

export class KeyStoreError extends Error {
  override name = 'KeyStoreError';
}

export class KeyLostError extends Error {
  override name = 'KeyLostError';
}

export type StorageFailure =
  | 'encryptionUnavailable'
  | 'keyStoreFailed'
  | 'keyLost'
  | 'databaseUnreadable'
  | 'newerSchema'
  | 'storageFull'
  | 'eraseFailed'
  | 'unexpected';

export function getStorageFailure(error: unknown): StorageFailure {
  if (error instanceof EncryptionUnavailableError) return 'encryptionUnavailable';
  if (error instanceof KeyStoreError) return 'keyStoreFailed';
  if (error instanceof KeyLostError) return 'keyLost';
  if (error instanceof DatabaseUnreadableError) return 'databaseUnreadable';
  if (error instanceof NewerSchemaError) return 'newerSchema';
  if (error instanceof StorageFullError) return 'storageFull';
  return 'unexpected';
}

function throwKeyStoreError(cause: unknown): never {
  throw new KeyStoreError('the secure store refused access to the database key', { cause });
}

async function getDatabaseKey({ databaseDriver, keyStore, fileStore }: DeviceServices): Promise<string> {
  const storedKey = await keyStore.readKey().catch(throwKeyStoreError);
  if (await databaseDriver.hasDatabase()) {
    if (storedKey === null) throw new KeyLostError('a database exists, but the secure store holds no key');
    return storedKey;
  }

  // Without a database, any attachment is left from an interrupted erasure.
  await fileStore.deleteDirectory(ATTACHMENT_DIRECTORY);
  return keyStore.createKey().catch(throwKeyStoreError);
}

/** Opens or creates the encrypted database. A rejection leaves existing files untouched; see `getStorageFailure`. */
export async function openStorage(device: DeviceServices): Promise<Services> {
  const key = await getDatabaseKey(device);
  const database = new Database(await device.databaseDriver.openDatabase(key));
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { ...device, database };
}

import { BlobStore } from './BlobStore';
import { MEMORY_DATABASE_NAME } from './createDatabaseDriver';
import { createMemoryStorage, type TextStorage } from './TextStorage';

/** Where the stand-ins keep their state. */
export interface BrowserStorage {
  databaseName: string;
  blobStore: BlobStore;
  textStorage: TextStorage;
}

export async function openPersistentStorage(): Promise<BrowserStorage> {
  return {
    databaseName: 'mastlight.db',
    blobStore: await BlobStore.openPersistentStore(),
    textStorage: localStorage,
  };
}

export function createTransientStorage(): BrowserStorage {
  return {
    databaseName: MEMORY_DATABASE_NAME,
    blobStore: new BlobStore(),
    textStorage: createMemoryStorage(),
  };
}

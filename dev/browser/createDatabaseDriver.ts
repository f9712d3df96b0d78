import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseDriver, SqlConnection } from '../../src/platform/DatabaseDriver';
import type { TextStorage } from './TextStorage';

export const MEMORY_DATABASE_NAME = ':memory:';
const EXISTENCE_ITEM_NAME = 'hasDatabase';

function toConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (script) => database.execAsync(script),
    async runStatement(statement, parameters = []) {
      await database.runAsync(statement, [...parameters]);
    },
    queryRows: (statement, parameters = []) => database.getAllAsync(statement, [...parameters]),
    // Closing would discard an in-memory database, so the handle stays open until `deleteDatabase`.
    close: () => Promise.resolve(),
  };
}

/** expo-sqlite's browser build has no SQLCipher: the key is ignored and the database is plaintext. */
export function createDatabaseDriver(databaseName: string, storage: TextStorage): DatabaseDriver {
  let database: SQLiteDatabase | undefined;
  return {
    hasDatabase: () => Promise.resolve(storage.getItem(EXISTENCE_ITEM_NAME) !== null),
    async openDatabase() {
      database ??= await openDatabaseAsync(databaseName);
      storage.setItem(EXISTENCE_ITEM_NAME, 'true');
      return toConnection(database);
    },
    async deleteDatabase() {
      await database?.closeAsync();
      database = undefined;
      if (databaseName !== MEMORY_DATABASE_NAME) await deleteDatabaseAsync(databaseName);
      storage.removeItem(EXISTENCE_ITEM_NAME);
    },
  };
}

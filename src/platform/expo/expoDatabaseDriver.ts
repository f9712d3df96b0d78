import { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseDriver, SqlConnection, SqlValue } from '../DatabaseDriver';
import { DatabaseUnreadableError, EncryptionUnavailableError } from '../errors';
import { runFileWrite } from './nativeErrors';
import { getPrivateDirectory, preparePrivateDirectory } from './privateDirectory';
import { deleteIfExists } from './privateFiles';
import { runAsPromise } from './runAsPromise';
import { isUnreadableDatabaseError, rethrowSqliteError } from './sqliteErrors';
import { escapeSqlText, unescapeSqlRow } from './sqlText';

const DATABASE_DIRECTORY_NAME = 'database';
const DATABASE_FILE_NAME = 'mastlight.db';
const KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** By default expo-sqlite reuses a cached connection, which would keep an earlier key. */
const OPEN_OPTIONS = { useNewConnection: true };

/**
 * Without SQLCipher, `PRAGMA key` succeeds and the file stays plaintext. The check uses an in-memory
 * database, because opening a file creates it.
 */
async function assertEncryptionAvailable(): Promise<void> {
  const database = await openDatabaseAsync(':memory:', OPEN_OPTIONS);
  try {
    if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
      throw new EncryptionUnavailableError('PRAGMA cipher_version returned no row: SQLCipher is not linked');
    }
  } finally {
    await database.closeAsync();
  }
}

async function applyKey(database: SQLiteDatabase, key: string): Promise<void> {
  try {
    // A pragma takes no parameters. The x'…' form is a raw key, which skips key derivation.
    await database.execAsync(`PRAGMA key = "x'${key}'"`);
    // A wrong key fails only at the first read.
    await database.getFirstAsync('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    await database.closeAsync();
    if (isUnreadableDatabaseError(error)) {
      throw new DatabaseUnreadableError('database is corrupt or key does not match', { cause: error });
    }
    rethrowSqliteError(error);
  }
}

/** Offers no transaction helper: `withExclusiveTransactionAsync` opens a second connection without the key. */
function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (script) => database.execAsync(script).catch(rethrowSqliteError),
    async runStatement(statement, parameters = []) {
      await database.runAsync(statement, parameters.map(escapeSqlText)).catch(rethrowSqliteError);
    },
    queryRows: <Row>(statement: string, parameters: readonly SqlValue[] = []) =>
      database
        .getAllAsync<Row>(statement, parameters.map(escapeSqlText))
        .then((rows) => rows.map(unescapeSqlRow), rethrowSqliteError),
    close: () => database.closeAsync(),
  };
}

function hasDatabaseFile(): boolean {
  const file = new File(getPrivateDirectory(DATABASE_DIRECTORY_NAME), DATABASE_FILE_NAME);
  // SQLite leaves an empty file when the app stops before the first write.
  return file.exists && file.size > 0;
}

export const expoDatabaseDriver: DatabaseDriver = {
  hasDatabase: () => runAsPromise(hasDatabaseFile),

  async openDatabase(key) {
    if (!KEY_PATTERN.test(key)) {
      throw new DatabaseUnreadableError(
        `key must be 64 hexadecimal digits, received ${key.length} characters`,
      );
    }
    await assertEncryptionAvailable();
    const database = await runFileWrite(() => {
      preparePrivateDirectory();
      const directory = getPrivateDirectory(DATABASE_DIRECTORY_NAME);
      return openDatabaseAsync(DATABASE_FILE_NAME, OPEN_OPTIONS, directory.uri);
    });
    await applyKey(database, key);
    return createConnection(database);
  },

  deleteDatabase: () => runAsPromise(() => deleteIfExists(getPrivateDirectory(DATABASE_DIRECTORY_NAME))),
};

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { DatabaseDriver, SqlConnection, SqlValue } from '../../src/platform/DatabaseDriver';
import { DatabaseUnreadableError } from '../../src/platform/errors';

/** A real encrypted database file, in the SQLCipher 4 format that the phone writes. */
export class NodeDatabaseDriver implements DatabaseDriver {
  readonly filePath: string;

  constructor(private readonly directory: string) {
    this.filePath = join(directory, 'mastlight.db');
  }

  async hasDatabase(): Promise<boolean> {
    return (statSync(this.filePath, { throwIfNoEntry: false })?.size ?? 0) > 0;
  }

  async openDatabase(key: string): Promise<SqlConnection> {
    mkdirSync(this.directory, { recursive: true });
    const database = new SqliteDatabase(this.filePath);
    database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${key}'"`);
    try {
      database.exec('SELECT count(*) FROM sqlite_master');
    } catch (cause) {
      database.close();
      throw new DatabaseUnreadableError(`${this.filePath} is corrupt or has another key`, { cause });
    }
    return {
      executeScript: async (script) => void database.exec(script),
      runStatement: async (statement, parameters = []) => void database.prepare(statement).run(parameters),
      queryRows: async <Row>(statement: string, parameters: readonly SqlValue[] = []) =>
        database.prepare(statement).all(parameters) as Row[],
      close: async () => void database.close(),
    };
  }

  async deleteDatabase(): Promise<void> {
    for (const suffix of ['', '-wal', '-shm']) rmSync(this.filePath + suffix, { force: true });
  }
}

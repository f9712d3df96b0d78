import type { Database } from './Database';
import { CREATE_TABLES } from './migrations/001-createTables';

/** The script at index N takes the schema from version N to N + 1. A released script never changes. */
const MIGRATIONS: readonly string[] = [CREATE_TABLES];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** With expo-sqlite's default of 2,000, each search of a long history would decrypt every page again. */
const PAGE_CACHE_KIB = 16_000;

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

/** Applies the missing migrations, each in its own transaction. Writes nothing to a newer schema. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const storedVersion = await database.runRead(async (sql) => {
    const [row] = await sql.queryRows<{ user_version: number }>('PRAGMA user_version');
    return row?.user_version ?? 0;
  });
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }

  // WAL with FULL synchronisation makes each commit durable with one fsync.
  await database.runRead((sql) =>
    sql.executeScript(
      `PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
       PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
    ),
  );
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((sql) =>
      sql.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

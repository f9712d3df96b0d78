import type { SqlExecutor } from '../../platform/DatabaseDriver';

// A path is pending while no record owns its file: from before the file is written until its record
// commits, and from the record's deletion until the file is removed. Launch removes what is left.

export function insertPendingPaths(sql: SqlExecutor, paths: readonly string[]): Promise<void> {
  return sql.runStatement('INSERT OR IGNORE INTO pendingFiles (path) SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);
}

export function deletePendingPaths(sql: SqlExecutor, paths: readonly string[]): Promise<void> {
  return sql.runStatement('DELETE FROM pendingFiles WHERE path IN (SELECT value FROM json_each(?))', [
    JSON.stringify(paths),
  ]);
}

export async function listPendingPaths(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.queryRows<{ path: string }>('SELECT path FROM pendingFiles');
  return rows.map(({ path }) => path);
}

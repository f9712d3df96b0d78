import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import type { SqlExecutor } from '../../platform/DatabaseDriver';

export async function readSettings(sql: SqlExecutor): Promise<Settings> {
  const rows = await sql.queryRows<{ name: string; value: string }>('SELECT name, value FROM settings');
  const storedSettings = Object.fromEntries(
    rows.map(({ name, value }) => [name, JSON.parse(value) as unknown]),
  );
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function writeSettings(sql: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await sql.runStatement('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}

import { SCHEMA_VERSION } from '../../data/db/migrateDatabase';
import { readSettings, writeSettings } from '../../data/repositories/settingsRepository';
import { THEME_PREFERENCES, type Settings, type ThemePreference } from '../../domain/settings/settings';
import type { DeviceServices } from '../../platform/DeviceServices';
import type { Services } from '../Services';

/** Reads the unencrypted copy of the theme, which serves the screens shown when the database does not open. */
export async function loadLaunchTheme({ preferenceStore }: DeviceServices): Promise<ThemePreference> {
  const storedTheme = await preferenceStore.readPreference('theme').catch(() => null);
  return THEME_PREFERENCES.find((theme) => theme === storedTheme) ?? 'system';
}

/** Reads the settings and refreshes the unencrypted copies. The database is the source, so a failed copy is ignored. */
export async function loadSettings({ database, preferenceStore }: Services): Promise<Settings> {
  const settings = await database.runRead(readSettings);
  void Promise.allSettled([
    preferenceStore.writePreference('theme', settings.theme),
    preferenceStore.writePreference('schemaVersion', String(SCHEMA_VERSION)),
  ]);
  return settings;
}

/** Stores `changes` and resolves to all settings. */
export async function updateSettings(services: Services, changes: Partial<Settings>): Promise<Settings> {
  await services.database.runTransaction((sql) => writeSettings(sql, changes));
  return loadSettings(services);
}

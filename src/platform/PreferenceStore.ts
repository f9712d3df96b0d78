/** The only values that may be stored without encryption. */
export type PreferenceName = 'theme' | 'schemaVersion';

export interface PreferenceStore {
  readPreference(name: PreferenceName): Promise<string | null>;
  writePreference(name: PreferenceName, value: string): Promise<void>;
}

import type { PreferenceName, PreferenceStore } from '../../src/platform/PreferenceStore';

export class FakePreferenceStore implements PreferenceStore {
  readonly values: Partial<Record<PreferenceName, string>> = {};

  async readPreference(name: PreferenceName): Promise<string | null> {
    return this.values[name] ?? null;
  }

  async writePreference(name: PreferenceName, value: string): Promise<void> {
    this.values[name] = value;
  }
}

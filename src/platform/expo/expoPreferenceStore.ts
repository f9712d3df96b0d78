import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PreferenceStore } from '../PreferenceStore';

export const expoPreferenceStore: PreferenceStore = {
  readPreference: (name) => AsyncStorage.getItem(name),
  writePreference: (name, value) => AsyncStorage.setItem(name, value),
};

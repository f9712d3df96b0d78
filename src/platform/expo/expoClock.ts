import { getCalendars } from 'expo-localization';

import type { Clock } from '../Clock';

export const expoClock: Clock = {
  getCurrentTime: () => new Date(),
  // expo-localization asks the system on each call, so it follows a zone change while the app runs.
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
};

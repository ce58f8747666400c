import { getCalendars } from 'expo-localization';

import type { Clock } from '../Clock';

export const expoClock: Clock = {
  getEpochMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

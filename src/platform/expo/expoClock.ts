import { getCalendars } from 'expo-localization';

import type { Clock } from '../Clock';

let intlTimeZone = '';

export const expoClock: Clock = {
  getEpochMs: () => Date.now(),
  getTimeZone() {
    // On iOS, Hermes rejects names such as US/Pacific and Asia/Kolkata until it has resolved them as the default zone.
    // That is slow, so expo-localization is used to detect when it must be repeated.
    if (intlTimeZone !== getCalendars()[0].timeZone)
      intlTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return intlTimeZone;
  },
};

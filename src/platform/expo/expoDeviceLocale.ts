import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../DeviceLocale';

export const expoDeviceLocale: DeviceLocale = {
  getPreferences() {
    const [{ languageTag, regionCode, currencyCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      locale: languageTag,
      regionCode,
      currency: currencyCode,
      uses24HourClock:
        uses24hourClock ?? !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
      // expo-localization numbers weekdays from 1 (Sunday).
      firstWeekday: (firstWeekday ?? 1) - 1,
    };
  },
};

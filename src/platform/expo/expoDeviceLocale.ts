import { Platform } from 'react-native';

import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../DeviceLocale';

export const expoDeviceLocale: DeviceLocale = {
  getPreferences() {
    const [{ languageTag, regionCode, currencyCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      // On iOS, Hermes passes the Intl option calendar: 'gregory' to NSCalendar, which knows only 'gregorian'. Without
      // the extension, which reaches NSLocale, th-TH and fa-IR would show Buddhist and Persian dates.
      locale: Platform.OS === 'ios' ? `${languageTag}-u-ca-gregory` : languageTag,
      regionCode,
      currency: currencyCode,
      uses24HourClock:
        uses24hourClock ?? !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
      // expo-localization numbers weekdays from 1 (Sunday).
      firstWeekday: (firstWeekday ?? 1) - 1,
    };
  },
};

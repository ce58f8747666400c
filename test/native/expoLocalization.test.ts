import { Platform } from 'react-native';

import { getCalendars, getLocales } from 'expo-localization';

import { expoClock } from '../../src/platform/expo/expoClock';
import { expoDeviceLocale } from '../../src/platform/expo/expoDeviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('getTimeZone resolves the default zone through Intl once after each change of the device zone', () => {
  const resolvedOptionsSpy = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  for (const timeZone of ['US/Pacific', 'US/Pacific', 'Asia/Kolkata']) {
    getCalendars.mockReturnValue([{ timeZone }]);
    resolvedOptionsSpy.mockReturnValue({ timeZone });
    expect(expoClock.getTimeZone()).toBe(timeZone);
  }
  expect(resolvedOptionsSpy).toHaveBeenCalledTimes(2);
  resolvedOptionsSpy.mockRestore();
});

test('getPreferences converts firstWeekday to zero-based and passes a null currency through', () => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE', regionCode: 'DE', currencyCode: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: 2 }]);
  expect(expoDeviceLocale.getPreferences()).toEqual({
    locale: expect.stringMatching(/^de-DE/),
    regionCode: 'DE',
    currency: null,
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('getPreferences adds the Gregorian calendar extension to the locale on iOS only', () => {
  getLocales.mockReturnValue([{ languageTag: 'th-TH' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  expect(expoDeviceLocale.getPreferences().locale).toBe(Platform.OS === 'ios' ? 'th-TH-u-ca-gregory' : 'th-TH');
});

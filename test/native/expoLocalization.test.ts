import { Platform } from 'react-native';

import { getCalendars, getLocales } from 'expo-localization';

import { expoClock } from '../../src/platform/expo/expoClock';
import { expoDeviceLocale } from '../../src/platform/expo/expoDeviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('getTimeZone returns the new zone after the device changes it', () => {
  getCalendars
    .mockReturnValueOnce([{ timeZone: 'Pacific/Auckland' }])
    .mockReturnValueOnce([{ timeZone: 'Asia/Kathmandu' }]);
  expect([expoClock.getTimeZone(), expoClock.getTimeZone()]).toEqual(['Pacific/Auckland', 'Asia/Kathmandu']);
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

import { Platform } from 'react-native';

import * as ScreenCapture from 'expo-screen-capture';

import { expoScreenCaptureBlocker } from '../../src/platform/expo/expoScreenCaptureBlocker';

const mockHeldKeys = new Set();

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(async (key) => mockHeldKeys.add(key)),
  allowScreenCaptureAsync: jest.fn(async (key) => mockHeldKeys.delete(key)),
}));

const { setCaptureBlocked } = expoScreenCaptureBlocker;

if (Platform.OS === 'ios') {
  test('setCaptureBlocked toggles the app switcher blur at full intensity', async () => {
    await setCaptureBlocked(true);
    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
    await setCaptureBlocked(false);
    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
    expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
  });
} else {
  test('each setCaptureBlocked(true) replaces the held key, and false releases it', async () => {
    await setCaptureBlocked(true);
    const [firstKey] = mockHeldKeys;
    await Promise.all([setCaptureBlocked(true), setCaptureBlocked(true)]);
    expect(mockHeldKeys.size).toBe(1);
    expect(mockHeldKeys.has(firstKey)).toBe(false);
    await setCaptureBlocked(false);
    expect(mockHeldKeys.size).toBe(0);
  });

  test('a rejected call keeps the earlier block', async () => {
    await setCaptureBlocked(true);
    ScreenCapture.preventScreenCaptureAsync.mockRejectedValueOnce(new Error('Missing activity'));
    await expect(setCaptureBlocked(true)).rejects.toThrow('Missing activity');
    expect(mockHeldKeys.size).toBe(1);
    await setCaptureBlocked(false);
    expect(mockHeldKeys.size).toBe(0);
  });
}

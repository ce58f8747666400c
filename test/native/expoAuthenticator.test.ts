import { Platform } from 'react-native';

import { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { expoAuthenticator } from '../../src/platform/expo/expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
])('isEnrolled with level %s is %s', async (level, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await expoAuthenticator.isEnrolled()).toBe(expectedResult);
});

test('authenticateUser allows the passcode, and cancels an earlier prompt on Android only', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await expoAuthenticator.authenticateUser('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
  expect(cancelAuthenticate).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['passcode_not_set', 'NONE', 'notEnrolled'],
  ['not_enrolled', 'NONE', 'notEnrolled'],
  ['not_enrolled', 'SECRET', 'failure'],
  ['user_cancel', 'SECRET', 'failure'],
  ['lockout', 'NONE', 'failure'],
  ['not_available', 'NONE', 'failure'],
  ['unknown: -1004, User interaction required.', 'NONE', 'failure'],
])('authenticateUser maps the error %s with level %s to %s', async (error, level, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await expoAuthenticator.authenticateUser('Unlock')).toBe(expectedResult);
});

test('authenticateUser rejects when the enrollment query rejects', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'not_enrolled' });
  getEnrolledLevelAsync.mockRejectedValue(new Error('Context lost'));
  await expect(expoAuthenticator.authenticateUser('Unlock')).rejects.toThrow('Context lost');
});

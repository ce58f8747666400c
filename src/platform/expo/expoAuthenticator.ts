import { Platform } from 'react-native';

import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Authenticator } from '../Authenticator';

const NO_PASSCODE_ERRORS: LocalAuthenticationError[] = ['passcode_not_set', 'not_enrolled'];

// isEnrolledAsync is not used because it returns false on a device that has only a passcode.
async function isEnrolled(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const expoAuthenticator: Authenticator = {
  isEnrolled,
  async authenticateUser(promptMessage) {
    // On Android, an earlier call that never settled would make every later call fail with app_cancel.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return 'success';
    // notEnrolled opens the app, so it needs both signals: on iOS the level is NONE after any query error, and
    // not_enrolled refers to biometrics only.
    return NO_PASSCODE_ERRORS.includes(result.error) && !(await isEnrolled()) ? 'notEnrolled' : 'failure';
  },
};

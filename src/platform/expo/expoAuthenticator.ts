import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../Authenticator';

// isEnrolledAsync is not used because it returns false on a device that has only a passcode.
async function isEnrolled(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const expoAuthenticator: Authenticator = {
  isEnrolled,
  async authenticateUser(promptMessage) {
    if (!(await isEnrolled())) return 'notEnrolled';
    return (await authenticateAsync({ promptMessage })).success ? 'success' : 'failure';
  },
};

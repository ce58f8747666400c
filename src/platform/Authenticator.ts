/** `failure` includes cancellation. `notEnrolled` means that the device is known to have no passcode. */
export type AuthenticationResult = 'success' | 'failure' | 'notEnrolled';

export type Authenticator = {
  /** True when the device has a passcode or enrolled biometrics. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt, which changes the lifecycle state while it is open. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
};

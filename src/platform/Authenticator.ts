export type Authenticator = {
  /** True when the device has a passcode or enrolled biometrics. */
  isEnrolled(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<'success' | 'failure' | 'notEnrolled'>;
};

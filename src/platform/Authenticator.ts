export interface Authenticator {
  /** True when the device has a passcode or enrolled biometrics. */
  canAuthenticate(): Promise<boolean>;
  /** `unavailable` means that the device has no passcode or biometrics to check against. */
  authenticateOwner(promptMessage: string): Promise<'authenticated' | 'rejected' | 'unavailable'>;
}

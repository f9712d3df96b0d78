export interface Authenticator {
  /** `unavailable` means that the device has no passcode or biometrics to check against. */
  authenticateOwner(promptMessage: string): Promise<'authenticated' | 'rejected' | 'unavailable'>;
}

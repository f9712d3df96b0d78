import type { Authenticator } from '../../src/platform/Authenticator';

export class FakeAuthenticator implements Authenticator {
  hasPasscode = true;
  isOwnerPresent = true;
  promptCount = 0;

  async authenticateOwner(): Promise<'authenticated' | 'rejected' | 'unavailable'> {
    if (!this.hasPasscode) return 'unavailable';
    this.promptCount += 1;
    return this.isOwnerPresent ? 'authenticated' : 'rejected';
  }
}

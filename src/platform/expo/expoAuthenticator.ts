import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../Authenticator';

/** `isEnrolledAsync` would miss a device that has only a passcode. */
async function canAuthenticate(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const expoAuthenticator: Authenticator = {
  async authenticateOwner(promptMessage) {
    // The error code cannot decide this: `not_available` is also a busy sensor, which must not unlock.
    if (!(await canAuthenticate())) {
      return 'unavailable';
    }
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? 'authenticated' : 'rejected';
  },
};

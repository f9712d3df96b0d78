import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { expoAuthenticator } from '../expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

describe('expoAuthenticator', () => {
  it('accepts the passcode on a device without biometrics', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

    expect(await expoAuthenticator.authenticateOwner('Unlock')).toBe('authenticated');
    expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
  });

  it('is unavailable on a device without a passcode', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

    expect(await expoAuthenticator.authenticateOwner('Unlock')).toBe('unavailable');
  });

  it.each(['user_cancel', 'lockout', 'not_available'] as const)(
    'rejects on %s when a passcode is set',
    async (error) => {
      jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
      jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

      expect(await expoAuthenticator.authenticateOwner('Unlock')).toBe('rejected');
    },
  );
});

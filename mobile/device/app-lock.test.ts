import * as LocalAuthentication from 'expo-local-authentication';

import { deviceAppLock } from './app-lock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const { NONE, SECRET, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;

test.each([
  [BIOMETRIC_STRONG, { success: true }, 'accepted'],
  [SECRET, { success: true }, 'accepted'],
  [SECRET, { success: false, error: 'user_cancel' }, 'rejected'],
  [NONE, { success: false, error: 'not_enrolled' }, 'unavailable'],
])(
  'security level %i with result %j is %s',
  async (level, result, expected) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
    LocalAuthentication.authenticateAsync.mockResolvedValue(result);

    await expect(deviceAppLock.authenticate('Unlock')).resolves.toBe(expected);
  },
);

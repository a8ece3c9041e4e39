import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from '../deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const library = jest.mocked(LocalAuthentication);

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('with security level %s, isAvailable is %s', async (level, isAvailable) => {
  library.getEnrolledLevelAsync.mockResolvedValue(library.SecurityLevel[level]);

  expect(await deviceLock.isAvailable()).toBe(isAvailable);
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
  [{ success: false, error: 'lockout' }, false],
])('with result %j, authenticate resolves %s', async (result, isAuthenticated) => {
  library.authenticateAsync.mockResolvedValue(result);

  expect(await deviceLock.authenticate('Unlock')).toBe(isAuthenticated);
});

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setAppSwitcherProtection(%s) calls the platform’s function', async (isEnabled, names) => {
  await deviceLock.setAppSwitcherProtection(isEnabled);

  expect(ScreenCapture[names[Platform.OS]]).toHaveBeenCalledTimes(1);
});

import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '../types';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  async isAvailable() {
    // isEnrolledAsync covers biometrics only, and would exclude a phone with just a passcode.
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    return securityLevel !== LocalAuthentication.SecurityLevel.NONE;
  },

  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({ promptMessage });
    return result.success;
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android blanks the preview through FLAG_SECURE, which also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};

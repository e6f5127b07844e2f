import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppLock } from '../src/ports';

const MAX_BLUR_INTENSITY = 1;

export const deviceAppLock: AppLock = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE)
      return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'accepted' : 'rejected';
  },

  // Android hides a task's preview only through FLAG_SECURE, which also blocks screenshots.
  hideFromAppSwitcher: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(),

  showInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.disableAppSwitcherProtectionAsync()
      : ScreenCapture.allowScreenCaptureAsync(),
};

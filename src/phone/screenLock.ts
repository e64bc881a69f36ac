import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenLock } from '../device';

const MAX_BLUR_INTENSITY = 1;

export const screenLock: ScreenLock = {
  async authenticate({ prompt, cancel }) {
    // `isEnrolledAsync` covers only biometrics, and is false on a phone with just a code.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    // By default the phone's code is accepted too, so a failed sensor locks nobody out.
    const { success } = await authenticateAsync({ promptMessage: prompt, cancelLabel: cancel });
    return success ? 'granted' : 'denied';
  },
  setPreviewHidden(isHidden) {
    // The library's only means on Android is FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android')
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};

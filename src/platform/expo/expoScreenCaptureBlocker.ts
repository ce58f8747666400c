import { Platform } from 'react-native';

import * as ScreenCapture from 'expo-screen-capture';

import type { ScreenCaptureBlocker } from '../ScreenCaptureBlocker';

export const expoScreenCaptureBlocker: ScreenCaptureBlocker = {
  setCaptureBlocked(isBlocked) {
    if (Platform.OS === 'ios') {
      return isBlocked
        ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isBlocked ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};

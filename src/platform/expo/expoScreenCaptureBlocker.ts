import { Platform } from 'react-native';

import * as ScreenCapture from 'expo-screen-capture';

import { createTaskQueue } from '../../domain/taskQueue';
import type { ScreenCaptureBlocker } from '../ScreenCaptureBlocker';

const MAX_BLUR_INTENSITY = 1;

const enqueueTask = createTaskQueue();
let keyNumber = 0;

function setSwitcherBlur(isBlocked: boolean): Promise<void> {
  return isBlocked
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

// A recreated activity needs FLAG_SECURE again, but the library skips the native call for a key that it already
// holds. Each call therefore acquires a new key before it releases the previous one.
async function setSecureFlag(isBlocked: boolean): Promise<void> {
  const previousKey = `lock-${keyNumber}`;
  if (isBlocked) {
    await ScreenCapture.preventScreenCaptureAsync(`lock-${keyNumber + 1}`);
    keyNumber += 1;
  }
  await ScreenCapture.allowScreenCaptureAsync(previousKey);
}

export const expoScreenCaptureBlocker: ScreenCaptureBlocker = {
  setCaptureBlocked: (isBlocked) =>
    enqueueTask(() => (Platform.OS === 'ios' ? setSwitcherBlur(isBlocked) : setSecureFlag(isBlocked))),
};

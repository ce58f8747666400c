import type { ScreenCaptureBlocker } from '../../src/platform/ScreenCaptureBlocker';

export class FakeScreenCaptureBlocker implements ScreenCaptureBlocker {
  isBlocked = false;

  async setCaptureBlocked(isBlocked: boolean): Promise<void> {
    this.isBlocked = isBlocked;
  }
}

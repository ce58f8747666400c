export type ScreenCaptureBlocker = {
  /** Hides the app's content in the app switcher. */
  setCaptureBlocked(isBlocked: boolean): Promise<void>;
};

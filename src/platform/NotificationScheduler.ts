/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type LocalNotification = { id: string; triggerEpochMs: number; title: string; body: string };

export type NotificationScheduler = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Returns the ids of pending notifications and of delivered ones that are still displayed. */
  listNotificationIds(): Promise<string[]>;
  /** Cancels a pending notification, or dismisses a delivered one. */
  removeNotification(id: string): Promise<void>;
  /**
   * First reports the last tap that no listener received, such as the one that launched the app.
   * Returns the function that removes `listener`.
   */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
  /** Null where exact delivery does not depend on a system setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationScheduler = {
  getPermission(): Promise<NotificationPermission>;
};

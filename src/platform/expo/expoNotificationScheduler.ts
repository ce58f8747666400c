import { getPermissionsAsync } from 'expo-notifications';

import type { NotificationScheduler } from '../NotificationScheduler';

export const expoNotificationScheduler: NotificationScheduler = {
  getPermission: async () => (await getPermissionsAsync()).status,
};

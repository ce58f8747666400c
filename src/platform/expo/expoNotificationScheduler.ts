import { Linking, Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import type { NotificationScheduler } from '../NotificationScheduler';

const CHANNEL_ID = 'reminders';
const EXACT_ALARM_SETTING_API_LEVEL = 31;

// Without a handler, a notification that arrives while the app is in the foreground is not displayed.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel if it is missing, and returns it with the user's changes. Returns null on iOS. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());
}

export const expoNotificationScheduler: NotificationScheduler = {
  async getPermission() {
    const channel = await ensureChannel();
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report `denied` before the first request, so only canAskAgain identifies a refusal.
    if (status !== 'granted') return canAskAgain ? 'undetermined' : 'denied';
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  },
  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true, allowBadge: false } });
  },
  async scheduleNotification({ id, triggerEpochMs, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerEpochMs, channelId: CHANNEL_ID },
    });
  },
  async listNotificationIds() {
    const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
    const deliveredRequests = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
    return [...pendingRequests, ...deliveredRequests].map(({ identifier }) => identifier);
  },
  async removeNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next subscriber would receive the same response.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_SETTING_API_LEVEL ? openExactAlarmSettings : null,
};

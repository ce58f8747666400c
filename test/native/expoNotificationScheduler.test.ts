import { Linking, Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import { expoNotificationScheduler as scheduler } from '../../src/platform/expo/expoNotificationScheduler';

jest.mock('expo-notifications', () => {
  // The adapter reads the API level when it is imported.
  jest.spyOn(jest.requireActual('react-native').Platform, 'Version', 'get').mockReturnValue(34);
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const IS_ANDROID = Platform.OS === 'android';

const createResponse = (identifier) => ({ notification: { request: { identifier } } });

test('a notification is displayed while the app is in the foreground', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldSetBadge: false });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('getPermission maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

test('getPermission is denied on Android when the user has blocked the channel', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.setNotificationChannelAsync.mockResolvedValueOnce({ importance: Notifications.AndroidImportance.NONE });
  expect(await scheduler.getPermission()).toBe(IS_ANDROID ? 'denied' : 'granted');
});

test('requestPermission does not ask for badges', async () => {
  await scheduler.requestPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
});

test('scheduleNotification uses a date trigger and the given id', async () => {
  await scheduler.scheduleNotification({ id: 'a', triggerEpochMs: 1_800_000_000_000, title: 'Reminder', body: '9:00' });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Reminder', body: '9:00', sound: true },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

test('listing and removal cover pending and delivered notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'pending' }]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 'delivered' } }]);
  expect(await scheduler.listNotificationIds()).toEqual(['pending', 'delivered']);

  await scheduler.removeNotification('a');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('a');
});

test('subscribeToTaps reports and clears the retained response and each later one', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('retained'));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const unsubscribe = scheduler.subscribeToTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(createResponse('later'));
  unsubscribe();

  expect(listener.mock.calls).toEqual([['retained'], ['later']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalledTimes(1);
});

if (IS_ANDROID) {
  test('openExactAlarmSettings opens the app’s settings when no activity handles the intent', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockRejectedValue(new Error('Could not launch Intent'));
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await scheduler.openExactAlarmSettings();
    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
} else {
  test('openExactAlarmSettings is null', () => {
    expect(scheduler.openExactAlarmSettings).toBeNull();
  });
}

import type { StoreApi } from 'zustand/vanilla';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../src/platform/NotificationScheduler';
import { createFakeStore, type FakeStorage } from './createFakeStore';

type SchedulerState = {
  permission: NotificationPermission;
  /** The value of `permission` after a request. */
  requestResult: 'granted' | 'denied';
  requestCount: number;
  /** Ordered by `triggerEpochMs`. A notification whose time has passed stays until it is tapped or removed. */
  notifications: LocalNotification[];
  /** The id of the last tapped notification, until a listener receives it. */
  unhandledTapId: string | null;
};

const INITIAL_STATE: SchedulerState = {
  permission: 'undetermined',
  requestResult: 'granted',
  requestCount: 0,
  notifications: [],
  unhandledTapId: null,
};

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly store: StoreApi<SchedulerState>;
  private readonly tapListeners = new Set<(notificationId: string) => void>();
  openExactAlarmSettings: NotificationScheduler['openExactAlarmSettings'] = null;

  constructor(storage?: FakeStorage) {
    this.store = createFakeStore('notifications', INITIAL_STATE, storage);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }

  async requestPermission(): Promise<void> {
    this.store.setState(({ permission, requestResult, requestCount }) => ({
      permission: permission === 'undetermined' ? requestResult : permission,
      requestCount: requestCount + 1,
    }));
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.store.setState(({ notifications }) => ({
      notifications: [...notifications.filter(({ id }) => id !== notification.id), notification].sort(
        (first, second) => first.triggerEpochMs - second.triggerEpochMs,
      ),
    }));
  }

  async listNotificationIds(): Promise<string[]> {
    return this.store.getState().notifications.map(({ id }) => id);
  }

  async removeNotification(id: string): Promise<void> {
    this.store.setState(({ notifications }) => ({ notifications: notifications.filter((other) => other.id !== id) }));
  }

  subscribeToTaps(listener: (notificationId: string) => void): () => void {
    this.tapListeners.add(listener);
    this.dispatchTap();
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification(id: string): void {
    void this.removeNotification(id);
    this.store.setState({ unhandledTapId: id });
    this.dispatchTap();
  }

  private dispatchTap(): void {
    const { unhandledTapId } = this.store.getState();
    if (unhandledTapId === null || this.tapListeners.size === 0) return;
    this.store.setState({ unhandledTapId: null });
    for (const listener of [...this.tapListeners]) listener(unhandledTapId);
  }
}

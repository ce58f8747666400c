import type { StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, NotificationScheduler } from '../../src/platform/NotificationScheduler';
import { createFakeStore, type FakeStorage } from './createFakeStore';

type SchedulerState = { permission: NotificationPermission };

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly store: StoreApi<SchedulerState>;

  constructor(storage?: FakeStorage) {
    this.store = createFakeStore<SchedulerState>('notifications', { permission: 'undetermined' }, storage);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }
}

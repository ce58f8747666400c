import type { Clock } from '../../src/platform/Clock';
import type { FakeStorage } from './createFakeStore';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeClock } from './FakeClock';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakeScreenCaptureBlocker } from './FakeScreenCaptureBlocker';
import { FakeSecretStore } from './FakeSecretStore';

export type SharedFakes = {
  appLifecycle: FakeAppLifecycle;
  authenticator: FakeAuthenticator;
  clock: FakeClock;
  notificationScheduler: FakeNotificationScheduler;
  screenCaptureBlocker: FakeScreenCaptureBlocker;
  secretStore: FakeSecretStore;
};

/** Creates the fakes that run both in the browser and under Node. */
export function createSharedFakes(baseClock: Clock, storage?: FakeStorage): SharedFakes {
  return {
    appLifecycle: new FakeAppLifecycle(),
    authenticator: new FakeAuthenticator(storage),
    clock: new FakeClock(baseClock, storage),
    notificationScheduler: new FakeNotificationScheduler(storage),
    screenCaptureBlocker: new FakeScreenCaptureBlocker(),
    secretStore: new FakeSecretStore(storage),
  };
}

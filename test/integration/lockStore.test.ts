import { getProfile, updateSettings } from '../../src/services/profile';
import { changeLockSetting, trackLifecycle, unlockApp, useLockStore } from '../../src/stores/lockStore';
import { createTestServices } from '../fakes/createTestServices';

let services;
let stopTracking;

async function readLockState() {
  const { lockEnabled } = (await getProfile(services)).settings;
  return { lockEnabled, isAuthenticated: useLockStore.getState().isAuthenticated };
}

beforeEach(async () => {
  services = await createTestServices();
  await updateSettings(services, { lockEnabled: true });
  stopTracking = trackLifecycle(services);
});

afterEach(() => stopTracking());

test('a rejecting authenticator neither unlocks the app nor disables the lock', async () => {
  jest.spyOn(services.authenticator, 'authenticateUser').mockRejectedValue(new Error('No activity'));
  await unlockApp(services);
  expect(await changeLockSetting(services, false)).toBe(false);
  expect(await readLockState()).toEqual({ lockEnabled: true, isAuthenticated: false });
});

test('without a passcode the app opens even when lockEnabled cannot be written', async () => {
  services.authenticator.store.setState({ result: 'notEnrolled' });
  jest.spyOn(services.repository, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
  await unlockApp(services);
  expect(await readLockState()).toEqual({ lockEnabled: true, isAuthenticated: true });
});

test('without a passcode the lock can be disabled but not enabled', async () => {
  services.authenticator.store.setState({ result: 'notEnrolled' });
  expect(await changeLockSetting(services, false)).toBe(true);
  expect(await changeLockSetting(services, true)).toBe(false);
  expect(await readLockState()).toMatchObject({ lockEnabled: false });
});

test('authentication does not survive a remount in the same JavaScript runtime', async () => {
  await unlockApp(services);
  expect(await readLockState()).toMatchObject({ isAuthenticated: true });
  stopTracking();
  stopTracking = trackLifecycle(services);
  expect(await readLockState()).toMatchObject({ isAuthenticated: false });
});

test('the timeout counts uptime when the clock shows no elapsed time', async () => {
  await unlockApp(services);
  services.appLifecycle.emitState('background');
  services.appLifecycle.uptimeMs += 61_000;
  services.appLifecycle.emitState('active');
  expect(await readLockState()).toMatchObject({ isAuthenticated: false });
});

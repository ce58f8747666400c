import { create } from 'zustand';

import { INITIAL_LOCK_STATE, reduceLockState, type LockEvent } from '../domain/lock/lockState';
import type { LifecycleState } from '../platform/AppLifecycle';
import type { AuthenticationResult } from '../platform/Authenticator';
import { updateSettings } from '../services/profile';
import type { Services } from '../services/Services';
import { showDialog } from './dialogStore';
import { showErrorToast } from './toastStore';

export const NO_PASSCODE_MESSAGE = 'Set a passcode in your phone’s settings to use the lock.';

export const useLockStore = create(() => INITIAL_LOCK_STATE);

function dispatchLockEvent({ clock, appLifecycle }: Services, event: LockEvent): void {
  const now = { epochMs: clock.getEpochMs(), uptimeMs: appLifecycle.getUptimeMs() };
  useLockStore.setState((state) => reduceLockState(state, event, now));
}

/** Feeds lifecycle changes to the store. The returned function stops that and ends the authenticated session. */
export function trackLifecycle(services: Services): () => void {
  const dispatchState = (state: LifecycleState): void =>
    dispatchLockEvent(services, { type: state === 'active' ? 'activated' : 'deactivated' });
  dispatchState(services.appLifecycle.getState());
  const unsubscribe = services.appLifecycle.subscribeToState(dispatchState);
  return () => {
    unsubscribe();
    useLockStore.setState(INITIAL_LOCK_STATE);
  };
}

/** A rejection of the authenticator counts as `failure`. */
async function runPrompt(services: Services, promptMessage: string): Promise<AuthenticationResult> {
  dispatchLockEvent(services, { type: 'promptOpened' });
  const result = await services.authenticator.authenticateUser(promptMessage).catch(() => 'failure' as const);
  dispatchLockEvent(services, { type: 'promptClosed', isAccessGranted: result !== 'failure' });
  return result;
}

/** No prompt can succeed on a device without a passcode, so there the app opens and the lock is disabled. */
export async function unlockApp(services: Services): Promise<void> {
  if ((await runPrompt(services, 'Unlock Evenkeel')) !== 'notEnrolled') return;
  void showDialog({
    title: 'App lock is off',
    message:
      'This phone no longer has a passcode, so anyone who holds it can open Evenkeel. Set a passcode in your phone’s settings, then turn App lock on under More.',
    actions: [],
    cancelLabel: 'OK',
  });
  // After a failed write the app is still open, and the next unlock writes the setting again.
  await updateSettings(services, { lockEnabled: false }).catch(() => undefined);
}

/** Stores `lockEnabled` after a successful prompt, and otherwise shows the reason. Returns whether it was stored. */
export async function changeLockSetting(services: Services, lockEnabled: boolean): Promise<boolean> {
  const result = await runPrompt(services, lockEnabled ? 'Turn on App lock' : 'Turn off App lock');
  if (result === 'failure') {
    showErrorToast(`Your phone didn’t confirm it’s you, so App lock is still ${lockEnabled ? 'off' : 'on'}.`);
    return false;
  }
  if (result === 'notEnrolled' && lockEnabled) {
    showErrorToast(NO_PASSCODE_MESSAGE);
    return false;
  }
  await updateSettings(services, { lockEnabled });
  return true;
}

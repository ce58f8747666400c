// Controls of the fake authenticator, lifecycle and notification scheduler.
import type { Page } from '@playwright/test';

import type { LifecycleState } from '../../../src/platform/AppLifecycle';
import type { AuthenticationResult } from '../../../src/platform/Authenticator';
import type { NotificationPermission } from '../../../src/platform/NotificationScheduler';

export function setAuthenticationResult(page: Page, result: AuthenticationResult | 'manual') {
  return page.evaluate(
    (value) => void window.evenkeelDev.adapters.authenticator.store.setState({ result: value }),
    result,
  );
}

export function answerPrompt(page: Page, result: AuthenticationResult) {
  return page.evaluate((value) => window.evenkeelDev.adapters.authenticator.answerPrompt(value), result);
}

export async function waitForPrompt(page: Page) {
  await page.waitForFunction(
    () => window.evenkeelDev.adapters.authenticator.promptStore.getState().resolvePrompt !== null,
  );
}

export function emitLifecycleState(page: Page, state: LifecycleState) {
  return page.evaluate((value) => window.evenkeelDev.adapters.appLifecycle.emitState(value), state);
}

export function simulateBackground(page: Page, durationSeconds: number) {
  return page.evaluate((value) => window.evenkeelDev.simulateBackground(value), durationSeconds);
}

export function setSchedulerState(
  page: Page,
  state: { permission?: NotificationPermission; requestResult?: 'granted' | 'denied' },
) {
  return page.evaluate((value) => void window.evenkeelDev.adapters.notificationScheduler.store.setState(value), state);
}

export function getSchedulerState(page: Page) {
  return page.evaluate(() => window.evenkeelDev.adapters.notificationScheduler.store.getState());
}

export async function tapFirstNotification(page: Page) {
  const idHandle = await page.waitForFunction(
    () => window.evenkeelDev.adapters.notificationScheduler.store.getState().notifications[0]?.id,
  );
  await idHandle.evaluate((id) => window.evenkeelDev.adapters.notificationScheduler.tapNotification(id as string));
}

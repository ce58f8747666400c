import type { Page } from '@playwright/test';

import { getPrintServerPort } from '../../dev/server/ports';
import { createTestImage } from '../fakes/recordBuilders';
import type { AppDriver } from './support/AppDriver';
import {
  answerPrompt,
  emitLifecycleState,
  getSchedulerState,
  setAuthenticationResult,
  simulateBackground,
  waitForPrompt,
} from './support/deviceControls';
import { expect, test } from './support/fixtures';

function isCaptureBlocked(page: Page) {
  return page.evaluate(() => window.evenkeelDev.adapters.screenCaptureBlocker.isBlocked);
}

/** Unlock must be the only control that assistive technology can reach. */
async function expectLocked(app: AppDriver) {
  await expect(app.findControl('Unlock')).toBeVisible();
  await expect(app.findControl(/./).or(app.findByRole('textbox'))).toHaveCount(1);
}

async function openLockOffer(app: AppDriver) {
  await app.launchApp('fresh');
  await app.tapControls('I understand and accept');
  await app.fillField('Your name', 'Sam');
  await app.fillField('Other parent’s name', 'Jordan');
  await app.fillField('Child’s name', 'Mia');
  await app.tapControls('Continue');
}

test('first run enables the lock only after a successful prompt', async ({ app, page }) => {
  await openLockOffer(app);
  await setAuthenticationResult(page, 'failure');
  await app.tapControls('Turn on App lock');
  await expect(app.findByRole('alert')).toContainText('App lock is still off');

  await setAuthenticationResult(page, 'success');
  await app.tapControls('Dismiss', 'Turn on App lock', 'More');
  await expect(app.findControl('App lock')).toBeChecked();
});

test('without a passcode the toggle is disabled and explained, until a passcode is set', async ({ app, page }) => {
  await app.launchApp();
  await setAuthenticationResult(page, 'notEnrolled');
  await app.tapControls('More');
  await expect(app.findControl('App lock')).toBeDisabled();
  await app.expectTexts(/^Set a passcode/);

  await setAuthenticationResult(page, 'failure');
  await simulateBackground(page, 120);
  await expect(app.findControl('App lock')).toBeEnabled();
});

test.describe('with the lock on', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchApp();
    await app.tapControls('More', 'App lock');
    await expect(app.findControl('App lock')).toBeChecked();
    await setAuthenticationResult(page, 'failure');
  });

  test('acceptance 12: offline, a resume after 61 s prompts, and after unlocking every tab works', async ({
    app,
    page,
    context,
    baseURL,
  }) => {
    // On a phone, images and printing are local. Here two loopback servers provide them, so they bypass offline mode.
    const printServerPort = getPrintServerPort(Number(new URL(baseURL as string).port));
    await context.route(
      (url) => url.href.startsWith(`${baseURL}/assets`) || url.host === `127.0.0.1:${printServerPort}`,
      async (route) => route.fulfill({ response: await route.fetch() }),
    );
    await context.setOffline(true);
    await setAuthenticationResult(page, 'manual');
    await simulateBackground(page, 61);
    await waitForPrompt(page);
    await expectLocked(app);
    await answerPrompt(page, 'success');

    await app.tapControls('Log', 'New entry', /^Note /);
    await app.fillField('Title', 'Written offline');
    await app.tapControls('Save note');
    await app.expectScreen('Log');

    await app.tapControls('Schedule', 'Pattern', 'Save pattern');
    await expect(app.findControl(/January 15.*(Sam|Jordan)/)).toBeVisible();

    await app.tapControls('Money', 'New expense', 'Medical');
    await app.fillField('Amount', '100');
    await app.tapControls('Save expense');
    await app.expectTexts('Jordan owes you', '$50.00');

    await app.tapControls('More', /^Court dates/, 'Add a court date', '2 hours', 'Save court date');
    await app.expectScreen('Court dates');
    await expect.poll(async () => (await getSchedulerState(page)).notifications).toHaveLength(1);

    await app.tapControls('Back', /^Export/, 'Generate PDF');
    await expect(app.findByRole('img', 'Page 1').locator('canvas')).toBeVisible({ timeout: 120_000 });

    await app.tapControls('Back', 'Back', 'Dashboard', /^Written offline/);
    await app.expectScreen('Note');
  });

  test('the app locks at launch and after 61 s, but not after 30 s', async ({ app, page }) => {
    await simulateBackground(page, 30);
    await app.expectScreen('More');
    await simulateBackground(page, 61);
    await expectLocked(app);

    await setAuthenticationResult(page, 'success');
    await app.tapControls('Unlock');
    await app.expectScreen('More');
    await setAuthenticationResult(page, 'failure');
    await app.restartApp();
    await expectLocked(app);
  });

  test('the app locks when the clock is set back in the background', async ({ app, page }) => {
    await simulateBackground(page, -3600);
    await expectLocked(app);
  });

  test('a form is unchanged after a failed and then a successful unlock', async ({ app, page }) => {
    await app.tapControls('Log', 'New entry', /^Note /);
    await app.fillField('Title', 'Half a sente');
    await simulateBackground(page, 61);
    await app.expectTexts('Still locked. Tap Unlock to try again.');
    await page.keyboard.type('typed while locked');
    await app.tapControls('Unlock');
    await expectLocked(app);

    await setAuthenticationResult(page, 'success');
    await app.tapControls('Unlock');
    await expect(app.findByRole('textbox', 'Title')).toHaveValue('Half a sente');
    // A remounted form would show this notice.
    await expect(app.findByText('Draft restored')).toHaveCount(0);
  });

  test('the cover precedes the resume, and the lock hides every pixel of a sheet, a photo and a dialog', async ({
    app,
    page,
  }) => {
    async function captureLockCycle() {
      await setAuthenticationResult(page, 'manual');
      await emitLifecycleState(page, 'inactive');
      await expect(app.findByRole('img', 'Evenkeel logo')).toHaveJSProperty('complete', true);
      await expect(app.findControl(/./)).toHaveCount(0);
      const coverImage = await page.screenshot({ animations: 'disabled' });
      const coverElement = await page.getByTestId('lock-screen').elementHandle();

      await simulateBackground(page, 61);
      await waitForPrompt(page);
      await expectLocked(app);
      // The same element stayed in the document, so no frame was drawn without it.
      expect(await coverElement?.evaluate((element) => element.isConnected)).toBe(true);
      const lockImage = await page.screenshot({ animations: 'disabled' });
      await answerPrompt(page, 'success');
      return Buffer.concat([coverImage, lockImage]);
    }
    const expectedImages = await captureLockCycle();
    const expectSameImages = async () => expect((await captureLockCycle()).equals(expectedImages)).toBe(true);

    await app.tapControls('Log', 'New entry');
    await app.findByRole('dialog').waitFor();
    await expectSameImages();

    await app.tapControls(/^Note /);
    await app.fillField('Title', 'Evidence');
    await app.tapControls('Add a photo or file');
    await app.pickFiles(/^Photo library/, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await createTestImage() });
    await app.tapControls('Open a.jpg');
    await app.findControl('Zoom in').waitFor();
    await expectSameImages();

    await app.tapControls('Back', 'Save note', /^Evidence/, 'Delete entry');
    await app.findByRole('alertdialog').waitFor();
    await expectSameImages();
    await expect(app.findByRole('alertdialog')).toBeVisible();
  });

  test('turning the lock off needs a successful prompt and ends the capture block', async ({ app, page }) => {
    await app.tapControls('App lock');
    await expect(app.findByRole('alert')).toContainText('App lock is still on');
    await expect(app.findControl('App lock')).toBeChecked();
    expect(await isCaptureBlocked(page)).toBe(true);

    await setAuthenticationResult(page, 'success');
    await app.tapControls('App lock');
    await expect(app.findControl('App lock')).not.toBeChecked();
    await expect.poll(() => isCaptureBlocked(page)).toBe(false);
  });

  test('after the passcode is removed, the app opens and says that the lock is off', async ({ app, page }) => {
    await setAuthenticationResult(page, 'notEnrolled');
    await app.restartApp();
    await expect(app.findByRole('alertdialog', 'App lock is off')).toBeVisible();
    await app.tapControls('OK', 'More');
    await expect(app.findControl('App lock')).not.toBeChecked();
  });
});

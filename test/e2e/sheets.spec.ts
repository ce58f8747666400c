import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' }, hasTouch: true });

async function tapControlTwice(app: AppDriver, name: RegExp) {
  const control = app.findControl(name);
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const tapCenter = () => app.page.touchscreen.tap(x + width / 2, y + height / 2);
  await tapCenter();
  await app.page.waitForTimeout(90);
  await tapCenter();
}

test('a double tap on a menu item does not reach another item of the closing sheet', async ({ app, page }) => {
  await app.launchApp();
  await app.tapControls('Log', 'New entry');
  await tapControlTwice(app, /^Note /);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.expectScreen('New note');
});

import { createHash } from 'node:crypto';

import { createTestImage } from '../fakes/recordBuilders';
import { expect, test } from './support/fixtures';

async function createPhoto() {
  return { name: 'bruise.jpg', mimeType: 'image/jpeg', buffer: await createTestImage(1200, 900) };
}

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.tapControls('Log', 'New entry', /^Note /);
  await app.fillField('Title', 'Evidence');
  await app.tapControls('Add a photo or file');
});

test('acceptance 9: denied photo access is explained, and the entry still saves', async ({ app }) => {
  await app.setConditions({ isLibraryDenied: true });
  await app.tapControls(/^Photo library/);
  await app.expectTexts('Photo access is off', /open Settings, choose Evenkeel, then Photos/, 'Use the camera');
  await app.tapControls('Not now', 'Save note');
  await expect(app.findByRole('button', /^Evidence/)).toBeVisible();
});

test('a draft and its attachment return after the process is killed', async ({ app }) => {
  const photo = await createPhoto();
  await app.pickFiles(/^Photo library/, photo);
  await expect(app.findControl('Open bruise.jpg').locator('img')).toBeVisible();
  await app.tapControls('Back', 'Dashboard');
  await app.restartApp();

  await app.tapControls(/^New note.*Draft/);
  await app.expectTexts('Draft restored');
  await app.tapControls('Save note', /^Evidence/, 'Open bruise.jpg');
  const image = app.findByRole('img', 'bruise.jpg');
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await app.tapControls('Zoom in');
  await expect.poll(async () => (await image.boundingBox())?.width).toBe(780);
  await app.tapControls('File details');
  await app.expectTexts(createHash('sha256').update(photo.buffer).digest('hex'));
});

test('discarding a draft deletes its files', async ({ app, page }) => {
  await app.pickFiles(/^Camera/, await createPhoto());
  await app.findControl('Open bruise.jpg').waitFor();
  await app.tapControls('Back', 'New entry', /^Note /, 'Discard draft', 'Discard');
  await expect(app.findByRole('textbox', 'Title')).toHaveValue('');
  await expect.poll(() => page.evaluate(() => window.evenkeelDev.adapters.fileStore.listAllPaths())).toEqual([]);
});

test('with full storage, an error toast appears and the entry saves without the file', async ({ app }) => {
  await app.setConditions({ isDiskFull: true });
  await app.pickFiles(/^Photo library/, await createPhoto());
  await expect(app.findByRole('alert')).toContainText('storage is full');
  await app.tapControls('Save note', /^Evidence/);
  await app.expectScreen('Note');
  await expect(app.findByText('Attachments')).toHaveCount(0);
});

test('a removed file stays reachable from History until it is erased', async ({ app, page }) => {
  await app.pickFiles(/^Files/, { name: 'voice: memo.m4a', mimeType: 'audio/mp4', buffer: Buffer.from('audio') });
  await app.findControl('Open voice: memo.m4a').waitFor();
  await app.tapControls('Save note', /^Evidence/, 'Edit', 'Remove voice: memo.m4a', 'Save note');
  await app.tapControls(/^Edited.*Removed voice/, 'Open voice: memo.m4a', 'Open or share');
  await expect
    .poll(() =>
      page.evaluate(() => window.evenkeelDev.adapters.shareSheet.store.getState().files.map((file) => file.fileName)),
    )
    .toEqual(['voice_ memo.m4a']);

  await app.tapControls('Erase file', 'Erase');
  await app.expectTexts(/^Erased Jan 15, 2027/, createHash('sha256').update('audio').digest('hex'));
  await app.tapControls('Back');
  await expect.poll(() => page.evaluate(() => window.evenkeelDev.adapters.fileStore.listAllPaths())).toEqual([]);
});

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import type { Tour } from './tours/Tour';

const TOURS_DIRECTORY = join(__dirname, 'tours');
const loadModule = createRequire(__filename);

/** Extends each name to the limit of 40 characters. Every name keeps its first word. */
function lengthenNames(page: Page) {
  return page.evaluate(async () => {
    const { recordServices, getServices, getProfile } = window.evenkeelDev;
    for (const person of (await getProfile()).people) {
      const name = `${person.name} Wolfeschlegelsteinhausen-Bergerdorffson`.slice(0, 40);
      await recordServices.saveRecord(getServices(), 'person', { id: person.id, fields: { ...person, name } });
    }
  });
}

test.describe('every screen and sheet has no axe violation and no horizontal overflow', () => {
  test.describe.configure({ timeout: 900_000 });

  for (const fileName of readdirSync(TOURS_DIRECTORY).filter((name) => name !== 'Tour.ts')) {
    const area = basename(fileName, '.ts');
    const visitScreens: Tour = loadModule(join(TOURS_DIRECTORY, fileName)).visitScreens;

    for (const state of ['empty', 'demo'] as const) {
      test(`tour ${area} ${state}`, async ({ app, page }) => {
        await app.launchApp(state);
        // Screenshots keep the short names, which show the usual layout.
        if (state === 'demo' && !process.env.SCREENSHOT_DIRECTORY) await lengthenNames(page);
        await visitScreens(app, (name) => inspectScreen(page, `${area}-${state}-${name}`), state === 'demo');
      });
    }
  }

  test('tour first run', async ({ app, page }) => {
    await app.launchApp('fresh');
    await inspectScreen(page, 'first-run-disclaimer');
    await app.tapControls('I understand and accept', 'Continue');
    await inspectScreen(page, 'first-run-family');
    await app.fillField('Your name', 'Sam');
    await app.fillField('Other parent’s name', 'Jordan');
    await app.fillField('Child’s name', 'Mia');
    await app.tapControls('Continue');
    await app.findControl('Not now').waitFor();
    await inspectScreen(page, 'first-run-lock');
  });
});

import { readFile } from 'node:fs/promises';

import { expect, type FileChooser, type Page } from '@playwright/test';

import type { EntityType, InputOf } from '../../../src/domain/records';

type Name = string | RegExp;

/** A Friday. The clock runs on from here. */
const DEFAULT_NOW = '2027-01-15T18:30:00-06:00';

/** Operates the app by accessible names, as a user does. A string name must match exactly. */
export class AppDriver {
  readonly page: Page;
  tapCount = 0;

  constructor(page: Page) {
    this.page = page;
  }

  /** `empty` has finished first run with Sam, Jordan, Mia and Leo. `demo` adds 18 months of records. */
  async launchApp(state: 'fresh' | 'empty' | 'demo' = 'empty', now = DEFAULT_NOW) {
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.evenkeelDev.isOpen());
    await this.setClock(now);
    if (state === 'fresh') return;
    await this.page.evaluate(
      (isDemo) => (isDemo ? window.evenkeelDev.loadDemoData() : window.evenkeelDev.completeFirstRun()),
      state === 'demo',
    );
    await this.expectScreen('Dashboard');
  }

  /** Simulates a killed process. */
  async restartApp() {
    await this.page.reload();
    await this.page.waitForFunction(() => window.evenkeelDev.isOpen());
  }

  async setClock(instant: string) {
    await this.page.evaluate((value) => {
      const { clock, appLifecycle } = window.evenkeelDev.adapters;
      clock.setInstant(value);
      appLifecycle.emitState('active');
    }, instant);
  }

  async setConditions(conditions: Record<string, boolean>) {
    await this.page.evaluate((state) => window.evenkeelDev.deviceConditions.setState(state), conditions);
  }

  /** Saves records through the write path, without the screens, and returns their ids. */
  seedRecords<Type extends EntityType>(entityType: Type, fieldsList: InputOf<Type>[]) {
    return this.page.evaluate(
      async ({ type, list }) => {
        const { recordServices, getServices } = window.evenkeelDev;
        const records = await Promise.all(
          list.map((fields) => recordServices.saveRecord(getServices(), type, { id: crypto.randomUUID(), fields })),
        );
        return records.map((record) => record.id);
      },
      { type: entityType as EntityType, list: fieldsList as InputOf<EntityType>[] },
    );
  }

  /** Ignores elements on covered screens and behind a sheet or dialog. */
  findByRole(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole('main').getByRole(role, { name, exact: true });
  }

  findByText(text: Name) {
    return this.page
      .getByRole('main')
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  findControl(name: Name) {
    const roles = ['radio', 'checkbox', 'switch', 'tab'] as const;
    return roles.reduce((locator, role) => locator.or(this.findByRole(role, name)), this.findByRole('button', name));
  }

  /** Taps each named button, chip, switch or tab in turn. */
  async tapControls(...names: Name[]) {
    for (const name of names) {
      await this.findControl(name).click();
      this.tapCount += 1;
    }
  }

  /** Fills a text field, or a date field with `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`. */
  async fillField(label: Name, value: string) {
    await this.findByRole('textbox', label).or(this.findByRole('searchbox', label)).fill(value);
  }

  /** Taps the control that opens a file picker, and picks `files`. */
  async pickFiles(controlName: Name, files: Parameters<FileChooser['setFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapControls(controlName)]);
    await chooser.setFiles(files);
  }

  /** Taps the control that saves a file, and returns the file. */
  async downloadFile(controlName: Name) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 120_000 }),
      this.tapControls(controlName),
    ]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async expectScreen(title: Name) {
    await expect(
      this.page.getByRole('main').getByRole('heading', { level: 1, name: title, exact: true }),
    ).toBeVisible();
  }

  async expectTexts(...texts: Name[]) {
    for (const text of texts) await expect(this.findByText(text).first()).toBeVisible();
  }
}

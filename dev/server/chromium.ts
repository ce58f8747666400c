import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser } from '@playwright/test';

import type { PageLayout } from '../../src/domain/reports/pageLayout';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const MISSING_CHROMIUM_MESSAGE =
  'PDF export in the browser needs Chromium. Put it on PATH or set CHROMIUM_PATH, then restart npm run dev.';

export function findChromiumPath(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  return candidates.find((path) => existsSync(path));
}

export async function launchChromium(): Promise<Browser> {
  const executablePath = findChromiumPath();
  if (!executablePath) throw new Error(MISSING_CHROMIUM_MESSAGE);
  return chromium.launch({ executablePath });
}

/** Prints without scripts or network access. Margins come from the document's `@page` rule, as on Android. */
export async function printHtml(browser: Browser, html: string, layout: PageLayout): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${layout.width / 72}in`,
      height: `${layout.height / 72}in`,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}

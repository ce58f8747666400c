import type { FullConfig } from '@playwright/test';

import { launchChromium } from '../../../dev/server/chromium';

const BUILD_TIMEOUT_MS = 600_000;

/** Loads the app once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle(config: FullConfig) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    const failure = new Promise((_resolve, reject) => page.on('pageerror', reject));
    await Promise.race([failure, page.goto(config.projects[0].use.baseURL as string, { timeout: BUILD_TIMEOUT_MS })]);
    await Promise.race([failure, page.waitForFunction(() => window.evenkeelDev.isOpen(), null, { timeout: 120_000 })]);
  } finally {
    await browser.close();
  }
}

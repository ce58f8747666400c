import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

const DAY_LABEL = /^\w+day, \w+ \d+, \d{4}: (.)/;

/** Expects the first letter of each day's parent in the displayed month or preview: S, J, or U for unassigned. */
export async function expectDayParents(app: AppDriver, expectedLetters: string, role: 'button' | 'img' = 'button') {
  const readLetters = async () => {
    const labels = await app
      .findByRole(role, DAY_LABEL)
      .evaluateAll((cells) => cells.map((cell) => cell.getAttribute('aria-label') ?? ''));
    return labels.map((label) => DAY_LABEL.exec(label)?.[1]).join('');
  };
  await expect.poll(readLetters).toBe(expectedLetters.replaceAll(' ', ''));
}

/** Shows a month of the displayed year. */
export async function openMonth(app: AppDriver, shortMonthName: string) {
  await app.tapControls(/choose a month$/, shortMonthName);
}

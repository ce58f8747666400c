import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('More', /^Check my records/);
  if (!hasRecords) await inspectScreen('start');
  await app.tapControls('Start check');
  await app.findByText('No differences found').waitFor({ timeout: 120_000 });
  await inspectScreen('passed');
  if (!hasRecords) return;

  const code = await app.findByText(/^\d+(-\w{4}){5}$/).innerText();
  await app.page.evaluate(() =>
    window.evenkeelDev
      .getServices()
      .repository.runQuery(({ connection }) => connection.executeScript('update people set birthYear = 1999')),
  );
  await app.tapControls('Check again');
  await app.fillField('Check code from a report', code);
  await app.tapControls('Start check');
  await app.findByText(/^\d+ differences found$/).waitFor({ timeout: 120_000 });
  await inspectScreen('differences');
};

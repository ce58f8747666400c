import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await inspectScreen('top');
  if (!hasRecords) return;
  await app.tapControls('Late', /^Jordan/, 'Save exchange');
  await app.findControl(/^Logged/).waitFor();
  await app.findByText('Exchange saved').waitFor({ state: 'detached' });
  await inspectScreen('logged');
  await app.findControl(/^Insights/).scrollIntoViewIfNeeded();
  await inspectScreen('bottom');
};

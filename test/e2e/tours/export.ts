import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('More', /^Export/);
  if (hasRecords) await app.tapControls('Incidents');
  await inspectScreen('choices');
  await app.tapControls(/^More options/);
  await inspectScreen('options');
  await app.tapControls(/^Leave out entries/);
  await inspectScreen('entries');
  await app.tapControls('Done');

  if (!hasRecords) {
    await app.tapControls(/^Case name and number/);
    await inspectScreen('case');
    return;
  }

  await app.tapControls('Initials for children’s names', 'Review names');
  await inspectScreen('names');
  await app.setConditions({ isDiskFull: true });
  await app.tapControls('Generate PDF');
  await app.findControl('Try again').waitFor({ timeout: 120_000 });
  await inspectScreen('failure');
  await app.setConditions({ isDiskFull: false });
  await app.tapControls('Try again');
  await app.findByRole('img', 'Page 1').locator('canvas').waitFor({ timeout: 120_000 });
  await inspectScreen('preview');
  await app.tapControls('ZIP with originals');
  await inspectScreen('originals-sheet');
};

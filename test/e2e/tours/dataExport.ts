import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('More', /^Spreadsheets and calendar/);
  if (hasRecords) {
    await app.tapControls('Create file');
    await app.findControl('Share').waitFor();
    await inspectScreen('file-sheet');
    return;
  }
  await app.tapControls('Court dates');
  await inspectScreen('spreadsheet');
  await app.tapControls('Calendar');
  await inspectScreen('calendar');
};

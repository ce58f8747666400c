import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('More');
  await inspectScreen('menu');
  await app.tapControls(/^People/);
  await inspectScreen('people');
  await app.tapControls(/^Mia/);
  await inspectScreen('person');
  await app.tapControls('Edit');
  await inspectScreen('person-form');
  await app.tapControls('Back', 'Back', 'Back', /^Custom options/, 'Topics');
  await inspectScreen('custom-options');
  if (hasRecords) {
    await app.tapControls('Summer camp');
    await inspectScreen('option-sheet');
    return;
  }
  await app.tapControls('Scenarios', 'Add your own');
  await inspectScreen('option-editor');
  await app.tapControls('Back', /^Disclaimer/);
  await inspectScreen('disclaimer');
  await app.tapControls('Back', /^Appearance/);
  await inspectScreen('appearance');
};

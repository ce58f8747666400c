import type { Tour } from './Tour';

const visitEditors: Tour = async (app, inspectScreen) => {
  await app.tapControls(/^Wednesday, January 13/);
  await app.expectScreen('Wednesday, January 13');
  await inspectScreen('unassigned-day');
  await app.tapControls('Close', /choose a month$/);
  await inspectScreen('month-sheet');
  await app.tapControls('Close', 'Set up schedule');
  await inspectScreen('new-pattern');
  await app.tapControls('Add weekends');
  await inspectScreen('period-sheet');
  await app.tapControls('Done');
  await inspectScreen('pattern-preview');
  await app.tapControls('Save pattern', /^Holidays/);
  await inspectScreen('holidays');
  await app.tapControls('Add a holiday');
  await inspectScreen('holiday-presets');
  await app.tapControls('Christmas Day', 'Alternate each year');
  await inspectScreen('new-holiday');
  await app.tapControls(/^Date: /);
  await inspectScreen('date-rule-sheet');
  await app.tapControls('Close', 'Back', 'Back', /^Overrides/);
  await inspectScreen('overrides');
  await app.tapControls('Add an override', 'Save override');
  await inspectScreen('new-override');
};

const visitRecords: Tour = async (app, inspectScreen) => {
  await app.tapControls(/^Wednesday, January 13/);
  await app.expectScreen('Wednesday, January 13');
  await inspectScreen('day-sheet');
  await app.tapControls('Reassign this day');
  await inspectScreen('reassignment');
  await app.tapControls('Close');
  await app
    .findByRole('button', /\. Deviation/)
    .first()
    .click();
  await app.tapControls(/^Deviation: /);
  await inspectScreen('day-detail');
  await app.tapControls('Edit');
  await inspectScreen('deviation-form');
  await app.tapControls('Remove link', 'Link an entry');
  await inspectScreen('entry-picker');
  await app.tapControls('Close', 'Back', 'Back', /^Your nights/);
  await app.findByText('Not confirmed').scrollIntoViewIfNeeded();
  await inspectScreen('parenting-time');
  await app.tapControls('Back', /^Catch up/);
  await inspectScreen('catch-up');
  await app.tapControls('Back', /^Holidays/);
  await inspectScreen('holidays');
  await app.tapControls(/^Mother’s Day/);
  await inspectScreen('holiday-detail');
  await app.tapControls('Back', 'Back', /^Overrides/);
  await inspectScreen('overrides');
  await app.tapControls(/^Summer break 2027/);
  await inspectScreen('override-detail');
  await app.tapControls('Copy to next year');
  await inspectScreen('copied-override');
  await app.tapControls('Back', 'Back', 'Back', /^Pattern history/);
  await inspectScreen('patterns');
  await app.tapControls(/^2-2-3 pattern/);
  await inspectScreen('pattern-detail');
  await app.tapControls('Edit', 'It changes on a date');
  await inspectScreen('edit-pattern');
  await app.tapControls(/^Start from a template/);
  await inspectScreen('templates');
};

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('Schedule');
  await inspectScreen('calendar');
  await (hasRecords ? visitRecords : visitEditors)(app, inspectScreen, hasRecords);
};

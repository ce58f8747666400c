import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls(/^Insights/);
  await inspectScreen('exchanges');
  if (!hasRecords) return;
  await app.tapControls(/^Show table/);
  await inspectScreen('table');
  await app.tapControls(/^December 2026/);
  await inspectScreen('period-entries');
  await app.tapControls('Back', 'Incidents');
  await inspectScreen('incidents');
  await app.tapControls('Communications');
  await inspectScreen('communications');
  await app.tapControls('Schedule');
  await inspectScreen('schedule');
  await app.tapControls(/^Deviations/);
  await inspectScreen('days');
  await app.tapControls('Back', 'Money');
  await inspectScreen('money');
  await app.tapControls(/^Expense balance( \(USD\))? \$/);
  await inspectScreen('expenses');
};

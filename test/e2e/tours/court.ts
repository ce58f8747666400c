import { setSchedulerState, simulateBackground } from '../support/deviceControls';
import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('More', /^Court dates/);
  await inspectScreen('upcoming');
  await app.tapControls('Past');
  await inspectScreen('past');
  if (!hasRecords) {
    await app.tapControls('New court date');
    await inspectScreen('form');
    return;
  }
  await setSchedulerState(app.page, { permission: 'denied' });
  await simulateBackground(app.page, 1);
  await app.tapControls('Upcoming');
  await inspectScreen('reminders-off');
  await app.tapControls(/^Mediation/);
  await inspectScreen('detail');
  await app.page.evaluate(() => {
    window.evenkeelDev.adapters.notificationScheduler.openExactAlarmSettings = async () => undefined;
  });
  await app.tapControls('Edit');
  await app.findByRole('textbox', 'Notes').scrollIntoViewIfNeeded();
  await inspectScreen('form');
};

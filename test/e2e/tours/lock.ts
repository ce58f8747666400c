import { emitLifecycleState, setAuthenticationResult, simulateBackground } from '../support/deviceControls';
import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  const { page } = app;
  await app.tapControls('More', /^Privacy/, 'App lock');
  if (hasRecords) await app.findByText('A legal request').scrollIntoViewIfNeeded();
  await inspectScreen('privacy');
  await setAuthenticationResult(page, 'failure');
  await emitLifecycleState(page, 'inactive');
  if (hasRecords) await inspectScreen('cover');
  await simulateBackground(page, 61);
  await inspectScreen('locked');
  if (hasRecords) return;
  await setAuthenticationResult(page, 'notEnrolled');
  await app.tapControls('Unlock');
  await inspectScreen('passcode-removed');
  await app.tapControls('OK');
  await simulateBackground(page, 1);
  await inspectScreen('no-passcode');
};

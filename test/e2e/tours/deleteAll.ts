import { TEST_RECOVERY_KEY } from '../../fakes/backupHelpers';
import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  if (hasRecords) {
    await app.page.evaluate(
      (key) => window.evenkeelDev.adapters.secretStore.setSecret('recoveryKey', key),
      TEST_RECOVERY_KEY,
    );
  }
  await app.tapControls('More', /^Delete all data/);
  await app.findControl('Delete everything').waitFor();
  if (!hasRecords) await app.tapControls('Delete everything');
  await inspectScreen(hasRecords ? 'recovery-key' : 'unconfirmed');
};

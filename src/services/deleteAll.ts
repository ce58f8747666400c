import { recreateTables, vacuumDatabase } from '../db/eraseDatabase';
import { selectSettings, upsertSettings } from '../db/queries/settingsQueries';
import { UserError } from '../domain/errors';
import { waitForAll } from '../domain/waitForAll';
import { SECRET_NAMES } from '../platform/SecretStore';
import { deleteUnreferencedFiles } from './attachments/attachmentFiles';
import { reconcileReminders } from './court/reminders';
import { updateSettings } from './profile';
import type { Services } from './Services';

/**
 * Removes what Delete all leaves outside its transaction. Does nothing unless `isDeleteAllPending` is set. It can
 * run after the user has started again, so it removes only what the current database does not reference.
 */
export async function completeDeleteAll(services: Services): Promise<void> {
  const { repository, secretStore } = services;
  const { isDeleteAllPending, lastBackup } = await repository.runQuery(selectSettings);
  if (!isDeleteAllPending) return;
  // With `lastBackup` set, the stored key belongs to a backup made since the deletion.
  const obsoleteSecretNames = lastBackup ? [] : SECRET_NAMES;
  await waitForAll([
    ...obsoleteSecretNames.map((name) => secretStore.deleteSecret(name)),
    reconcileReminders(services),
    // Files go first because VACUUM needs free space.
    deleteUnreferencedFiles(services).finally(() => repository.runQuery(vacuumDatabase)),
  ]);
  await updateSettings(services, { isDeleteAllPending: false });
}

/** Erases everything that the app stores. Once its transaction has committed, start-up completes any failed step. */
export async function deleteAllData(services: Services): Promise<void> {
  await services.repository.runTransaction(async (transaction) => {
    await recreateTables(transaction);
    await upsertSettings(transaction, { isDeleteAllPending: true });
  });
  try {
    await completeDeleteAll(services);
  } catch (cause) {
    throw new UserError('completeDeleteAll failed after the tables were dropped', {
      userMessage: 'Your records were deleted, but some traces remain. Close and reopen Evenkeel to finish.',
      cause,
    });
  }
}

import { selectSettings } from '../../db/queries/settingsQueries';
import { encodeRecoveryKey, RECOVERY_KEY_RANDOM_BYTES } from '../../domain/backup/recoveryKey';
import { UserError } from '../../domain/errors';
import type { Services } from '../Services';

/** Returns a new key without storing it. */
export function generateRecoveryKey({ cryptoProvider }: Pick<Services, 'cryptoProvider'>): string {
  return encodeRecoveryKey(cryptoProvider.generateRandomBytes(RECOVERY_KEY_RANDOM_BYTES));
}

export function getStoredRecoveryKey({ secretStore }: Services): Promise<string | null> {
  return secretStore.getSecret('recoveryKey');
}

/**
 * Returns the key with which a backup can be made without asking. Before the first backup there is none, even if a
 * key is stored: the iOS keychain outlives an uninstall, and the user may no longer hold a copy of that key.
 */
export async function getActiveRecoveryKey(services: Services): Promise<string | null> {
  const { lastBackup } = await services.repository.runQuery(selectSettings);
  return lastBackup ? getStoredRecoveryKey(services) : null;
}

/** Call it only with a key that the user has typed, which shows that they hold a copy. */
export function storeRecoveryKey({ secretStore }: Services, recoveryKey: string): Promise<void> {
  return secretStore.setSecret('recoveryKey', recoveryKey);
}

/** Stores `expectedKey` if `typedKey` equals it. Both are canonical. */
export async function confirmRecoveryKey(services: Services, expectedKey: string, typedKey: string): Promise<void> {
  if (typedKey !== expectedKey) {
    throw new UserError('typedKey is valid but differs from expectedKey', {
      userMessage: 'This is a different key. Type the one that you were just shown.',
    });
  }
  await storeRecoveryKey(services, expectedKey);
}

/** Returns the stored key, or null, after authentication. A device without a passcode has nothing to check. */
export async function unlockRecoveryKey(services: Services): Promise<string | null> {
  if ((await services.authenticator.authenticateUser('Unlock your recovery key')) === 'failure') {
    throw new UserError('authenticateUser returned failure', {
      userMessage: 'Your phone couldn’t confirm that it’s you. Please try again.',
    });
  }
  return getStoredRecoveryKey(services);
}

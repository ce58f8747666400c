import { encodeRecoveryKey, RECOVERY_KEY_RANDOM_BYTES } from '../../domain/backup/recoveryKey';
import type { Services } from '../Services';

/** Returns a new key without storing it. */
export function generateRecoveryKey({ cryptoProvider }: Pick<Services, 'cryptoProvider'>): string {
  return encodeRecoveryKey(cryptoProvider.generateRandomBytes(RECOVERY_KEY_RANDOM_BYTES));
}

export function getStoredRecoveryKey({ secretStore }: Services): Promise<string | null> {
  return secretStore.getSecret('recoveryKey');
}

/** Call it only after the user has typed `recoveryKey`, which shows that they hold a copy. */
export function storeRecoveryKey({ secretStore }: Services, recoveryKey: string): Promise<void> {
  return secretStore.setSecret('recoveryKey', recoveryKey);
}

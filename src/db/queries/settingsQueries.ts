import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { DatabaseHandle, Transaction } from '../Repository';
import { settings } from '../schema/commonTables';

export async function selectSettings({ db }: DatabaseHandle): Promise<Settings> {
  const rows = await db.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
}

export async function upsertSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await transaction.db
      .insert(settings)
      .values({ key, value })
      .onConflictDoUpdate({ target: settings.key, set: { value } });
  }
  transaction.changedTopics.add('settings');
}

import { eq } from 'drizzle-orm';

import type { Draft } from '../../domain/drafts';
import type { DatabaseHandle, Transaction } from '../Repository';
import { drafts } from '../schema/commonTables';

export async function selectDrafts({ db }: DatabaseHandle): Promise<Draft[]> {
  return db.select().from(drafts);
}

export async function upsertDraft({ db }: Transaction, draft: Draft): Promise<void> {
  await db.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.key, set: draft });
}

export async function deleteDraftRows({ db }: Transaction, field: 'key' | 'recordId', value: string): Promise<void> {
  await db.delete(drafts).where(eq(drafts[field], value));
}

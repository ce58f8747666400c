import { deleteDraftRows, selectDrafts, upsertDraft } from '../db/queries/draftQueries';
import { compareInstants } from '../domain/dates';
import type { Draft } from '../domain/drafts';
import type { Services } from './Services';

/** Returns the drafts, most recently changed first. */
export async function listDrafts({ repository }: Services): Promise<Draft[]> {
  const drafts = await repository.runQuery(selectDrafts);
  return drafts.sort((first, second) => compareInstants(second.updatedAt, first.updatedAt));
}

export function saveDraft({ repository }: Services, draft: Draft): Promise<void> {
  return repository.runTransaction((transaction) => upsertDraft(transaction, draft));
}

export function deleteDraft({ repository }: Services, key: string): Promise<void> {
  return repository.runTransaction((transaction) => deleteDraftRows(transaction, 'key', key));
}

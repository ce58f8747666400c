import { listAttachmentPaths, subtractFiles } from '../domain/attachments';
import type { Draft } from '../domain/drafts';
import { createTaskQueue } from '../domain/taskQueue';
import { deleteOrphanFiles } from '../services/attachments/attachmentFiles';
import { deleteDraft, saveDraft } from '../services/drafts';
import type { Services } from '../services/Services';
import { createResettableStore } from './createResettableStore';
import { requestConfirmation } from './dialogStore';

/** Mirrors the drafts table, newest first, so that a form can read its draft during its first render. */
export const useDraftStore = createResettableStore<{ drafts: Draft[] }>({ drafts: [] });

const enqueueWrite = createTaskQueue();
const dirtyKeys = new Set<string>();

export function findDraft(key: string): Draft | undefined {
  return useDraftStore.getState().drafts.find((draft) => draft.key === key);
}

/**
 * Replaces the draft at `key`, or removes it when `draft` is null, and deletes the files that it no longer holds.
 * Changes made while a write is in progress are coalesced into the next write. Never rejects: after a failed write
 * the draft stays in memory, and the next change writes it again.
 */
export async function storeDraft(services: Services, key: string, draft: Draft | null): Promise<void> {
  const previousDraft = findDraft(key);
  if (!previousDraft && !draft) return;
  const removedFiles = subtractFiles(previousDraft?.formValues.attachments ?? [], draft?.formValues.attachments ?? []);
  useDraftStore.setState(({ drafts }) => ({
    drafts: [...(draft ? [draft] : []), ...drafts.filter((other) => other.key !== key)],
  }));
  dirtyKeys.add(key);
  await enqueueWrite(async () => {
    const latestDraft = findDraft(key);
    if (dirtyKeys.delete(key)) await (latestDraft ? saveDraft(services, latestDraft) : deleteDraft(services, key));
    await deleteOrphanFiles(services, removedFiles.flatMap(listAttachmentPaths));
  }).catch(() => undefined);
}

export function waitForDraftWrites(): Promise<void> {
  return enqueueWrite(async () => undefined);
}

export function confirmDraftDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard this draft?',
    message: 'What you entered in it and haven’t saved will be removed.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

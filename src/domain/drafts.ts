import type { AttachmentFile } from './attachments';
import { countMinutesBetween, type Instant, type LocalDate } from './dates';

const STALE_DRAFT_MINUTES = 60;

/** The unsaved state of one form. */
export type Draft = {
  /** Derived from `route`, so each form and parameter combination has one draft. */
  key: string;
  /** The id under which the record is, or will be, saved. */
  recordId: string;
  title: string;
  route: { name: string; params?: object };
  formValues: Record<string, unknown> & { attachments?: AttachmentFile[] };
  updatedAt: Instant;
};

/**
 * Returns `value` when it was restored from an old draft and differs from `defaultValue`, and null otherwise. The user
 * may have opened the form for a later event, which must not take the draft's date unnoticed.
 */
export function findStaleDate(
  draft: Draft | undefined,
  { name, value, defaultValue }: { name: string; value: Instant | LocalDate; defaultValue: Instant | LocalDate },
  now: Instant,
): Instant | LocalDate | null {
  if (!draft || value !== draft.formValues[name] || value === defaultValue) return null;
  return countMinutesBetween(draft.updatedAt, now) >= STALE_DRAFT_MINUTES ? value : null;
}

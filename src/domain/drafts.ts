import type { AttachmentFile } from './attachments';
import type { Instant } from './dates';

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

import { z } from 'zod';

import type { FieldDescriptor, RecordDefinition, Stored } from './recordDefinition';
import { formatByteCount } from './text';
import { createKeySchema, instantSchema, textSchema } from './validation';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 20;
/** Holds originals and thumbnails. Relative to the data directory. */
export const ATTACHMENTS_DIRECTORY = 'attachments';

const ATTACHMENT_KIND_LABELS = { photo: 'Photo', screenshot: 'Screenshot', receipt: 'Receipt', other: 'File' };

const fileFieldsSchema = z.object({
  kind: createKeySchema(ATTACHMENT_KIND_LABELS),
  /** Path of the original bytes, relative to the data directory. */
  fileUri: z.string(),
  /** Path of the JPEG thumbnail, or null when the file is not a decodable image. */
  thumbnailUri: z.string().nullable(),
  fileName: textSchema,
  mime: z.string(),
  bytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
  sha256: z.hash('sha256'),
  /** Pixel dimensions, or null when the file is not a decodable image. */
  width: z.int().nullable(),
  height: z.int().nullable(),
});

const attachmentFileSchema = fileFieldsSchema.extend({ id: z.string() });

/** A file in app storage, as a form holds it. Saving the form creates the Attachment with the same id. */
export type AttachmentFile = z.output<typeof attachmentFileSchema>;

export const attachmentListSchema = z
  .array(attachmentFileSchema)
  .max(MAX_ATTACHMENT_COUNT, `An entry can hold up to ${MAX_ATTACHMENT_COUNT} files.`);

const attachmentSchema = fileFieldsSchema.extend({
  parentType: z.string(),
  parentId: z.string(),
  /** Set by "Erase file": the original and the thumbnail no longer exist. */
  erasedAt: instantSchema.nullable(),
});

export type Attachment = Stored<typeof attachmentSchema>;

export const ATTACHMENT_FIELDS: FieldDescriptor<z.output<typeof fileFieldsSchema>>[] = [
  { label: 'File name', kind: 'freeText', formatValue: (attachment) => attachment.fileName },
  { label: 'Kind', kind: 'choice', formatValue: (attachment) => ATTACHMENT_KIND_LABELS[attachment.kind] },
  { label: 'Size', kind: 'formatted', formatValue: (attachment) => formatByteCount(attachment.bytes) },
  { label: 'SHA-256', kind: 'formatted', formatValue: (attachment) => attachment.sha256 },
];

export const attachmentDefinition: RecordDefinition<typeof attachmentSchema> = {
  schema: attachmentSchema,
  typeLabel: 'Attachment',
  dateField: 'createdAt',
  getTitle: (attachment) => attachment.fileName,
  fields: ATTACHMENT_FIELDS,
};

export function listAttachmentPaths(file: Pick<AttachmentFile, 'fileUri' | 'thumbnailUri'>): string[] {
  return file.thumbnailUri ? [file.fileUri, file.thumbnailUri] : [file.fileUri];
}

/** Returns the elements of `files` whose id is not in `excludedFiles`. */
export function subtractFiles<Item extends AttachmentFile>(files: Item[], excludedFiles: AttachmentFile[]): Item[] {
  return files.filter(({ id }) => !excludedFiles.some((file) => file.id === id));
}

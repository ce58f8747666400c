// The members of a backup file. docs/backup-format.md specifies them.
import { z } from 'zod';

import { ATTACHMENTS_DIRECTORY, MAX_ATTACHMENT_BYTES } from '../attachments';
import { createKeySchema, instantSchema } from '../validation';

export const MANIFEST_MEMBER = 'manifest.json';
export const FILE_PROBLEMS_MEMBER = 'problems.json';
export const TABLE_MEMBER_PREFIX = 'tables/';

export const MAX_MEMBER_BYTES = MAX_ATTACHMENT_BYTES;

// Lower case only, so two names cannot collide on a case-insensitive file system.
const FILE_MEMBER_PATTERN = new RegExp(`^${ATTACHMENTS_DIRECTORY}/[a-z0-9-]{1,64}(\\.[a-z0-9]{1,10})?$`);

/** True when `name` is a path directly inside the attachments directory. */
export function isFileMemberName(name: string): boolean {
  return FILE_MEMBER_PATTERN.test(name);
}

const countSchema = z.int().min(0);

const tableSchema = z.object({ name: z.string(), columns: z.array(z.string()), rowCount: countSchema });

export type TableDescription = z.output<typeof tableSchema>;

export const manifestSchema = z.object({
  createdAt: instantSchema,
  databaseVersion: z.int().min(1),
  chainHead: z.object({ sequence: countSchema, chainDigest: z.hash('sha256') }),
  /** The number of undeleted records of each entity type. */
  recordCounts: z.record(z.string(), countSchema),
  tables: z.array(tableSchema),
});

export type BackupManifest = z.output<typeof manifestSchema>;

export const FILE_PROBLEM_LABELS = {
  damaged: 'Damaged, included as it was found',
  missing: 'Missing or unreadable, not included',
  thumbnailMissing: 'Its small preview is missing',
};

export const fileProblemsSchema = z.array(
  z.object({
    path: z.string(),
    fileName: z.string(),
    kind: createKeySchema(FILE_PROBLEM_LABELS),
  }),
);

/** An attachment file that was not intact when the backup was made. */
export type FileProblem = z.output<typeof fileProblemsSchema>[number];

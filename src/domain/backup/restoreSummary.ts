import type { EntityType } from '../records';
import { formatCount } from '../text';
import type { BackupManifest } from './backupContents';

export type RecordCounts = BackupManifest['recordCounts'];

/** What a restore would replace. */
export type ExistingData = {
  recordCounts: RecordCounts;
  /** The number of drafts that the backup does not hold. */
  draftCount: number;
  /** The length of the audit chain. */
  changeCount: number;
  /** The number of audit events after the backup's last one, or null when the chain does not contain that event. */
  newerChangeCount: number | null;
};

const RECORD_GROUPS: Record<string, EntityType[]> = {
  'Log entries': ['incident', 'exchange', 'communication', 'note'],
  Attachments: ['attachment'],
  'Schedule records': ['pattern', 'holidayRule', 'override', 'dayRecord'],
  'Money records': ['expense', 'payment', 'supportOrder'],
  'Court dates': ['courtEvent'],
};

export function groupRecordCounts(recordCounts: RecordCounts): { label: string; count: number }[] {
  return Object.entries(RECORD_GROUPS).map(([label, entityTypes]) => ({
    label,
    count: entityTypes.reduce((total, entityType) => total + (recordCounts[entityType] ?? 0), 0),
  }));
}

/** Returns the warning to show before a restore, or null when the restore loses nothing. */
export function describeDataLoss({ changeCount, newerChangeCount, draftCount }: ExistingData): string | null {
  if (changeCount > 0 && newerChangeCount === null)
    return 'Everything now in Evenkeel on this phone will be replaced. Whatever isn’t in the backup will be lost.';
  const losses = [
    newerChangeCount && `${formatCount(newerChangeCount, 'change')} made after this backup`,
    draftCount && `${formatCount(draftCount, 'unsaved draft')} on this phone`,
  ].filter(Boolean);
  return losses.length > 0 ? `You will lose ${losses.join(' and ')}.` : null;
}

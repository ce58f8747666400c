import type { EntryType, LogEntry } from '../../domain/entries/logEntry';
import { formatCount } from '../../domain/text';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import type { PillProps } from '../Pill';

export const ENTRY_APPEARANCE: Record<EntryType, { icon: IconName; tone: Tone }> = {
  incident: { icon: 'alert-circle', tone: 'caution' },
  exchange: { icon: 'swap-horizontal', tone: 'secondary' },
  communication: { icon: 'chatbubbles', tone: 'info' },
  note: { icon: 'document-text', tone: 'brand' },
};

const SEVERITY_PILLS: Record<number, PillProps> = {
  2: { label: 'Moderate', tone: 'caution' },
  3: { label: 'Serious', tone: 'critical' },
};

/** Returns a pill only for an entry that needs attention. */
export function getEntryPill({ entryType, record }: LogEntry): PillProps | null {
  if (entryType === 'incident') return SEVERITY_PILLS[record.severity] ?? null;
  if (entryType === 'exchange' && record.noShow) return { label: 'No-show', tone: 'critical' };
  if (entryType === 'exchange' && record.lateMinutes > 0)
    return { label: `${record.lateMinutes} min late`, tone: 'caution' };
  if (entryType === 'communication' && record.redFlags.length > 0) {
    return { label: formatCount(record.redFlags.length, 'red flag'), tone: 'critical' };
  }
  return null;
}

import { countDaysBetween, getInstantDate, type Instant, type LocalDate } from '../dates';

const REMINDER_AGE_DAYS = 14;

/** A pending change is an audit event that no backup contains. */
export type BackupStatus = {
  lastBackupAt: Instant | null;
  pendingChangeCount: number;
  oldestPendingChangeAt: Instant | null;
};

export function isBackupOverdue({ oldestPendingChangeAt }: BackupStatus, today: LocalDate): boolean {
  if (oldestPendingChangeAt === null) return false;
  return countDaysBetween(getInstantDate(oldestPendingChangeAt), today) > REMINDER_AGE_DAYS;
}

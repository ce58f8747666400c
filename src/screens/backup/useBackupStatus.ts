import type { BackupStatus } from '../../domain/backup/backupStatus';
import { ENTITY_TYPES } from '../../domain/records';
import { useServiceQuery, type QueryResult } from '../../hooks/useServiceQuery';
import { getBackupStatus } from '../../services/backup/backupStatus';

export function useBackupStatus(): QueryResult<BackupStatus> {
  return useServiceQuery(getBackupStatus, { topics: [...ENTITY_TYPES, 'settings'] });
}

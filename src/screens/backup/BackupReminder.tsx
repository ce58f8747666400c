import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { isBackupOverdue } from '../../domain/backup/backupStatus';
import { getInstantDate } from '../../domain/dates';
import { useBackupStatus } from './useBackupStatus';

/** Renders nothing unless a backup is overdue. */
export function BackupReminder(): ReactElement | null {
  const { navigate } = useNavigation();
  const { formatter, today } = useProfile();
  const status = useBackupStatus().data;
  if (!status || !isBackupOverdue(status, today)) return null;
  const subject = status.lastBackupAt
    ? `Changes since ${formatter.formatDate(getInstantDate(status.lastBackupAt))}`
    : 'Your records';
  return (
    <ListRow
      icon="save"
      tone="secondary"
      title="Time for a backup"
      subtitle={`${subject} are only on this phone`}
      onPress={() => navigate('Backup')}
    />
  );
}

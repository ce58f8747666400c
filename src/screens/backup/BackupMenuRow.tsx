import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { PlainRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { getInstantDate } from '../../domain/dates';

export function BackupMenuRow(): ReactElement {
  const { navigate } = useNavigation();
  const { settings, formatter } = useProfile();
  const subtitle = settings.lastBackup
    ? `Last backup: ${formatter.formatDate(getInstantDate(settings.lastBackup.createdAt))}`
    : 'No backup yet';
  return (
    <PlainRow icon="save" tone="secondary" title="Back up" subtitle={subtitle} onPress={() => navigate('Backup')} />
  );
}

import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { PlainRow } from '../../components';

export function BackupMenuRow(): ReactElement {
  const { navigate } = useNavigation();
  return <PlainRow icon="save" tone="secondary" title="Back up" onPress={() => navigate('Backup')} />;
}

import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Button, DetailHeader, MenuGroup, Notice, PlainRow, QueryContent, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { BackupStatus } from '../../domain/backup/backupStatus';
import { formatCount } from '../../domain/text';
import { useBackupStatus } from './useBackupStatus';

type BackupOverviewStepProps = { errorMessage: string | null; onStart(): unknown };

export function BackupOverviewStep({ errorMessage, onStart }: BackupOverviewStepProps): ReactElement {
  const { navigate } = useNavigation();
  const statusQuery = useBackupStatus();
  return (
    <Screen title="Back up" footer={<Button variant="save" icon="save" label="Back up now" onPress={onStart} />}>
      {errorMessage && <Notice icon="alert-circle" tone="critical" title="No backup was made" message={errorMessage} />}
      <QueryContent query={statusQuery} placeholderCount={2}>
        {(status) => <StatusHeader {...status} />}
      </QueryContent>
      <MenuGroup>
        <PlainRow
          icon="lock-closed"
          tone="brand"
          title="One encrypted file"
          subtitle="It holds every record, earlier version and attachment."
        />
        <PlainRow
          icon="share"
          tone="info"
          title="You choose where it goes"
          subtitle="Evenkeel itself never sends it anywhere."
        />
        <PlainRow
          icon="key"
          tone="caution"
          title="Recovery key"
          subtitle="The only way to open a backup."
          onPress={() => navigate('RecoveryKey')}
        />
      </MenuGroup>
    </Screen>
  );
}

function StatusHeader({ lastBackupAt, pendingChangeCount }: BackupStatus): ReactElement {
  const { formatter, today } = useProfile();
  if (!lastBackupAt) {
    return (
      <DetailHeader
        icon="save"
        tone="secondary"
        title="No backup yet"
        subtitle="Without one, a lost or broken phone takes your records with it."
      />
    );
  }
  return (
    <DetailHeader
      icon="save"
      tone="secondary"
      title="Last backup"
      subtitle={formatter.formatListInstant(lastBackupAt, today)}
      pill={
        pendingChangeCount > 0
          ? { label: `${formatCount(pendingChangeCount, 'change')} since then`, tone: 'caution' }
          : { label: 'Up to date', tone: 'positive' }
      }
    />
  );
}

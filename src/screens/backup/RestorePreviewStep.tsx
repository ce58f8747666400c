import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow, ListRow, Notice, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { describeDataLoss } from '../../domain/backup/restoreSummary';
import { getInstantDate, getInstantTime } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import type { StagedRestore } from '../../services/backup/stageRestore';
import { requestConfirmation } from '../../stores/dialogStore';
import { FileProblemList } from './FileProblemList';
import { RecordCountsCard } from './RecordCountsCard';

type RestorePreviewStepProps = { staged: StagedRestore; onConfirm(): unknown; onCancel(): void };

export function RestorePreviewStep({ staged, onConfirm, onCancel }: RestorePreviewStepProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatter } = useProfile();
  const { manifest, existingData, fileProblems, keepsOtherKey } = staged;
  const dataLoss = describeDataLoss(existingData);

  async function confirmRestore(): Promise<void> {
    const isConfirmed =
      dataLoss === null ||
      (await requestConfirmation({
        title: 'Replace your records?',
        message: `${dataLoss} This can’t be undone.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) await onConfirm();
  }

  return (
    <Screen
      title="Restore"
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
          <Button label="Restore" onPress={confirmRestore} />
        </ButtonRow>
      }
    >
      <ListRow
        icon="shield-checkmark"
        tone="positive"
        title={`Backup of ${formatter.formatDate(getInstantDate(manifest.createdAt))}`}
        subtitle={joinDetails(formatter.formatTime(getInstantTime(manifest.createdAt)), 'Checked and ready')}
      />
      {dataLoss && (
        <Notice
          icon="warning"
          tone="caution"
          title="This replaces your records"
          message={dataLoss}
          action={{ label: 'Back up this phone first', onPress: () => navigate('Backup') }}
        />
      )}
      <FileProblemList problems={fileProblems} />
      <RecordCountsCard
        recordCounts={manifest.recordCounts}
        existingCounts={existingData.changeCount > 0 ? existingData.recordCounts : undefined}
      />
      {keepsOtherKey && (
        <Notice
          icon="key"
          title="You have two recovery keys"
          message="New backups will keep using this phone’s key, not the one that you just typed."
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import {
  Button,
  DetailCard,
  DetailHeader,
  DetailRow,
  FormCard,
  Notice,
  QueryContent,
  Screen,
  TextField,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { CONFIRMATION_WORD, deleteAllConfirmationSchema } from '../../domain/deleteAllConfirmation';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { deleteAllData } from '../../services/deleteAll';
import { waitForDraftWrites } from '../../stores/draftStore';
import { showToast } from '../../stores/toastStore';

export function DeleteAllScreen(): ReactElement {
  const services = useServices();
  const { navigate } = useNavigation();
  const { settings, formatter } = useProfile();
  const keyQuery = useServiceQuery(async ({ secretStore }) => (await secretStore.getSecret('recoveryKey')) !== null, {
    topics: ['settings'],
  });
  // useRecordForm would keep the confirmation in a draft and restore it on the next visit.
  const { control, handleSubmit } = useForm({
    defaultValues: { confirmation: '' },
    resolver: zodResolver(deleteAllConfirmationSchema),
  });

  async function deleteEverything(): Promise<void> {
    await waitForDraftWrites();
    await deleteAllData(services);
    showToast('Everything was deleted');
  }

  const footer = keyQuery.data !== undefined && (
    <Button
      variant="destructive"
      icon="trash"
      label="Delete everything"
      onPress={() => handleSubmit(deleteEverything)()}
    />
  );

  return (
    <Screen title="Delete all data" footer={footer}>
      <QueryContent query={keyQuery}>
        {(hasRecoveryKey) => (
          <>
            <DetailHeader
              icon="trash"
              tone="critical"
              title="This can’t be undone"
              subtitle="Evenkeel keeps no copy anywhere else."
            />
            {hasRecoveryKey && (
              <Notice
                icon="key"
                tone="caution"
                title="First, check that you have your recovery key"
                message="It will be erased from this phone, and your backups can’t be opened without it."
                action={{ label: 'Show recovery key', onPress: () => navigate('RecoveryKey') }}
              />
            )}
            <Notice
              icon="archive"
              title={
                settings.lastBackup
                  ? `Last backup: ${formatter.formatInstant(settings.lastBackup.createdAt)}`
                  : 'You haven’t made a backup'
              }
              message="Anything that isn’t in a backup will be gone for good."
              action={{ label: 'Back up first', onPress: () => navigate('Backup') }}
            />
            <DetailCard title="What happens">
              <DetailRow
                label="Erased from this phone"
                value="Every entry with its history, photos and files, drafts, the schedule, money records, court dates and their reminders, names and settings."
              />
              <DetailRow
                label="Not erased"
                value="Reports and backups that you saved or shared, and the originals in your photo library."
              />
            </DetailCard>
            <FormCard>
              <TextField
                control={control}
                name="confirmation"
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            </FormCard>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

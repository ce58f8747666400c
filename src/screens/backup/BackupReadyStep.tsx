import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { DetailHeader, Notice, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { formatByteCount, joinDetails } from '../../domain/text';
import { recordBackup } from '../../services/backup/backupStatus';
import { discardBackup, type CreatedBackup } from '../../services/backup/createBackup';
import { showDialog } from '../../stores/dialogStore';
import { FileActions } from '../export/FileActions';
import { FileProblemList } from './FileProblemList';
import { RecordCountsCard } from './RecordCountsCard';

function confirmDelivery(): Promise<boolean | null> {
  return showDialog({
    title: 'Did the backup arrive?',
    message: 'Evenkeel can’t see whether the file was saved or sent. It counts as your last backup once you say so.',
    actions: [{ label: 'Yes', value: true }],
    cancelLabel: 'Not yet',
  });
}

export function BackupReadyStep({ backup }: { backup: CreatedBackup }): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const { manifest, file, byteCount, fileProblems } = backup;
  const isSaved = useProfile().settings.lastBackup?.createdAt === manifest.createdAt;
  const isFileInUseRef = useRef(false);

  useEffect(() => () => void (isFileInUseRef.current || discardBackup(services, backup)), [services, backup]);

  async function recordDelivery(outcome: 'saved' | 'unknown'): Promise<void> {
    // An Android recipient can upload from this file long after the share sheet has closed.
    if (Platform.OS === 'android' && outcome === 'unknown') isFileInUseRef.current = true;
    if (!isSaved && (outcome === 'saved' || (await confirmDelivery()))) await recordBackup(services, manifest);
  }

  return (
    <Screen
      title="Back up"
      action={isSaved ? { label: 'Done', onPress: () => navigation.goBack() } : undefined}
      footer={<FileActions file={file} onDelivered={recordDelivery} />}
    >
      <DetailHeader
        icon={isSaved ? 'checkmark-circle' : 'document-lock'}
        tone={isSaved ? 'positive' : 'secondary'}
        title={isSaved ? 'Backup saved' : 'Your backup is ready'}
        subtitle={joinDetails('Encrypted and checked', formatByteCount(byteCount))}
        pill={isSaved ? null : { label: 'Not saved yet', tone: 'caution' }}
      />
      <FileProblemList problems={fileProblems} />
      <Notice
        icon="phone-portrait"
        title="Keep a copy off this phone"
        message="Choose a computer, a USB drive or a cloud account that only you can open."
      />
      <RecordCountsCard recordCounts={manifest.recordCounts} />
    </Screen>
  );
}

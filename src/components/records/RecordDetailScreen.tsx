import type { ReactElement, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import type { RecordDetail } from '../../domain/history';
import { describeRecord, getRecordDefinition, type EntityType } from '../../domain/records';
import { capitalizeText } from '../../domain/text';
import { deleteRecord, undeleteRecord } from '../../services/records';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { AttachmentGrid } from './AttachmentGrid';
import { DetailCard, DetailRow } from './DetailCard';
import { DetailHeader, type DetailHeaderProps } from './DetailHeader';
import { HistoryCard } from './HistoryCard';

type Deletion = {
  /** Lowercase, as in "Delete entry". */
  noun: string;
  message?: string;
  /** Replace the plain soft delete and its undo for a type whose deletion affects other records. */
  onDelete?(): Promise<unknown>;
  onUndo?(): Promise<unknown>;
};

type RecordDetailScreenProps<Type extends EntityType> = {
  entityType: Type;
  detail: RecordDetail<Type>;
  header: DetailHeaderProps;
  onEdit?(): void;
  deletion?: Deletion;
  /** Rendered between the header and the fields. */
  children?: ReactNode;
};

/** The detail screen of any record: header, fields, attachments, History, Edit, and Delete with Undo. */
export function RecordDetailScreen<Type extends EntityType>(props: RecordDetailScreenProps<Type>): ReactElement {
  const { entityType, detail, header, onEdit, deletion, children } = props;
  const services = useServices();
  const navigation = useNavigation();
  const display = { ...useProfile(), linkedEntries: detail.linkedEntries };
  const fields = describeRecord(entityType, detail.record, display).filter((field) => field.value !== '');
  const { id } = detail.record;

  async function confirmDeletion({
    noun,
    message = 'It will no longer appear in lists or reports.',
    onDelete = () => deleteRecord(services, entityType, id),
    onUndo = () => undeleteRecord(services, entityType, id),
  }: Deletion): Promise<void> {
    if (
      !(await requestConfirmation({
        title: `Delete this ${noun}?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    await onDelete();
    navigation.goBack();
    showToast(`${capitalizeText(noun)} deleted`, { onUndo });
  }

  return (
    <Screen title={getRecordDefinition(entityType).typeLabel} action={onEdit && { label: 'Edit', onPress: onEdit }}>
      <DetailHeader {...header} />
      {children}
      <DetailCard title="Details">
        {fields.map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </DetailCard>
      {detail.attachments.length > 0 && (
        <DetailCard title="Attachments">
          <AttachmentGrid files={detail.attachments} />
        </DetailCard>
      )}
      <HistoryCard entityType={entityType} detail={detail} />
      {deletion && (
        <Button variant="destructiveLink" label={`Delete ${deletion.noun}`} onPress={() => confirmDeletion(deletion)} />
      )}
    </Screen>
  );
}

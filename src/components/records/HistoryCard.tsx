import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../context/ProfileContext';
import { describeRecordingDelay, diffPriorVersion, type RecordDetail } from '../../domain/history';
import type { EntityType } from '../../domain/records';
import { AppText } from '../AppText';
import { DetailCard, DetailRow } from './DetailCard';

type HistoryCardProps<Type extends EntityType> = { entityType: Type; detail: RecordDetail<Type> };

/** Lists each edit with the values that it replaced. A row opens the whole prior version. */
export function HistoryCard<Type extends EntityType>({ entityType, detail }: HistoryCardProps<Type>): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatter } = profile;
  const { record, history } = detail;
  return (
    <DetailCard title="History">
      {history.map((version, index) => {
        const { summary, fields } = diffPriorVersion(entityType, detail, index, profile);
        return (
          <DetailRow
            key={version.id}
            label={`Edited ${formatter.formatInstant(version.editedAt)}`}
            value={summary}
            onPress={() =>
              navigation.navigate('PriorVersion', { entityType, recordId: record.id, versionId: version.id })
            }
          >
            {fields
              .filter((field) => field.nextValue !== null)
              .map(({ label, value }) => (
                <AppText key={label} variant="caption" color="onSurfaceVariant" numberOfLines={3}>
                  {value ? `${label} was: ${value}` : `${label} was empty`}
                </AppText>
              ))}
          </DetailRow>
        );
      })}
      <DetailRow
        label={`Recorded ${formatter.formatInstant(record.createdAt)}`}
        value={describeRecordingDelay(entityType, record)}
      />
    </DetailCard>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, DetailCard, Row } from '../../components';
import { groupRecordCounts, type RecordCounts } from '../../domain/backup/restoreSummary';

type RecordCountsCardProps = { recordCounts: RecordCounts; existingCounts?: RecordCounts };

export function RecordCountsCard({ recordCounts, existingCounts }: RecordCountsCardProps): ReactElement {
  const existingGroups = existingCounts && groupRecordCounts(existingCounts);
  return (
    <DetailCard title="In this backup">
      {groupRecordCounts(recordCounts).map(({ label, count }, index) => (
        <Column key={label} accessible>
          <Row gap="md" justify="space-between" wrap style={styles.row}>
            <AppText>{label}</AppText>
            <AppText variant="rowTitle">{count}</AppText>
          </Row>
          {existingGroups && (
            <AppText variant="caption" color="onSurfaceVariant">
              {`${existingGroups[index]?.count} on this phone now`}
            </AppText>
          )}
        </Column>
      ))}
    </DetailCard>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });

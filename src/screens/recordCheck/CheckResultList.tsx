import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { AppText, Column, DetailCard, DetailHeader, DetailRow, ListRow, Notice, PagedList } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { formatCheckCode, type CheckCodeStatus } from '../../domain/recordCheck/checkCode';
import { describeDifference } from '../../domain/recordCheck/describeDifference';
import { getDifferenceKey, type Difference } from '../../domain/recordCheck/differences';
import { formatCount } from '../../domain/text';
import type { RecordCheckResult } from '../../services/recordCheck/checkRecords';
import { SPACING } from '../../theme';
import { CheckLimitsNotice } from './CheckLimitsNotice';

const CODE_NOTICES: Record<CheckCodeStatus, ComponentProps<typeof Notice>> = {
  unchanged: {
    icon: 'checkmark-circle',
    tone: 'positive',
    title: 'The check code matches',
    message: 'The history up to that report is unchanged.',
  },
  recordsDiffer: {
    icon: 'alert-circle',
    tone: 'caution',
    title: 'The check code matches the change log only',
    message: 'Something that was saved before that report now differs. It is listed below.',
  },
  mismatch: {
    icon: 'close-circle',
    tone: 'critical',
    title: 'This history has a different code',
    message: 'The history up to that report has changed, or the report was made from other records.',
  },
  notReached: {
    icon: 'close-circle',
    tone: 'critical',
    title: 'This history ends before that report',
    message: 'An older backup was restored, later changes were removed, or the report was made from other records.',
  },
};

function DifferenceRow({ difference }: { difference: Difference }): ReactElement {
  const { explanation, ...labels } = describeDifference(difference, useProfile());
  return (
    <ListRow icon="warning" tone="critical" {...labels}>
      <AppText variant="supporting" style={styles.explanation}>
        {explanation}
      </AppText>
    </ListRow>
  );
}

function CheckSummary({ result }: { result: RecordCheckResult }): ReactElement {
  const navigation = useNavigation();
  const { formatter, today } = useProfile();
  const { differences, earlierCodeStatus, checkedAt } = result;
  const hasPassed = differences.length === 0 && (earlierCodeStatus ?? 'unchanged') === 'unchanged';
  const failureTitle =
    differences.length > 0 ? `${formatCount(differences.length, 'difference')} found` : 'The check code doesn’t match';
  const title = hasPassed ? 'No differences found' : failureTitle;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <DetailHeader
        icon={hasPassed ? 'shield-checkmark' : 'warning'}
        tone={hasPassed ? 'positive' : 'critical'}
        title={title}
        subtitle={`Checked ${formatter.formatListInstant(checkedAt, today)}`}
      />
      {earlierCodeStatus && <Notice {...CODE_NOTICES[earlierCodeStatus]} />}
      {differences.length > 0 && (
        <Notice
          title="What to do"
          message="Failing storage or a change made outside the app can cause this. Make a new backup, and keep the earlier ones: they may hold these records as you saved them."
          action={{ label: 'Make a backup', onPress: () => navigation.navigate('Backup') }}
        />
      )}
    </>
  );
}

export function CheckResultList({ result }: { result: RecordCheckResult }): ReactElement {
  const { differences, head, recordCount, fileCount } = result;
  const counts = [
    formatCount(recordCount, 'record'),
    formatCount(fileCount, 'attachment'),
    formatCount(head.sequence, 'logged change'),
  ];
  return (
    <PagedList
      query={{ data: differences, hasFailed: false, reloadData: () => undefined }}
      header={<CheckSummary result={result} />}
      getItemKey={getDifferenceKey}
      renderItem={(difference) => <DifferenceRow difference={difference} />}
      emptyContent={
        <Column gap="md" style={styles.details}>
          <DetailCard title="Details">
            <DetailRow label="What was checked" value={counts.join(', ')} />
            <DetailRow label="Current check code" value={formatCheckCode(head)} />
          </DetailCard>
          <CheckLimitsNotice />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 14, paddingBottom: 14 },
  details: { paddingBottom: SPACING.md },
});

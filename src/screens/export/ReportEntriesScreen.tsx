import type { ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  Notice,
  PagedList,
  Screen,
  StatusMessage,
  Toggle,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { describeRecord } from '../../domain/records';
import { getEntryTitle, getEntryTypeLabel } from '../../domain/reports/printedEntry';
import { getEntryTime, getPaidRecordId, REPORT_ENTITY_TYPES, type ReportEntry } from '../../domain/reports/reportEntry';
import { collapseWhitespace, joinDetails } from '../../domain/text';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { listReportEntries, type ReportCursor } from '../../services/reports/reportSelection';
import { setListMembership, useExportStore } from '../../stores/exportStore';
import { REPORT_ENTRY_APPEARANCE } from './reportAppearance';
import { formatEntryCounts, useEntryCounts } from './useEntryCounts';

const EXCERPT_LENGTH = 160;

export function ReportEntriesScreen({ navigation }: ScreenProps<'ReportEntries'>): ReactElement {
  const counts = useEntryCounts();
  const hasExclusions = useExportStore(({ excludedIds }) => excludedIds.length > 0);
  const query = usePagedQuery<ReportEntry, ReportCursor>(
    (services, page) => listReportEntries(services, useExportStore.getState(), page),
    { topics: REPORT_ENTITY_TYPES },
  );
  const footer = (
    <>
      <AppText aria-live="polite" variant="caption" color="onSurfaceVariant" align="center">
        {counts && `${formatEntryCounts(counts)} included`}
      </AppText>
      <Button variant="save" label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  const includeAllAction = { label: 'Reset', onPress: () => useExportStore.setState({ excludedIds: [] }) };

  return (
    <Screen
      title="Leave out entries"
      action={hasExclusions ? includeAllAction : undefined}
      footer={footer}
      scrollable={false}
    >
      <PagedList
        query={query}
        header={<Notice message="Turn off an entry to leave it out. The first page says how many were left out." />}
        getItemKey={(entry) => entry.record.id}
        renderItem={(entry) => <EntryToggle entry={entry} />}
        emptyContent={
          <StatusMessage
            icon="reader-outline"
            title="No entries"
            message="Go back and choose other dates or options."
          />
        }
      />
    </Screen>
  );
}

function EntryToggle({ entry }: { entry: ReportEntry }): ReactElement {
  const profile = useProfile();
  const { formatter, today } = profile;
  const { entityType, record } = entry;
  const isExcluded = useExportStore(({ excludedIds }) => excludedIds.includes(record.id));
  const isPaidRecordExcluded = useExportStore(({ excludedIds }) => excludedIds.includes(getPaidRecordId(entry) ?? ''));
  const { date, instant } = getEntryTime(entry);
  const fullTitle = getEntryTitle(entry, profile);
  const title = fullTitle.slice(0, EXCERPT_LENGTH);
  const subtitle = joinDetails(
    instant ? formatter.formatListInstant(instant, today) : formatter.formatListDate(date, today),
    'amountMinor' in record && formatter.formatMoney(record.amountMinor, record.currency),
  );
  const passages = describeRecord(entityType, record, profile)
    .filter(({ kind, value }) => kind === 'freeText' && value !== fullTitle)
    .map(({ value }) => collapseWhitespace(value.slice(0, EXCERPT_LENGTH)));
  const excerpt = isPaidRecordExcluded ? 'Left out together with what it pays.' : joinDetails(...passages);

  return (
    <Card radius="row">
      <Toggle
        label={`Include ${title}, ${getEntryTypeLabel(entityType)}, ${subtitle}`}
        value={!isExcluded && !isPaidRecordExcluded}
        disabled={isPaidRecordExcluded}
        onChange={(isIncluded) => setListMembership('excludedIds', record.id, !isIncluded)}
      >
        <IconTile {...REPORT_ENTRY_APPEARANCE[entityType]} />
        <Column fill>
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
          {excerpt !== '' && (
            <AppText variant="caption" numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
        </Column>
      </Toggle>
    </Card>
  );
}

import type { ReactElement } from 'react';

import {
  ENTRY_APPEARANCE,
  getEntryPill,
  RecordDetailScreen,
  RecordLoader,
  type DetailHeaderProps,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { getInstantDate } from '../../domain/dates';
import { describeExchangeOutcome } from '../../domain/entries/exchange';
import type { LogEntry } from '../../domain/entries/logEntry';
import type { DisplayContext } from '../../domain/recordDefinition';
import { getRecordDate, getRecordDefinition } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routeTypes';

function buildHeader(entry: LogEntry, { formatter, names }: DisplayContext): DetailHeaderProps {
  const { entryType, record } = entry;
  const pill = getEntryPill(entry);
  return {
    ...ENTRY_APPEARANCE[entryType],
    title: getRecordDefinition(entryType).getTitle(record),
    subtitle: formatter.formatDate(getInstantDate(getRecordDate(entryType, record)), 'full'),
    pill:
      entryType === 'exchange'
        ? { label: describeExchangeOutcome(record, names), tone: pill?.tone ?? 'positive' }
        : pill,
  };
}

export function EntryDetailScreen({ route, navigation }: ScreenProps<'EntryDetail'>): ReactElement {
  const { entryType, recordId } = route.params;
  const profile = useProfile();
  return (
    <RecordLoader entityType={entryType} recordId={recordId}>
      {(detail) => (
        <RecordDetailScreen
          entityType={entryType}
          detail={detail}
          header={buildHeader({ entryType, record: detail.record } as LogEntry, profile)}
          onEdit={() => navigation.navigate('EntryForm', { entryType, recordId })}
          deletion={{ noun: 'entry' }}
        />
      )}
    </RecordLoader>
  );
}

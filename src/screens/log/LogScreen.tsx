import { useState, type ReactElement } from 'react';

import { EntryRow, PagedList, Screen, StatusMessage } from '../../components';
import { EMPTY_LOG_FILTER, ENTRY_TYPES, type LogEntry } from '../../domain/entries/logEntry';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listLogEntries } from '../../services/log';
import { useLogFilterStore } from '../../stores/logFilterStore';
import { EntryTypeSheet } from './EntryTypeSheet';
import { LogFilterBar } from './LogFilterBar';

export function LogScreen(): ReactElement {
  const filter = useLogFilterStore();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const query = usePagedQuery<LogEntry, number>((services, page) => listLogEntries(services, filter, page), {
    key: filter,
    topics: [...ENTRY_TYPES, 'person'],
  });
  const openTypeSheet = (): void => setIsTypeSheetOpen(true);

  const emptyContent = Object.values(filter).some(Boolean) ? (
    <StatusMessage
      icon="search-outline"
      title="No matching entries"
      message="Try other words, another type or a wider range of dates."
      action={{ label: 'Clear filters', onPress: () => useLogFilterStore.setState(EMPTY_LOG_FILTER) }}
    />
  ) : (
    <StatusMessage
      icon="reader-outline"
      title="No entries yet"
      message="Incidents, exchanges, messages and notes appear here, newest first."
      action={{ label: 'Log first entry', onPress: openTypeSheet }}
    />
  );

  return (
    <Screen title="Log" action={{ label: 'New entry', icon: 'add', onPress: openTypeSheet }} scrollable={false}>
      <PagedList
        query={query}
        header={<LogFilterBar />}
        getItemKey={(entry) => entry.record.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyContent={emptyContent}
      />
      {isTypeSheetOpen && <EntryTypeSheet onClose={() => setIsTypeSheetOpen(false)} />}
    </Screen>
  );
}

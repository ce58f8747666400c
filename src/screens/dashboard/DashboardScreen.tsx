import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { DraftRows, EntryRow, ListRow, QueryContent, Screen, SectionHeader } from '../../components';
import { ENTRY_TYPES } from '../../domain/entries/logEntry';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listLogEntries } from '../../services/log';
import { EntryTypeSheet } from '../log/EntryTypeSheet';
import { LogActionCard } from './LogActionCard';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const query = useServiceQuery((services) => listLogEntries(services, {}, { cursor: null, limit: 5 }), {
    topics: ENTRY_TYPES,
  });
  const openTypeSheet = (): void => setIsTypeSheetOpen(true);

  return (
    <Screen title="Dashboard">
      <LogActionCard onPress={openTypeSheet} />
      <DraftRows />
      <SectionHeader
        title="Recent entries"
        action={{ label: 'See all', onPress: () => navigation.navigate('Tabs', { screen: 'Log' }) }}
      />
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((entry) => <EntryRow key={entry.record.id} entry={entry} />)
          ) : (
            <ListRow
              icon="reader"
              tone="brand"
              title="Log first entry"
              subtitle="Most entries need no typing"
              onPress={openTypeSheet}
            />
          )
        }
      </QueryContent>
      {isTypeSheetOpen && <EntryTypeSheet onClose={() => setIsTypeSheetOpen(false)} />}
    </Screen>
  );
}

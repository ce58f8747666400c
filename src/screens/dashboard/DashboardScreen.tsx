import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { EntryRow, ListRow, QueryContent, Screen, SectionHeader } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useOnResume } from '../../hooks/useOnResume';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { DASHBOARD_TOPICS, getDashboard, type Dashboard } from '../../services/dashboard';
import { BackupReminder } from '../backup/BackupReminder';
import { CourtEventRow } from '../court/CourtEventRow';
import { EntryTypeSheet } from '../log/EntryTypeSheet';
import { DraftRows } from './DraftRows';
import { LogActionCard } from './LogActionCard';
import { QuickActions } from './QuickActions';
import { SummaryTiles } from './SummaryTiles';
import { TodayCard } from './TodayCard';

export function DashboardScreen(): ReactElement {
  const query = useServiceQuery(getDashboard, {
    key: useProfile().today,
    topics: DASHBOARD_TOPICS,
    keepPreviousData: true,
  });
  useOnResume(query.reloadData);
  return (
    <Screen title="Dashboard">
      <QueryContent query={query} placeholderCount={5}>
        {(dashboard) => <DashboardContent {...dashboard} />}
      </QueryContent>
    </Screen>
  );
}

function DashboardContent({
  todaySummary,
  unconfirmedDayCount,
  balances,
  courtEvents,
  recentEntries,
}: Dashboard): ReactElement {
  const { navigate } = useNavigation();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const hasEntries = recentEntries.length > 0;

  return (
    <>
      {todaySummary ? (
        <TodayCard {...todaySummary} />
      ) : (
        <ListRow
          icon="calendar"
          tone="secondary"
          title="Set up schedule"
          subtitle="Pick a template, or tap each day"
          onPress={() => navigate('PatternEditor')}
        />
      )}
      <LogActionCard
        title={hasEntries ? 'Log what happened' : 'Log first entry'}
        onPress={() => setIsTypeSheetOpen(true)}
      />
      <DraftRows />
      <SummaryTiles unconfirmedDayCount={unconfirmedDayCount} balances={balances} />
      <QuickActions />
      <BackupReminder />

      <SectionHeader title="Court dates" action={{ label: 'See all', onPress: () => navigate('CourtEventList') }} />
      {courtEvents.map((event) => (
        <CourtEventRow key={event.id} event={event} />
      ))}
      {courtEvents.length === 0 && (
        <ListRow
          icon="business"
          tone="brand"
          title="Add a court date"
          subtitle="Nothing is coming up"
          onPress={() => navigate('CourtEventForm')}
        />
      )}

      {hasEntries && (
        <SectionHeader
          title="Recent entries"
          action={{ label: 'See all', onPress: () => navigate('Tabs', { screen: 'Log' }) }}
        />
      )}
      {recentEntries.map((entry) => (
        <EntryRow key={entry.record.id} entry={entry} />
      ))}

      <SectionHeader title="Over time" />
      <ListRow
        icon="stats-chart"
        tone="info"
        title="Insights"
        subtitle="Figures and charts from your records"
        onPress={() => navigate('Insights')}
      />
      {isTypeSheetOpen && <EntryTypeSheet onClose={() => setIsTypeSheetOpen(false)} />}
    </>
  );
}

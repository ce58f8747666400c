import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { AppText, Button, Column, EntryRow } from '../../../components';
import type { CourtEvent } from '../../../domain/court/courtEvent';
import type { LocalDate } from '../../../domain/dates';
import { EMPTY_LOG_FILTER, type LogEntry } from '../../../domain/entries/logEntry';
import type { Page } from '../../../domain/paging';
import { useLogFilterStore } from '../../../stores/logFilterStore';
import { CourtEventRow } from '../../court/CourtEventRow';

type DayAgendaProps = {
  date: LocalDate;
  courtEvents: CourtEvent[];
  entryPage: Page<LogEntry, number>;
  onNavigate(): void;
};

/** The court dates and log entries of one day. */
export function DayAgenda({ date, courtEvents, entryPage, onNavigate }: DayAgendaProps): ReactElement | null {
  const navigation = useNavigation();
  if (courtEvents.length + entryPage.items.length === 0) return null;

  function openCourtEvent({ id }: CourtEvent): void {
    onNavigate();
    navigation.navigate('CourtEventDetail', { recordId: id });
  }

  function openEntry({ entryType, record }: LogEntry): void {
    onNavigate();
    navigation.navigate('EntryDetail', { entryType, recordId: record.id });
  }

  function openLog(): void {
    onNavigate();
    useLogFilterStore.setState({ ...EMPTY_LOG_FILTER, dateRange: { startDate: date, endDate: date } });
    navigation.navigate('Tabs', { screen: 'Log' }, { pop: true });
  }

  return (
    <Column gap="sm">
      <AppText role="heading" aria-level={2} variant="groupLabel" color="onSurfaceVariant">
        On this day
      </AppText>
      {courtEvents.map((event) => (
        <CourtEventRow key={event.id} event={event} onPress={() => openCourtEvent(event)} />
      ))}
      {entryPage.items.map((entry) => (
        <EntryRow key={entry.record.id} entry={entry} onPress={() => openEntry(entry)} />
      ))}
      {entryPage.nextCursor !== null && <Button variant="link" label="See all in the Log" onPress={openLog} />}
    </Column>
  );
}

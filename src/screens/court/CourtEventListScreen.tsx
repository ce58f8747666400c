import { useState, type ReactElement } from 'react';

import { ChipGroup, listChoices, PagedList, Screen, StatusMessage } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { COURT_PERIOD_LABELS, type CourtEvent, type CourtPeriod } from '../../domain/court/courtEvent';
import { useOnResume } from '../../hooks/useOnResume';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { listCourtEvents, type CourtEventCursor } from '../../services/court/courtEvents';
import { CourtEventRow } from './CourtEventRow';
import { RemindersOffNotice } from './RemindersOffNotice';

const PERIOD_CHOICES = listChoices(COURT_PERIOD_LABELS);

export function CourtEventListScreen({ navigation }: ScreenProps<'CourtEventList'>): ReactElement {
  const [period, setPeriod] = useState<CourtPeriod>('upcoming');
  const { today } = useProfile();
  const query = usePagedQuery<CourtEvent, CourtEventCursor>(
    (services, page) => listCourtEvents(services, period, page),
    { key: [period, today], topics: ['courtEvent'] },
  );
  useOnResume(query.reloadData);
  const openForm = (): void => navigation.navigate('CourtEventForm');

  const header = (
    <>
      <ChipGroup label="Show" choices={PERIOD_CHOICES} value={period} onChange={setPeriod} />
      <RemindersOffNotice events={query.data ?? []} />
    </>
  );
  const emptyContent =
    period === 'upcoming' ? (
      <StatusMessage
        icon="business-outline"
        title="No upcoming court dates"
        message="Keep track of hearings, mediation, deadlines and attorney meetings, with reminders."
        action={{ label: 'Add a court date', onPress: openForm }}
      />
    ) : (
      <StatusMessage
        icon="time-outline"
        title="No past court dates"
        message="A date moves here once its time has passed."
      />
    );

  return (
    <Screen title="Court dates" action={{ label: 'New court date', icon: 'add', onPress: openForm }} scrollable={false}>
      <PagedList
        query={query}
        header={header}
        getItemKey={(event) => event.id}
        renderItem={(event) => <CourtEventRow event={event} />}
        emptyContent={emptyContent}
      />
    </Screen>
  );
}

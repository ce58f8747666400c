import { useState, type ReactElement } from 'react';

import { QueryContent, Sheet } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { addDaysToDate, splitLocalDate, type LocalDate } from '../../../domain/dates';
import { ENTRY_TYPES } from '../../../domain/entries/logEntry';
import { resolveScheduleDay } from '../../../domain/schedule';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { listCourtEventsInRange } from '../../../services/court/courtEvents';
import { listLogEntries } from '../../../services/log';
import { getSchedule, SCHEDULE_TOPICS } from '../../../services/schedule';
import { DayActions } from './DayActions';
import { DayAgenda } from './DayAgenda';
import { DaySummary } from './DaySummary';
import { ReassignmentPreview } from './ReassignmentPreview';

const MAX_ENTRY_COUNT = 10;

export function DaySheet({ date, onClose }: { date: LocalDate; onClose(): void }): ReactElement | null {
  const { formatter, today } = useProfile();
  const [isReassigning, setIsReassigning] = useState(false);
  const dateRange = { startDate: date, endDate: date };
  const query = useServiceQuery(
    async (services) => {
      // A reassignment also changes the next day's exchanges.
      const schedule = await getSchedule(services, { startDate: date, endDate: addDaysToDate(date, 1) });
      return {
        schedule,
        day: resolveScheduleDay(schedule, date),
        courtEvents: await listCourtEventsInRange(services, dateRange),
        entryPage: await listLogEntries(services, { dateRange }, { cursor: null, limit: MAX_ENTRY_COUNT }),
      };
    },
    { key: date, topics: [...SCHEDULE_TOPICS, ...ENTRY_TYPES, 'courtEvent'] },
  );
  // The sheet is sized to its content, so opening it before the data arrives would make it jump.
  if (!query.data && !query.hasFailed) return null;

  const isCurrentYear = splitLocalDate(date).year === splitLocalDate(today).year;
  return (
    <Sheet title={formatter.formatDate(date, isCurrentYear ? 'longWeekdayMonthDay' : 'full')} onClose={onClose}>
      <QueryContent query={query}>
        {({ schedule, day, courtEvents, entryPage }) =>
          isReassigning ? (
            <ReassignmentPreview schedule={schedule} day={day} onFinish={() => setIsReassigning(false)} />
          ) : (
            <>
              <DaySummary day={day} onNavigate={onClose} />
              <DayActions day={day} onReassign={() => setIsReassigning(true)} onClose={onClose} />
              <DayAgenda date={date} courtEvents={courtEvents} entryPage={entryPage} onNavigate={onClose} />
            </>
          )
        }
      </QueryContent>
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';

import { Card, DateRangeChip, QueryContent, Screen, StatusMessage } from '../../../components';
import { BarChart } from '../../../components/charts/BarChart';
import { useProfile } from '../../../context/ProfileContext';
import { addMonthsToDate, getMonthRange, type DateRange } from '../../../domain/dates';
import { calculateParentingTime, findSetupDate, sumCounts } from '../../../domain/schedule';
import { buildOvernightCharts } from '../../../domain/schedule/overnightCharts';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { getSchedule, SCHEDULE_TOPICS } from '../../../services/schedule';
import { PendingScreen } from '../PendingScreen';
import { useScheduleRules } from '../useScheduleRules';
import { ParentingTimeCards } from './ParentingTimeCards';

const TITLE = 'Parenting time';

/** Starts with the twelve months that end with the current one, or with those since the schedule was set up. */
export function ParentingTimeScreen(): ReactElement {
  const { today } = useProfile();
  const query = useScheduleRules();
  if (!query.data) return <PendingScreen title={TITLE} query={query} />;
  const setupDate = findSetupDate(query.data.patterns) ?? today;
  const getMonthSinceSetup = (date: string): DateRange => getMonthRange(date > setupDate ? date : setupDate);
  const { startDate } = getMonthSinceSetup(addMonthsToDate(today, -11));
  return <ParentingTimeReport initialRange={{ startDate, endDate: getMonthSinceSetup(today).endDate }} />;
}

function ParentingTimeReport({ initialRange }: { initialRange: DateRange }): ReactElement {
  const profile = useProfile();
  const [range, setRange] = useState(initialRange);
  const query = useServiceQuery(
    async (services) => calculateParentingTime(await getSchedule(services, range), range, profile.today),
    {
      key: [range, profile.today],
      topics: SCHEDULE_TOPICS,
    },
  );
  return (
    <Screen title={TITLE}>
      <DateRangeChip value={range} onChange={setRange} />
      <QueryContent query={query}>
        {({ totals, months }) =>
          sumCounts(totals.plannedOvernights) === 0 ? (
            <StatusMessage
              icon="calendar-outline"
              title="No planned days"
              message="No pattern covers these dates. Choose other dates above."
            />
          ) : (
            <>
              <ParentingTimeCards totals={totals} />
              {buildOvernightCharts(months, range, profile).map((chart) => (
                <Card key={chart.title}>
                  <BarChart chart={chart} />
                </Card>
              ))}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Notice, QueryContent, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { getInstantDate, getMonthRange, type DateRange, type LocalDate } from '../../domain/dates';
import { findPatternInEffect, rankPatterns, resolveScheduleDays } from '../../domain/schedule';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listCourtEventsInRange } from '../../services/court/courtEvents';
import { countUnconfirmedDays, getSchedule, getScheduleRules, SCHEDULE_TOPICS } from '../../services/schedule';
import type { Services } from '../../services/Services';
import { MonthCalendar, type CalendarMonth } from './calendar/MonthCalendar';
import { DaySheet } from './day/DaySheet';
import { MonthNightsCard } from './parentingTime/MonthNightsCard';
import { ScheduleLinks, type ScheduleOverview } from './ScheduleLinks';

async function loadMonth(services: Services, range: DateRange): Promise<CalendarMonth & ScheduleOverview> {
  const schedule = await getSchedule(services, range);
  const courtEvents = await listCourtEventsInRange(services, range);
  return {
    rules: schedule,
    unconfirmedCount: await countUnconfirmedDays(services),
    startDate: range.startDate,
    days: resolveScheduleDays(schedule, range.startDate, range.endDate),
    courtDates: courtEvents.map((event) => getInstantDate(event.startsAt)),
  };
}

export function ScheduleScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { today } = useProfile();
  // While null, the calendar follows the current month.
  const [monthDate, setMonthDate] = useState<LocalDate | null>(null);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const range = getMonthRange(monthDate ?? today);
  const query = useServiceQuery(() => loadMonth(services, range), {
    key: [range, today],
    topics: [...SCHEDULE_TOPICS, 'courtEvent'],
    keepPreviousData: true,
  });

  async function openPatternEditor(): Promise<void> {
    const { patterns } = await getScheduleRules(services);
    const pattern = findPatternInEffect(patterns, today) ?? rankPatterns(patterns)[0];
    navigation.navigate('PatternEditor', pattern && { recordId: pattern.id });
  }

  return (
    <Screen title="Schedule" action={{ label: 'Pattern', onPress: openPatternEditor }}>
      <QueryContent query={query} placeholderCount={6}>
        {(month) => (
          <>
            {month.rules.patterns.length === 0 && (
              <Notice
                icon="calendar"
                title="No schedule yet"
                message="Enter your regular pattern to see who has each day."
                action={{ label: 'Set up schedule', onPress: openPatternEditor }}
              />
            )}
            <MonthCalendar
              month={month}
              requestedDate={range.startDate}
              onChangeMonth={setMonthDate}
              onSelectDate={setSelectedDate}
            />
            <MonthNightsCard month={month} />
            <ScheduleLinks rules={month.rules} unconfirmedCount={month.unconfirmedCount} />
          </>
        )}
      </QueryContent>
      {selectedDate && <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />}
    </Screen>
  );
}

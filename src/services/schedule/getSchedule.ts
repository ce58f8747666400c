import { selectSchedule, selectScheduleRules } from '../../db/queries/scheduleQueries';
import type { DateRange } from '../../domain/dates';
import type { Schedule, ScheduleRules } from '../../domain/schedule';
import type { ChangeTopic, Services } from '../Services';

export const SCHEDULE_TOPICS: readonly ChangeTopic[] = ['pattern', 'override', 'holidayRule', 'dayRecord'];

/** The result resolves correctly only for dates within `dateRange`. It includes the preceding day's record. */
export function getSchedule({ repository }: Services, dateRange: DateRange): Promise<Schedule> {
  return repository.runQuery((handle) => selectSchedule(handle, dateRange));
}

export function getScheduleRules({ repository }: Services): Promise<ScheduleRules> {
  return repository.runQuery(selectScheduleRules);
}

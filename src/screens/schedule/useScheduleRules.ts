import type { ScheduleRules } from '../../domain/schedule';
import { useServiceQuery, type QueryResult } from '../../hooks/useServiceQuery';
import { getScheduleRules } from '../../services/schedule';

export function useScheduleRules(): QueryResult<ScheduleRules> {
  return useServiceQuery(getScheduleRules, { topics: ['pattern', 'override', 'holidayRule'] });
}

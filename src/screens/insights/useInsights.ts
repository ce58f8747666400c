import { useProfile } from '../../context/ProfileContext';
import { useServiceQuery, type QueryResult } from '../../hooks/useServiceQuery';
import { getInsights, listChangeTopics, type Insights, type InsightsRequest } from '../../services/insights';

export function useInsights(request: InsightsRequest): QueryResult<Insights> {
  const { formatter, localePreferences, names, today } = useProfile();
  return useServiceQuery((services) => getInsights(services, request, { formatter, names, today }), {
    key: [request, localePreferences, names, today],
    topics: listChangeTopics(request.topic),
  });
}

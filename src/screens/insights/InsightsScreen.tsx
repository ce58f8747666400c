import { useState, type ReactElement } from 'react';

import { ChipGroup, DateRangeChip, QueryContent, Screen, type Choice } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { DateRange } from '../../domain/dates';
import { FIGURE_TOPICS, type FigureTopic } from '../../domain/figures/calculateFigures';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { getDefaultInsightsRange } from '../../services/insights';
import { EmptyTopicMessage } from './EmptyTopicMessage';
import { TopicInsights } from './TopicInsights';
import { useInsights } from './useInsights';

const TOPIC_CHOICES = Object.entries(FIGURE_TOPICS).map(([value, { title }]) => ({
  value,
  label: title,
})) as Choice<FigureTopic>[];

function InsightsContent({ defaultRange }: { defaultRange: DateRange | null }): ReactElement {
  const [topic, setTopic] = useState<FigureTopic>('exchanges');
  const [dateRange, setDateRange] = useState(defaultRange);
  const query = useInsights({ topic, dateRange });
  const clearRange = (): void => setDateRange(null);

  return (
    <>
      <ChipGroup label="Topic" choices={TOPIC_CHOICES} value={topic} onChange={setTopic} />
      <DateRangeChip value={dateRange} onChange={setDateRange} onClear={clearRange} />
      <QueryContent query={query}>
        {(insights) =>
          insights.figures.length > 0 ? (
            <TopicInsights topic={topic} insights={insights} />
          ) : (
            <EmptyTopicMessage topic={topic} onClearRange={dateRange ? clearRange : undefined} />
          )
        }
      </QueryContent>
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const { today } = useProfile();
  const rangeQuery = useServiceQuery((services) => getDefaultInsightsRange(services, today), { topics: [] });
  return (
    <Screen title="Insights">
      <QueryContent query={rangeQuery}>
        {(defaultRange) => <InsightsContent defaultRange={defaultRange} />}
      </QueryContent>
    </Screen>
  );
}

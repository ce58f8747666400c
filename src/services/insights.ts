import { selectDataset, selectRecordedRange } from '../db/queries/datasetQueries';
import { addDaysToDate, addMonthsToDate, type DateRange, type LocalDate } from '../domain/dates';
import { calculateFigures, FIGURE_TOPICS, type FigureTopic } from '../domain/figures/calculateFigures';
import type { FigureContext, TopicFigures } from '../domain/figures/figure';
import { MONEY_TOPICS } from './money';
import { SCHEDULE_TOPICS } from './schedule';
import type { ChangeTopic, Services } from './Services';

/** A null `dateRange` means all dates. */
export type InsightsRequest = { topic: FigureTopic; dateRange: DateRange | null };

export type Insights = TopicFigures & { dateRange: DateRange };

/** Returns the change topics on which the result of `getInsights` depends. */
export function listChangeTopics(topic: FigureTopic): readonly ChangeTopic[] {
  if (topic === 'schedule') return SCHEDULE_TOPICS;
  return topic === 'money' ? MONEY_TOPICS : FIGURE_TOPICS[topic].entityTypes;
}

/** Returns the last 12 months, or null (all dates) when no record is older than that. */
export async function getDefaultInsightsRange({ repository }: Services, today: LocalDate): Promise<DateRange | null> {
  const startDate = addDaysToDate(addMonthsToDate(today, -12), 1);
  const recordedRange = await repository.runQuery((handle) => selectRecordedRange(handle, today));
  return recordedRange.startDate < startDate ? { startDate, endDate: today } : null;
}

export async function getInsights(
  { repository }: Services,
  { topic, dateRange }: InsightsRequest,
  context: FigureContext,
): Promise<Insights> {
  const { entityTypes } = FIGURE_TOPICS[topic];
  const dataset = await repository.runQuery(async (handle) =>
    selectDataset(handle, dateRange ?? (await selectRecordedRange(handle, context.today, entityTypes)), entityTypes),
  );
  return { ...calculateFigures(topic, dataset, context), dateRange: dataset.dateRange };
}

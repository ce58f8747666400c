import type { Dataset, DatasetType } from './dataset';
import { calculateCommunicationFigures, calculateExchangeFigures, calculateIncidentFigures } from './entryFigures';
import type { FigureContext, TopicFigures } from './figure';
import { calculateMoneyFigures } from './moneyFigures';
import { calculateScheduleFigures } from './scheduleFigures';

type TopicDefinition = {
  title: string;
  /** The part of a Dataset that `calculateTopic` reads. */
  entityTypes: DatasetType[];
  calculateTopic(dataset: Dataset, context: FigureContext): TopicFigures;
};

export const FIGURE_TOPICS = {
  exchanges: { title: 'Exchanges', entityTypes: ['exchange'], calculateTopic: calculateExchangeFigures },
  incidents: { title: 'Incidents', entityTypes: ['incident'], calculateTopic: calculateIncidentFigures },
  schedule: { title: 'Schedule', entityTypes: ['dayRecord'], calculateTopic: calculateScheduleFigures },
  communications: {
    title: 'Communications',
    entityTypes: ['communication'],
    calculateTopic: calculateCommunicationFigures,
  },
  money: { title: 'Money', entityTypes: ['expense', 'payment'], calculateTopic: calculateMoneyFigures },
} satisfies Record<string, TopicDefinition>;

export type FigureTopic = keyof typeof FIGURE_TOPICS;

/** Omits empty breakdowns and charts. `figures` is empty when `dataset` has nothing on `topic`. */
export function calculateFigures(
  topic: FigureTopic,
  dataset: Dataset,
  context: FigureContext,
): TopicFigures & { title: string } {
  const { title, calculateTopic } = FIGURE_TOPICS[topic];
  const { figures, breakdowns, charts } = calculateTopic(dataset, context);
  return {
    title,
    figures,
    breakdowns: breakdowns.filter((breakdown) => breakdown.figures.length > 0),
    charts: charts.filter((chart) => chart.items.length > 0),
  };
}

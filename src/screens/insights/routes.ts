import type { FigureSelection } from '../../domain/figures/figureSelection';
import type { ScreenMap } from '../../navigation/routeTypes';
import type { InsightsRequest } from '../../services/insights';
import { InsightEntriesScreen } from './InsightEntriesScreen';
import { InsightsScreen } from './InsightsScreen';

export type InsightsRoutes = {
  Insights: undefined;
  InsightEntries: { request: InsightsRequest; selection: FigureSelection };
};

export const INSIGHTS_SCREENS: ScreenMap<InsightsRoutes> = {
  Insights: InsightsScreen,
  InsightEntries: InsightEntriesScreen,
};

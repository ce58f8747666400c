import type { ScreenMap } from '../../navigation/routeTypes';

export type InsightsRoutes = { Insights: undefined };

export const INSIGHTS_SCREENS: ScreenMap<InsightsRoutes> = {};

import type { ScreenMap } from '../../navigation/routeTypes';

export type ScheduleRoutes = {
  CatchUp: undefined;
  PatternEditor: { recordId: string } | undefined;
  DayDetail: { recordId: string };
};

export const SCHEDULE_SCREENS: ScreenMap<ScheduleRoutes> = {};

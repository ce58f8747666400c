import type { ScreenMap } from '../../navigation/routeTypes';

export type ScheduleRoutes = { CatchUp: undefined };

export const SCHEDULE_SCREENS: ScreenMap<ScheduleRoutes> = {};

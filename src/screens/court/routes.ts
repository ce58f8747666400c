import type { ScreenMap } from '../../navigation/routeTypes';

export type CourtRoutes = {
  CourtEventList: undefined;
  CourtEventDetail: { recordId: string };
  CourtEventForm: { recordId: string } | undefined;
};

export const COURT_SCREENS: ScreenMap<CourtRoutes> = {};

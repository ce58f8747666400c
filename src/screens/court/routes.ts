import type { ScreenMap } from '../../navigation/routeTypes';
import { CourtEventDetailScreen } from './CourtEventDetailScreen';
import { CourtEventFormScreen } from './CourtEventFormScreen';
import { CourtEventListScreen } from './CourtEventListScreen';

export type CourtRoutes = {
  CourtEventList: undefined;
  CourtEventDetail: { recordId: string };
  CourtEventForm: { recordId: string } | undefined;
};

export const COURT_SCREENS: ScreenMap<CourtRoutes> = {
  CourtEventList: CourtEventListScreen,
  CourtEventDetail: CourtEventDetailScreen,
  CourtEventForm: CourtEventFormScreen,
};

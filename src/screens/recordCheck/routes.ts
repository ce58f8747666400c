import type { ScreenMap } from '../../navigation/routeTypes';

export type RecordCheckRoutes = { RecordCheck: undefined };

export const RECORD_CHECK_SCREENS: ScreenMap<RecordCheckRoutes> = {};

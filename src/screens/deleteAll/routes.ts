import type { ScreenMap } from '../../navigation/routeTypes';

export type DeleteAllRoutes = { DeleteAll: undefined };

export const DELETE_ALL_SCREENS: ScreenMap<DeleteAllRoutes> = {};

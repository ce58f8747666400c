import type { ScreenMap } from '../../navigation/routeTypes';

export type ExportRoutes = { Export: undefined };

export const EXPORT_SCREENS: ScreenMap<ExportRoutes> = {};

import type { ScreenMap } from '../../navigation/routeTypes';

export type DataExportRoutes = { DataExport: undefined };

export const DATA_EXPORT_SCREENS: ScreenMap<DataExportRoutes> = {};

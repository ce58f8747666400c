import type { ScreenMap } from '../../navigation/routeTypes';
import { DataExportScreen } from './DataExportScreen';

export type DataExportRoutes = { DataExport: undefined };

export const DATA_EXPORT_SCREENS: ScreenMap<DataExportRoutes> = { DataExport: DataExportScreen };

import type { ScreenMap } from '../../navigation/routeTypes';
import { RecordCheckScreen } from './RecordCheckScreen';

export type RecordCheckRoutes = { RecordCheck: undefined };

export const RECORD_CHECK_SCREENS: ScreenMap<RecordCheckRoutes> = { RecordCheck: RecordCheckScreen };

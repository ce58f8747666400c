import type { ScreenMap } from '../../navigation/routeTypes';
import { DeleteAllScreen } from './DeleteAllScreen';

export type DeleteAllRoutes = { DeleteAll: undefined };

export const DELETE_ALL_SCREENS: ScreenMap<DeleteAllRoutes> = { DeleteAll: DeleteAllScreen };

import type { ScreenMap } from '../../navigation/routeTypes';

export type PrivacyRoutes = { Privacy: undefined; DeleteAll: undefined };

export const PRIVACY_SCREENS: ScreenMap<PrivacyRoutes> = {};

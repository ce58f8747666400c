import type { ScreenMap } from '../../navigation/routeTypes';
import { PrivacyScreen } from './PrivacyScreen';

export type PrivacyRoutes = { Privacy: undefined };

export const PRIVACY_SCREENS: ScreenMap<PrivacyRoutes> = { Privacy: PrivacyScreen };

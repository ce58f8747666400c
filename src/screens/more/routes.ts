import type { ScreenMap } from '../../navigation/routeTypes';
import { CustomOptionsScreen } from './CustomOptionsScreen';
import { DisclaimerScreen } from './DisclaimerScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonDetailScreen } from './PersonDetailScreen';
import { PersonFormScreen } from './PersonFormScreen';

export type MoreRoutes = {
  People: undefined;
  PersonDetail: { recordId: string };
  /** Without parameters the form adds a child. */
  PersonForm: { recordId: string } | undefined;
  CustomOptions: undefined;
  Disclaimer: undefined;
};

export const MORE_SCREENS: ScreenMap<MoreRoutes> = {
  People: PeopleScreen,
  PersonDetail: PersonDetailScreen,
  PersonForm: PersonFormScreen,
  CustomOptions: CustomOptionsScreen,
  Disclaimer: DisclaimerScreen,
};

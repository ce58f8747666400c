import type { ComponentType, ReactElement } from 'react';

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useProfile } from '../context/ProfileContext';
import { BACKUP_SCREENS } from '../screens/backup/routes';
import { COURT_SCREENS } from '../screens/court/routes';
import { DATA_EXPORT_SCREENS } from '../screens/dataExport/routes';
import { DELETE_ALL_SCREENS } from '../screens/deleteAll/routes';
import { EXPORT_SCREENS } from '../screens/export/routes';
import { INSIGHTS_SCREENS } from '../screens/insights/routes';
import { LOG_SCREENS } from '../screens/log/routes';
import { MONEY_SCREENS } from '../screens/money/routes';
import { MORE_SCREENS } from '../screens/more/routes';
import { FirstRunScreen } from '../screens/onboarding/FirstRunScreen';
import { PRIVACY_SCREENS } from '../screens/privacy/routes';
import { RECORD_CHECK_SCREENS } from '../screens/recordCheck/routes';
import { SCHEDULE_SCREENS } from '../screens/schedule/routes';
import type { StackRoutes } from './routeTypes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const FIRST_RUN_SCREENS = { FirstRun: FirstRunScreen, ...BACKUP_SCREENS };

const MAIN_SCREENS = {
  Tabs: TabNavigator,
  ...BACKUP_SCREENS,
  ...COURT_SCREENS,
  ...DATA_EXPORT_SCREENS,
  ...DELETE_ALL_SCREENS,
  ...EXPORT_SCREENS,
  ...INSIGHTS_SCREENS,
  ...LOG_SCREENS,
  ...MONEY_SCREENS,
  ...MORE_SCREENS,
  ...PRIVACY_SCREENS,
  ...RECORD_CHECK_SCREENS,
  ...SCHEDULE_SCREENS,
};

export function StackNavigator(): ReactElement {
  const screens = useProfile().settings.setupCompletedAt ? MAIN_SCREENS : FIRST_RUN_SCREENS;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name as keyof StackRoutes} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

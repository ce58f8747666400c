import type { ComponentType, ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components';
import { useAppTheme } from '../context/AppThemeContext';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { MoneyScreen } from '../screens/money/MoneyScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TEXT_VARIANTS } from '../theme';
import type { TabRoutes } from './routeTypes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 62;

const TABS: { name: keyof TabRoutes; component: ComponentType; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Dashboard', component: DashboardScreen, icon: 'grid-outline', selectedIcon: 'grid' },
  { name: 'Log', component: LogScreen, icon: 'reader-outline', selectedIcon: 'reader' },
  { name: 'Schedule', component: ScheduleScreen, icon: 'calendar-outline', selectedIcon: 'calendar' },
  { name: 'Money', component: MoneyScreen, icon: 'wallet-outline', selectedIcon: 'wallet' },
  {
    name: 'More',
    component: MoreScreen,
    icon: 'ellipsis-horizontal-circle-outline',
    selectedIcon: 'ellipsis-horizontal-circle',
  },
];

export function TabNavigator(): ReactElement {
  const theme = useAppTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.tones.brand.foreground,
        tabBarInactiveTintColor: theme.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [TEXT_VARIANTS.tiny, { marginHorizontal: -5, maxWidth: 80 }],
        tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom, paddingTop: 3 },
      }}
    >
      {TABS.map(({ name, component, icon, selectedIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? selectedIcon : icon} size={24} color={focused ? 'brand' : 'onSurfaceVariant'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

import type { ComponentType } from 'react';

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupRoutes } from '../screens/backup/routes';
import type { CourtRoutes } from '../screens/court/routes';
import type { DataExportRoutes } from '../screens/dataExport/routes';
import type { DeleteAllRoutes } from '../screens/deleteAll/routes';
import type { ExportRoutes } from '../screens/export/routes';
import type { InsightsRoutes } from '../screens/insights/routes';
import type { LogRoutes } from '../screens/log/routes';
import type { MoneyRoutes } from '../screens/money/routes';
import type { MoreRoutes } from '../screens/more/routes';
import type { PrivacyRoutes } from '../screens/privacy/routes';
import type { RecordCheckRoutes } from '../screens/recordCheck/routes';
import type { ScheduleRoutes } from '../screens/schedule/routes';

export type TabRoutes = Record<'Dashboard' | 'Log' | 'Schedule' | 'Money' | 'More', undefined>;

export type StackRoutes = { FirstRun: undefined; Tabs: NavigatorScreenParams<TabRoutes> | undefined } & BackupRoutes &
  CourtRoutes &
  DataExportRoutes &
  DeleteAllRoutes &
  ExportRoutes &
  InsightsRoutes &
  LogRoutes &
  MoneyRoutes &
  MoreRoutes &
  PrivacyRoutes &
  RecordCheckRoutes &
  ScheduleRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The component of each route of one area. */
export type ScreenMap<Routes> = { [Name in keyof Routes & keyof StackRoutes]: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

import type { ScreenMap } from '../../navigation/routeTypes';
import { BackupScreen } from './BackupScreen';
import { RecoveryKeyScreen } from './RecoveryKeyScreen';
import { RestoreScreen } from './RestoreScreen';

export type BackupRoutes = { Backup: undefined; Restore: undefined; RecoveryKey: undefined };

export const BACKUP_SCREENS: ScreenMap<BackupRoutes> = {
  Backup: BackupScreen,
  Restore: RestoreScreen,
  RecoveryKey: RecoveryKeyScreen,
};

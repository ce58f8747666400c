import type { ScreenMap } from '../../navigation/routeTypes';

export type BackupRoutes = { Backup: undefined; Restore: undefined; RecoveryKey: undefined };

export const BACKUP_SCREENS: ScreenMap<BackupRoutes> = {};

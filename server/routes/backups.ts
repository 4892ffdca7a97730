import { backupsApi } from '@erp/core/api/backups';
import { getBackupStatus } from '../domains/backups/status';
import { steppedRoute } from '../http/route';

export const backupRoutes = [
  steppedRoute(backupsApi.status, ({ services }) => getBackupStatus(services)),
];

import { backupStatus } from '../schemas/backups';
import { endpoint } from './endpoint';

export const backupsApi = {
  status: endpoint({
    method: 'GET',
    path: '/backups/status',
    summary: 'When the daily backup last succeeded, and whether it has failed since',
    access: ['admin'],
    reply: backupStatus,
    topics: ['notifications'],
  }),
};

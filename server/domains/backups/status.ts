import type { BackupStatus } from '@erp/core/schemas/backups';
import { backupSchedules } from '../../db/schema';
import { queryGlobal } from '../../db/transaction';
import type { Services } from '../../services';

export async function getBackupStatus({ engine, settings }: Services): Promise<BackupStatus> {
  const [last = { succeededAt: null, failedAt: null }] = await queryGlobal(engine, (db) =>
    db.select().from(backupSchedules),
  );
  return { ...last, daily: settings.backupDaily, keepDays: settings.backupKeepDays };
}

import { z } from 'zod';
import { instant } from './common';

export const backupStatus = z.object({
  daily: z.boolean(),
  keepDays: z.int(),
  succeededAt: instant.nullable(),
  /** Set while the latest try has failed. */
  failedAt: instant.nullable(),
});
export type BackupStatus = z.output<typeof backupStatus>;

import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** When a scheduled backup is next due, and how the last one went. */
export const backupSchedules = pgTable('backup_schedules', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
  succeededAt: instant(),
  /** Cleared by the next success. */
  failedAt: instant(),
});

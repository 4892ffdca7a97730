import { addHours, startOfMinute, subHours } from 'date-fns';
import { lte } from 'drizzle-orm';
import { backUpInChild } from '../backup/back-up';
import { datedFile, pruneBackups } from '../backup/folder';
import { backupSchedules, sessions } from '../db/schema';
import { queryGlobal } from '../db/transaction';
import { notify } from '../domains/notifications/notify';
import type { Services } from '../services';
import { dailyJob, type Job } from './job';

const HOURS = { beforeTheFirst: 1, afterSuccess: 24, afterFailure: 1, afterCrash: 6 };

const later = (now: Date, hours: number) => addHours(startOfMinute(now), hours).toISOString();

/** Whether a backup is due and this server has won it. */
const claim = ({ engine }: Services, now: Date) =>
  queryGlobal(engine, async (db) => {
    // The first one waits until there is something to lose.
    const settled = lte(sessions.createdAt, subHours(now, HOURS.beforeTheFirst).toISOString());
    if (!(await db.$count(backupSchedules)) && !(await db.$count(sessions, settled))) return false;
    const dueAt = later(now, HOURS.afterCrash);
    const won = await db
      .insert(backupSchedules)
      .values({ name: 'daily', dueAt })
      .onConflictDoUpdate({
        target: backupSchedules.name,
        set: { dueAt },
        setWhere: lte(backupSchedules.dueAt, now.toISOString()),
      })
      .returning();
    return won.length > 0;
  });

const tellOfFailure = dailyJob('backup failure', (ctx) =>
  notify(ctx, [
    { kind: 'backup_failed', to: { anyOf: ['admin'] }, values: {}, link: '/settings/backups' },
  ]),
);

export const dailyBackup = (stopping?: AbortSignal): Job => ({
  name: 'daily backup',
  async run(services) {
    const { engine, settings, clock, log } = services;
    const now = clock.now();
    if (!settings.backupDaily || !(await claim(services, now))) return;

    const record = (outcome: Partial<typeof backupSchedules.$inferInsert>) =>
      queryGlobal(engine, (db) => db.update(backupSchedules).set(outcome));
    const file = datedFile(settings.backupDir, now);
    try {
      await backUpInChild({ ...settings, file }, stopping);
    } catch (error) {
      if (stopping?.aborted) return void (await record({ dueAt: now.toISOString() }));
      await record({ dueAt: later(now, HOURS.afterFailure), failedAt: now.toISOString() });
      await tellOfFailure.run(services);
      throw error;
    }
    await record({
      dueAt: later(now, HOURS.afterSuccess),
      succeededAt: now.toISOString(),
      failedAt: null,
    });
    log.info({ file }, 'Backed up');
    await pruneBackups(settings.backupDir, now, settings.backupKeepDays);
  },
});

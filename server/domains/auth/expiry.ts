import { lte } from 'drizzle-orm';
import { attemptCounts, sessions, signInCodes } from '../../db/schema';
import { transactGlobal } from '../../db/transaction';
import type { Services } from '../../services';
import { refreshCutoff } from './sessions';

export function forgetExpiredSignIns({ engine, clock }: Services) {
  const now = clock.now();
  return transactGlobal(engine, async (db) => {
    await db.delete(attemptCounts).where(lte(attemptCounts.resetsAt, now.toISOString()));
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now.toISOString()));
    await db.delete(sessions).where(lte(sessions.refreshedAt, refreshCutoff(now)));
  });
}

import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { attemptCounts } from '../../db/schema';
import { tooMany } from '../../failure';
import { only } from '../shared/rows';
import { hashSecret } from './secrets';

// An address's limit leaves room for a whole shop behind it.
const limits = {
  codesForEmail: { most: 30, minutes: 60 },
  codesFromAddress: { most: 2000, minutes: 60 },
  wrongTriesForEmail: { most: 20, minutes: 24 * 60 },
};

/**
 * Adds to a count that all servers share, and refuses once it had already reached its limit. The
 * count's row stays locked until the transaction ends, so parallel calls cannot slip past.
 */
export async function countAttempts(
  db: Db,
  now: Date,
  limit: keyof typeof limits,
  subject: string,
  attempts = 1,
) {
  const { most, minutes } = limits[limit];
  const lapsed = sql`${attemptCounts.resetsAt} <= ${now.toISOString()}`;
  const { count } = only(
    await db
      .insert(attemptCounts)
      .values({
        key: hashSecret(`${limit} ${subject}`),
        count: attempts,
        resetsAt: addMinutes(now, minutes).toISOString(),
      })
      .onConflictDoUpdate({
        target: attemptCounts.key,
        set: {
          count: sql`excluded.count + case when ${lapsed} then 0 else ${attemptCounts.count} end`,
          resetsAt: sql`case when ${lapsed} or ${attemptCounts.count} = 0 then excluded.resets_at else ${attemptCounts.resetsAt} end`,
        },
      })
      .returning({ count: attemptCounts.count }),
  );
  if (count - attempts >= most)
    throw tooMany('too_many_tries', 'Too many tries: wait, then ask for a new code');
}

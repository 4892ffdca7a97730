import type { Fact } from '@erp/core/rules/review-facts';
import { daysOfPeriod } from '@erp/core/rules/review-periods';
import type { ReviewAction } from '@erp/core/schemas/reviews';
import { sql } from 'drizzle-orm';
import { reviews } from '../../db/schema';
import { notify } from '../notifications/notify';
import { readFacts, readMedians } from '../performance/facts';
import { announceAbout } from '../performance/people';
import type { Context } from '../shared/context';
import { groupBy, own } from '../shared/rows';
import { getReview } from './read';
import { sharedNotice } from './reminders';
import type { RosterEntry } from './roster';
import { beginStep, workerOf } from './standing';
import { requireRevision } from './write';

/** Shares locked reviews of one period, freezing each one's facts as they stand now. */
export async function shareAll(ctx: Context, period: string, finished: readonly RosterEntry[]) {
  const range = daysOfPeriod(period);
  const factsFor = await readFacts(ctx, finished.map(workerOf), range);
  const frozen: { id: string; facts: Fact[] }[] = [];
  for (const [branchId, group] of groupBy(finished, (review) => review.branchId)) {
    const medians = await readMedians(ctx, branchId, range);
    for (const { id, employeeId } of group)
      frozen.push({ id, facts: factsFor(employeeId, medians) });
  }
  await ctx.db
    .update(reviews)
    .set({ status: 'shared', sharedAt: ctx.now, everShared: true, facts: sql`frozen.facts` })
    .from(sql`json_to_recordset(${JSON.stringify(frozen)}::json) as frozen(id uuid, facts jsonb)`)
    .where(own(ctx, reviews, sql`${reviews.id} = frozen.id`));
  await notify(ctx, finished.map(sharedNotice));
}

export async function shareReview(ctx: Context, id: string, { revision }: ReviewAction) {
  const review = await beginStep(ctx, id, 'share');
  requireRevision(revision, review.revision);
  await shareAll(ctx, review.period, [review]);
  announceAbout(ctx, review, 'open');
  return getReview(ctx, id);
}

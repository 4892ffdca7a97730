import type { Medians } from '@erp/core/rules/review-facts';
import { daysOfPeriod } from '@erp/core/rules/review-periods';
import type { ReviewAction } from '@erp/core/schemas/reviews';
import { eq, sql } from 'drizzle-orm';
import { reviews } from '../../db/schema';
import type { Caller } from '../../http/route';
import { notify } from '../notifications/notify';
import { readFacts, readMedians } from '../performance/facts';
import { announceAbout } from '../performance/people';
import type { Context } from '../shared/context';
import type { RepeatableCall } from '../shared/once';
import { anyOf, groupBy, own } from '../shared/rows';
import { getReview } from './read';
import { findCycle, getCycle } from './read-cycles';
import { sharedNotice } from './reminders';
import { selectRoster, type RosterEntry } from './roster';
import { beginStep, handledByCaller, workerOf } from './standing';
import { requireRevision } from './write';

const REVIEWS_A_STEP = 25;

/** Shares locked reviews of one period and branch, freezing each one's facts as they stand now. */
async function share(ctx: Context, period: string, medians: Medians, finished: RosterEntry[]) {
  const factsFor = await readFacts(ctx, finished.map(workerOf), daysOfPeriod(period));
  const frozen = finished.map(({ id, employeeId }) => ({
    id,
    facts: factsFor(employeeId, medians),
  }));
  await ctx.db
    .update(reviews)
    .set({ status: 'shared', sharedAt: ctx.now, everShared: true, facts: sql`frozen.facts` })
    .from(sql`json_to_recordset(${JSON.stringify(frozen)}::json) as frozen(id uuid, facts jsonb)`)
    .where(own(ctx, reviews, sql`${reviews.id} = frozen.id`));
  await notify(ctx, finished.map(sharedNotice));
}

export async function shareReview(ctx: Context, id: string, { revision }: ReviewAction) {
  const review = await beginStep(ctx, id, 'share');
  const { period, branchId } = review;
  requireRevision(revision, review.revision);
  await share(ctx, period, await readMedians(ctx, branchId, daysOfPeriod(period)), [review]);
  announceAbout(ctx, review, 'open');
  return getReview(ctx, id);
}

const isWritten = eq(reviews.status, 'submitted');

async function listWritten(ctx: Context, cycleId: string) {
  const { period } = await findCycle(ctx, cycleId);
  const roster = await selectRoster(
    ctx,
    eq(reviews.cycleId, cycleId),
    isWritten,
    handledByCaller(ctx),
  );
  return {
    period,
    written: roster.map(({ id, branchId, revision }) => ({ id, branchId, revision })),
  };
}

async function lockUnchanged(ctx: Context, listed: Pick<RosterEntry, 'id' | 'revision'>[]) {
  const revisions = new Map(listed.map(({ id, revision }) => [id, revision]));
  const roster = await selectRoster(
    ctx,
    anyOf(reviews.id, [...revisions.keys()]),
    isWritten,
    handledByCaller(ctx),
  )
    .orderBy(reviews.id)
    .for('no key update', { of: reviews });
  return roster.filter(({ id, revision }) => revisions.get(id) === revision);
}

/** In short steps, so that tills never wait. A repeat of the call finishes the first one's list. */
export async function shareCycle(caller: Caller, id: string, call: RepeatableCall) {
  const { period, written } = await caller.step((ctx) => listWritten(ctx, id), call);
  for (const [branchId, waiting] of groupBy(written, (review) => review.branchId)) {
    const medians = await caller.step((ctx) => readMedians(ctx, branchId, daysOfPeriod(period)));
    while (waiting.length > 0) {
      const next = waiting.splice(0, REVIEWS_A_STEP);
      await caller.step(async (ctx) => share(ctx, period, medians, await lockUnchanged(ctx, next)));
    }
  }
  return caller.step((ctx) => {
    ctx.announce({ topic: 'reviews' });
    return getCycle(ctx, id);
  });
}

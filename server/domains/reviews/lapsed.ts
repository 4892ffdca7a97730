import { and, eq, isNull, ne, notExists } from 'drizzle-orm';
import { reviewFeedback, reviews } from '../../db/schema';
import { findOwnEmployee } from '../employees/read';
import type { BusinessContext, Context } from '../shared/context';
import { anyOf, own } from '../shared/rows';
import type { CycleRow } from './roster';

/** On closing a cycle. Nobody gets out of their own review this way. */
export async function skipUnbegun(ctx: Context, cycle: CycleRow) {
  const caller = await findOwnEmployee(ctx);
  const unbegun = and(eq(reviews.status, 'draft'), eq(reviews.revision, 0));
  const others = caller && ne(reviews.employeeId, caller.id);
  await ctx.db
    .update(reviews)
    .set({ status: 'skipped' })
    .where(own(ctx, reviews, eq(reviews.cycleId, cycle.id), unbegun, others));
}

/**
 * A cycle opened by mistake can be closed and opened afresh. Of the reviews that lapsed with it,
 * blank ones make way for new ones, and those with a self review or feedback carry on.
 */
export async function takeOverLapsed(ctx: BusinessContext, { id, period, branchIds }: CycleRow) {
  const lapsed = own(
    ctx,
    reviews,
    eq(reviews.period, period),
    anyOf(reviews.branchId, branchIds),
    eq(reviews.status, 'skipped'),
    isNull(reviews.skipReason),
  );
  const feedback = ctx.db
    .select()
    .from(reviewFeedback)
    .where(own(ctx, reviewFeedback, eq(reviewFeedback.reviewId, reviews.id)));
  await ctx.db.delete(reviews).where(and(lapsed, eq(reviews.selfRevision, 0), notExists(feedback)));
  await ctx.db.update(reviews).set({ status: 'draft', cycleId: id }).where(lapsed);
}

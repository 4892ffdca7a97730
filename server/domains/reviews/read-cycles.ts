import { finishedStatuses, type ReviewStatus } from '@erp/core/rules/review-access';
import { spreadOf } from '@erp/core/rules/review-scores';
import type { CycleSpread, ReviewCycle, ReviewCycleQuery } from '@erp/core/schemas/review-cycles';
import { count, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { employees, members, reviewCycles, reviews, reviewTemplates } from '../../db/schema';
import { noAccess, notFound } from '../../failure';
import { findBranch, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, byId, groupBy, idsOf, only, own } from '../shared/rows';
import { selectRoster, type CycleRow, type RosterEntry } from './roster';
import { readableByCaller, withEmployee } from './standing';

const selectCycles = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(reviewCycles), templateName: reviewTemplates.name })
    .from(reviewCycles)
    .innerJoin(
      reviewTemplates,
      own(ctx, reviewTemplates, eq(reviewTemplates.id, reviewCycles.templateId)),
    );

/** A cycle that covers at least one of the caller's branches. */
export async function findCycle(ctx: Context, id: string) {
  const [cycle] = await selectCycles(ctx).where(byId(ctx, reviewCycles, id));
  if (!cycle) throw notFound('Cycle');
  if (!cycle.branchIds.some((branchId) => worksIn(ctx, branchId))) throw noAccess();
  return cycle;
}

async function withCounts(ctx: Context, cycles: (CycleRow & { templateName: string })[]) {
  const ids = idsOf(cycles);
  const tallies = await ctx.db
    .select({ cycleId: reviews.cycleId, status: reviews.status, count: count() })
    .from(reviews)
    .innerJoin(employees, withEmployee(ctx))
    .where(own(ctx, reviews, anyOf(reviews.cycleId, ids), readableByCaller(ctx)))
    .groupBy(reviews.cycleId, reviews.status);
  const byCycle = groupBy(tallies, ({ cycleId }) => cycleId);

  return cycles.map((cycle): ReviewCycle => {
    const counts: Record<ReviewStatus, number> = {
      draft: 0,
      submitted: 0,
      shared: 0,
      acknowledged: 0,
      skipped: 0,
    };
    for (const tally of byCycle.get(cycle.id) ?? []) counts[tally.status] = tally.count;
    const branchIds = cycle.branchIds.filter((branchId) => worksIn(ctx, branchId));
    return { ...cycle, counts, branchIds, editable: branchIds.length === cycle.branchIds.length };
  });
}

export const getCycle = async (ctx: Context, id: string) =>
  only(await withCounts(ctx, [await findCycle(ctx, id)]));

export async function listCycles(ctx: Context, query: ReviewCycleQuery) {
  const where = own(
    ctx,
    reviewCycles,
    sql`${reviewCycles.branchIds} && ${sql.param(ctx.member.branchIds)}`,
    query.open === undefined ? undefined : sql`(${isNull(reviewCycles.closedAt)}) = ${query.open}`,
  );
  const by = { openedOn: reviewCycles.openedOn, id: reviewCycles.id };
  const page = await listPage(selectCycles(ctx), { where, by, descending: true }, query);
  return { ...page, items: await withCounts(ctx, page.items) };
}

export async function getSpread(ctx: Context, id: string): Promise<CycleSpread> {
  await findCycle(ctx, id);
  const [finished, people] = await Promise.all([
    selectRoster(
      ctx,
      eq(reviews.cycleId, id),
      inArray(reviews.status, finishedStatuses),
      readableByCaller(ctx),
    ),
    ctx.db
      .select({ userId: members.userId, name: members.name })
      .from(members)
      .where(own(ctx, members)),
  ]);
  const names = new Map(people.map(({ userId, name }) => [userId, name]));
  const spread = (entries: RosterEntry[]) =>
    spreadOf(entries.flatMap(({ weightedScore }) => weightedScore ?? []));
  const spreadBy = (field: 'reviewerId' | 'branchId', nameOf: (id: string) => string) =>
    [...groupBy(finished, (entry) => entry[field])]
      .flatMap(([key, entries]) => (key ? { id: key, name: nameOf(key), ...spread(entries) } : []))
      .sort((a, b) => Number(b.mean) - Number(a.mean));

  return {
    overall: spread(finished),
    reviewers: spreadBy('reviewerId', (userId) => names.get(userId) ?? ''),
    branches: spreadBy('branchId', (branchId) => findBranch(ctx, branchId).name),
  };
}

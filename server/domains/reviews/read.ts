import { isShared, stepsOpenTo } from '@erp/core/rules/review-access';
import { withoutTellingMedians } from '@erp/core/rules/review-facts';
import { daysOfPeriod } from '@erp/core/rules/review-periods';
import { wholeScore } from '@erp/core/rules/review-scores';
import type { PageQuery } from '@erp/core/schemas/common';
import type { FactSheet } from '@erp/core/schemas/performance';
import type { Review, ReviewQuery, ReviewSummary } from '@erp/core/schemas/reviews';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { employees, improvementPlans, members, reviews, reviewVersions } from '../../db/schema';
import { liveFacts } from '../performance/facts';
import { inBranches } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { anyOf, ifGiven, matching, nameOfUser, own } from '../shared/rows';
import { awardsOf } from './read-awards';
import { feedbackOn } from './feedback';
import {
  contextColumns,
  findReview,
  knownToSubject,
  readableByCaller,
  withEmployee,
  workerOf,
  type FoundReview,
} from './standing';

const { criteria, facts, privateNote, adjustments, selfNote, ...lightColumns } =
  getTableColumns(reviews);

const selectSummaries = (ctx: Context) =>
  ctx.db
    .select({ ...lightColumns, ...contextColumns(ctx), searchText: employees.searchText })
    .from(reviews)
    .innerJoin(employees, withEmployee(ctx));

const scored = <Row extends { weightedScore: string | null }>(row: Row) => ({
  ...row,
  score: row.weightedScore === null ? null : wholeScore(row.weightedScore),
});

/** Until it is shared, the subject learns nothing of the manager's part, not even that it is done. */
function summaryForSubject<Shown extends ReviewSummary>(review: Shown): Shown {
  if (isShared(review)) return review;
  return {
    ...review,
    status: review.status === 'submitted' ? 'draft' : review.status,
    score: undefined,
    weightedScore: undefined,
    ratedScore: undefined,
    ratings: undefined,
    note: undefined,
  };
}

function forSubject(review: Review): Review {
  const { privateNote, adjustments, revision, editorName, skipReason, ...shown } = review;
  return {
    ...summaryForSubject(shown),
    versions: review.versions
      .filter(({ sharedAt }) => sharedAt)
      .map(({ privateNote, ...version }) => version),
    awards: review.awards
      .filter(({ status }) => isShared(review) && status === 'approved')
      .map(({ note, ...award }) => award),
  };
}

export async function listReviews(ctx: Context, query: ReviewQuery) {
  const { status, hrShares, reviewerId } = reviews;
  const toDo = sql`${reviewerId} = ${ctx.member.userId} and (${status} = 'draft' or (${status} = 'submitted' and not ${hrShares}))`;
  const where = own(
    ctx,
    reviews,
    readableByCaller(ctx),
    query.branchId ? inBranches(ctx, reviews.branchId, query.branchId) : undefined,
    query.toDo ? toDo : undefined,
    ifGiven(reviews.employeeId, query.employeeId),
    ifGiven(reviews.cycleId, query.cycleId),
    ifGiven(reviews.period, query.period),
    ifGiven(reviews.disagreed, query.disagreed),
    ifGiven(reviewerId, query.reviewerId),
    ifGiven(status, query.status),
    matching(employees.searchText, query.q),
  );
  const order =
    query.cycleId || query.toDo
      ? { by: { searchText: employees.searchText, id: reviews.id } }
      : { by: { periodEnd: reviews.periodEnd, id: reviews.id }, descending: true };
  return mapPage(await listPage(selectSummaries(ctx), { where, ...order }, query), scored);
}

export async function listOwnReviews(ctx: Context, query: PageQuery) {
  const where = own(ctx, reviews, eq(employees.userId, ctx.member.userId), knownToSubject);
  const by = { periodEnd: reviews.periodEnd, id: reviews.id };
  const page = await listPage(selectSummaries(ctx), { where, by, descending: true }, query);
  return mapPage(page, (row) => summaryForSubject(scored(row)));
}

const versionsOf = (ctx: Context, reviewId: string) =>
  ctx.db
    .select({ ...getTableColumns(reviewVersions), byName: nameOfUser(ctx, reviewVersions.by) })
    .from(reviewVersions)
    .where(own(ctx, reviewVersions, eq(reviewVersions.reviewId, reviewId)))
    .orderBy(desc(reviewVersions.id));

const latestPlanOf = (ctx: Context, { id, employeeId }: FoundReview) =>
  ctx.db
    .select({ id: improvementPlans.id })
    .from(improvementPlans)
    .where(
      own(
        ctx,
        improvementPlans,
        eq(improvementPlans.employeeId, employeeId),
        eq(improvementPlans.reviewId, id),
      ),
    )
    .orderBy(desc(improvementPlans.at))
    .limit(1);

async function namedAdjustments(ctx: Context, review: FoundReview) {
  const userIds = review.adjustments.map(({ by }) => by);
  if (userIds.length === 0) return [];
  const people = await ctx.db
    .select()
    .from(members)
    .where(own(ctx, members, anyOf(members.userId, userIds)));
  return review.adjustments.map((adjustment) => ({
    ...adjustment,
    byName: people.find(({ userId }) => userId === adjustment.by)?.name ?? null,
  }));
}

export async function getReview(ctx: Context, id: string): Promise<Review> {
  const found = await findReview(ctx, id);
  const { standing } = found;
  const [versions, awards, [plan], adjustments, feedback] = await Promise.all([
    versionsOf(ctx, id),
    awardsOf(ctx, id),
    latestPlanOf(ctx, found),
    namedAdjustments(ctx, found),
    standing.reviewer ? feedbackOn(ctx, id) : undefined,
  ]);
  const self = { ratings: found.selfRatings, note: found.selfNote, revision: found.selfRevision };
  const review = {
    ...scored(found),
    self: standing.subject || found.selfSubmittedAt ? self : undefined,
    versions,
    awards,
    adjustments,
    feedback,
    planId: plan?.id ?? null,
    steps: stepsOpenTo(standing, found),
  };
  return standing.subject ? forSubject(review) : review;
}

export async function getReviewFacts(ctx: Context, id: string): Promise<FactSheet> {
  const review = await findReview(ctx, id);
  const range = daysOfPeriod(review.period);
  const facts = review.facts ?? (await liveFacts(ctx, workerOf(review), review.branchId, range));
  return { ...range, facts: review.own ? withoutTellingMedians(facts) : facts };
}

import {
  handles,
  reviewSteps,
  sharedStatuses,
  type ReviewStep,
  type Standing,
} from '@erp/core/rules/review-access';
import { eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { employees, reviewCycles, reviews } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { noAccess, notFound, refused } from '../../failure';
import { isActive } from '../employees/read';
import { announceAbout, isCaller, managedByCaller, ownReview } from '../performance/people';
import { can } from '../shared/access';
import type { Context } from '../shared/context';
import { anyOf, byId, nameOfUser, own } from '../shared/rows';

export const withEmployee = (tx: Transaction) =>
  own(tx, employees, eq(employees.id, reviews.employeeId));

// Conditions on `reviews` joined with `employees`.

/** A review belongs to the branch where it was made, and follows its subject to a new one. */
const inCallersBranches = ({ member: { branchIds } }: Context) =>
  sql<boolean>`(${anyOf(reviews.branchId, branchIds)} or ${anyOf(employees.branchId, branchIds)})`;

export function handledByCaller(ctx: Context) {
  const related = can(ctx, 'hr.review')
    ? sql`true`
    : or(eq(reviews.reviewerId, ctx.member.userId), managedByCaller(ctx));
  return sql`(not ${isCaller(ctx)} and ${inCallersBranches(ctx)} and ${related})`;
}

/** The reviews whose score the caller may know. Every list, count and mean keeps to these. */
export const readableByCaller = (ctx: Context) =>
  or(handledByCaller(ctx), sql`(${isCaller(ctx)} and ${inArray(reviews.status, sharedStatuses)})`);

/** The reviews that their subject knows to exist. */
export const knownToSubject = sql<boolean>`(${reviews.everShared} or (${reviews.selfReview} and ${reviews.status} <> 'skipped'))`;

/** The columns that say whom a review is about, who writes it and by when. */
export const contextColumns = (ctx: Context) => ({
  employeeName: employees.name,
  jobTitle: employees.jobTitle,
  userId: employees.userId,
  employeeActive: isActive(ctx.today),
  own: isCaller(ctx),
  reviewerName: nameOfUser(ctx, reviews.reviewerId),
  dueDate: sql<string | null>`(select due_date::text from ${reviewCycles}
    where ${own(ctx, reviewCycles, eq(reviewCycles.id, reviews.cycleId))})`,
});

/** A review with what the caller is to it. Anyone with no part in it is turned away. */
export async function findReview(ctx: Context, id: string, { lock = false } = {}) {
  const query = ctx.db
    .select({
      ...getTableColumns(reviews),
      ...contextColumns(ctx),
      editorName: nameOfUser(ctx, reviews.editedBy),
      nearby: inCallersBranches(ctx),
      managed: managedByCaller(ctx),
      known: knownToSubject,
    })
    .from(reviews)
    .innerJoin(employees, withEmployee(ctx))
    .where(byId(ctx, reviews, id));
  const [review] = await (lock ? query.for('no key update', { of: reviews }) : query);
  if (!review || (review.own && !review.known)) throw notFound('Review');

  const involved = review.nearby && !review.own;
  const standing: Standing = {
    subject: review.own,
    reviewer: involved && review.reviewerId === ctx.member.userId,
    manager: involved && review.managed,
    hr: involved && can(ctx, 'hr.review'),
  };
  if (!standing.subject && !handles(standing)) throw noAccess();
  return { ...review, standing };
}

export type FoundReview = Awaited<ReturnType<typeof findReview>>;

/** Locks a review for a step, if the caller may take that step now. */
export async function beginStep(ctx: Context, id: string, step: ReviewStep) {
  const review = await findReview(ctx, id, { lock: true });
  const { who, when } = reviewSteps[step];
  if (!who(review.standing, review)) throw review.own ? ownReview() : noAccess();
  if (!when(review)) throw refused('review_step_closed', 'The review is not at this step');
  return review;
}

/** A `typing` change is told only to those who write that part, not to the whole branch. */
export async function changeReview(
  ctx: Context,
  review: FoundReview,
  work: 'open' | 'private' | 'typing',
  changes: Partial<typeof reviews.$inferInsert>,
) {
  await ctx.db
    .update(reviews)
    .set(changes)
    .where(byId(ctx, reviews, review.id));
  if (work !== 'typing') return announceAbout(ctx, review, work);
  const others = review.own ? [] : [review.reviewerId, review.editedBy];
  const userIds = [
    ctx.member.userId,
    ...others.flatMap((id) => (id && id !== review.userId ? id : [])),
  ];
  ctx.announce({ topic: 'reviews' }, { userIds });
}

type Identified = Pick<FoundReview, 'id' | 'employeeId' | 'employeeName' | 'userId' | 'period'>;

export const workerOf = ({ employeeId, userId }: Identified) => ({ id: employeeId, userId });

/** The parts of a notice that name a review and lead to it. */
export const about = ({ id, employeeName, period }: Identified) => ({
  values: { name: employeeName, period },
  link: `/reviews/${id}`,
});

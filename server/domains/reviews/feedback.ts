import type { PageQuery } from '@erp/core/schemas/common';
import type { FeedbackRequest } from '@erp/core/schemas/reviews';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { employees, reviewFeedback, reviews } from '../../db/schema';
import { notFound, refused } from '../../failure';
import { notify } from '../notifications/notify';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, hasRow, nameOfUser, only, own } from '../shared/rows';
import { requireColleague } from './colleagues';
import { beginStep, withEmployee } from './standing';

const stillWanted = sql<boolean>`(${reviewFeedback.answeredAt} is null and ${reviews.status} in ('draft', 'submitted'))`;

const selectFeedback = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(reviewFeedback),
      employeeName: employees.name,
      period: reviews.period,
      reviewerId: reviews.reviewerId,
      reviewerName: nameOfUser(ctx, reviews.reviewerId),
      colleagueName: nameOfUser(ctx, reviewFeedback.userId),
      open: stillWanted,
    })
    .from(reviewFeedback)
    .innerJoin(reviews, own(ctx, reviews, eq(reviews.id, reviewFeedback.reviewId)))
    .innerJoin(employees, withEmployee(ctx));

const askedOfCaller = ({ member }: Context) => eq(reviewFeedback.userId, member.userId);

export const feedbackOn = (ctx: Context, reviewId: string) =>
  selectFeedback(ctx)
    .where(own(ctx, reviewFeedback, eq(reviewFeedback.reviewId, reviewId)))
    .orderBy(reviewFeedback.askedAt);

export function listOwnFeedback(ctx: Context, query: PageQuery) {
  const where = own(ctx, reviewFeedback, askedOfCaller(ctx), stillWanted);
  const by = { askedAt: reviewFeedback.askedAt, id: reviewFeedback.id };
  return listPage(selectFeedback(ctx), { where, by }, query);
}

export async function getOwnFeedback(ctx: Context, id: string) {
  const [request] = await selectFeedback(ctx).where(
    own(ctx, reviewFeedback, eq(reviewFeedback.id, id), askedOfCaller(ctx)),
  );
  if (!request) throw notFound('Feedback');
  return request;
}

export async function askForFeedback(ctx: Context, reviewId: string, input: FeedbackRequest) {
  const { id, userId } = input;
  const review = await beginStep(ctx, reviewId, 'askFeedback');
  await requireColleague(ctx, review, userId, 'userId');
  const asked = [eq(reviewFeedback.reviewId, reviewId), eq(reviewFeedback.userId, userId)];
  if (await hasRow(ctx, reviewFeedback, ...asked)) {
    throw refused('already_asked', 'This colleague has been asked already', { field: 'userId' });
  }
  ctx.stage.insert(reviewFeedback, [{ ...input, reviewId, askedAt: ctx.now }]);
  ctx.announce({ topic: 'reviews' }, { userIds: [userId, ctx.member.userId] });
  await notify(ctx, [
    {
      kind: 'feedback_asked',
      to: { userIds: [userId] },
      values: { asker: ctx.member.name, name: review.employeeName },
      link: `/reviews/feedback/${id}`,
    },
  ]);
  return only(await selectFeedback(ctx).where(byId(ctx, reviewFeedback, id)));
}

export async function giveFeedback(ctx: Context, id: string, answer: string) {
  ctx.lock(`feedback ${id}`);
  const { open, reviewId, reviewerId, employeeName } = await getOwnFeedback(ctx, id);
  if (!open) throw refused('feedback_closed', 'This feedback is no longer wanted');
  await ctx.db
    .update(reviewFeedback)
    .set({ answer, answeredAt: ctx.now })
    .where(byId(ctx, reviewFeedback, id));
  const to = { userIds: reviewerId ? [reviewerId] : [] };
  ctx.announce({ topic: 'reviews' }, to);
  await notify(ctx, [
    { kind: 'feedback_given', to, values: { name: employeeName }, link: `/reviews/${reviewId}` },
  ]);
  return getOwnFeedback(ctx, id);
}

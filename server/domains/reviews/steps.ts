import { dec } from '@erp/core/money';
import { isFinished, isShared } from '@erp/core/rules/review-access';
import type { Acknowledgement, NewAdjustment, ReviewAction } from '@erp/core/schemas/reviews';
import { reviewVersions } from '../../db/schema';
import { notify, type Notice } from '../notifications/notify';
import type { Context } from '../shared/context';
import { newId } from '../shared/rows';
import { requireColleague } from './colleagues';
import { getReview } from './read';
import { tellIfAllWritten } from './reminders';
import { about, beginStep, changeReview, type FoundReview } from './standing';
import { requireRevision, unrated } from './write';

const tell = (
  ctx: Context,
  review: FoundReview,
  kind: Notice['kind'],
  ...userIds: (string | null)[]
) => notify(ctx, [{ kind, to: { userIds }, except: [ctx.member.userId], ...about(review) }]);

export async function submitReview(ctx: Context, id: string, { revision }: ReviewAction) {
  const review = await beginStep(ctx, id, 'submit');
  requireRevision(revision, review.revision);
  if (!review.weightedScore) throw unrated();
  await changeReview(ctx, review, 'private', { status: 'submitted' });
  await tellIfAllWritten(ctx, review);
  return getReview(ctx, id);
}

export async function adjustScore(ctx: Context, id: string, input: NewAdjustment) {
  const review = await beginStep(ctx, id, 'adjust');
  const [from, to] = [review.weightedScore, dec(input.weightedScore).toFixed(2)];
  if (!from) throw unrated();
  const adjustment = { from, to, reason: input.reason, at: ctx.now, by: ctx.member.userId };
  await changeReview(ctx, review, 'private', {
    weightedScore: to,
    adjustments: [...review.adjustments, adjustment],
    revision: review.revision + 1,
  });
  await tell(ctx, review, 'review_adjusted', review.reviewerId);
  return getReview(ctx, id);
}

export async function acknowledgeReview(ctx: Context, id: string, input: Acknowledgement) {
  const review = await beginStep(ctx, id, 'acknowledge');
  const { reviewerId, userId, branchId } = review;
  await changeReview(ctx, review, 'open', {
    status: 'acknowledged',
    acknowledgedAt: ctx.now,
    reply: input.reply,
    disagreed: input.disagree,
  });
  await tell(ctx, review, input.disagree ? 'review_disagreed' : 'review_acknowledged', reviewerId);
  if (input.disagree) {
    const to = { anyOf: ['hr.review'] as const, branchId };
    await notify(ctx, [
      { kind: 'review_disagreed', to, except: [reviewerId, userId], ...about(review) },
    ]);
  }
  return getReview(ctx, id);
}

export async function reopenReview(ctx: Context, id: string, reason: string) {
  const review = await beginStep(ctx, id, 'reopen');
  const { weightedScore } = review;
  if (weightedScore && isFinished(review)) {
    const stamp = { id: newId(), reviewId: id, reason, at: ctx.now, by: ctx.member.userId };
    ctx.stage.insert(reviewVersions, [{ ...review, ...stamp, weightedScore }]);
  }
  await changeReview(ctx, review, isShared(review) ? 'open' : 'private', {
    status: 'draft',
    revision: review.revision + 1,
    weightedScore: review.ratedScore,
    adjustments: [],
    skipReason: null,
    facts: null,
    sharedAt: null,
    acknowledgedAt: null,
    reply: null,
    disagreed: false,
  });
  const subject = isShared(review) ? review.userId : null;
  await tell(ctx, review, 'review_reopened', review.reviewerId, subject);
  return getReview(ctx, id);
}

export async function reassignReview(ctx: Context, id: string, reviewerId: string) {
  const review = await beginStep(ctx, id, 'reassign');
  await requireColleague(ctx, review, reviewerId, 'reviewerId');
  await changeReview(ctx, review, 'private', { reviewerId, reviewerChosen: true });
  await notify(ctx, [
    {
      ...about(review),
      kind: 'reviews_assigned',
      to: { userIds: [reviewerId] },
      except: [ctx.member.userId, review.reviewerId],
      values: { period: review.period, names: review.employeeName },
    },
  ]);
  return getReview(ctx, id);
}

export async function skipReview(ctx: Context, id: string, skipReason: string) {
  const review = await beginStep(ctx, id, 'skip');
  const work = review.selfReview ? 'open' : 'private';
  await changeReview(ctx, review, work, { status: 'skipped', skipReason });
  return getReview(ctx, id);
}

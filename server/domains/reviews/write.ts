import { daysOfPeriod } from '@erp/core/rules/review-periods';
import { weightedScoreOf, type Ratings } from '@erp/core/rules/review-scores';
import type { ReviewTemplate } from '@erp/core/schemas/review-templates';
import type {
  NewReview,
  ReviewAction,
  ReviewChanges,
  SelfChanges,
} from '@erp/core/schemas/reviews';
import { eq } from 'drizzle-orm';
import { reviews } from '../../db/schema';
import { invalid, noAccess, refused } from '../../failure';
import { requireEmployed } from '../employees/read';
import { notify } from '../notifications/notify';
import { announceAbout, findFollowed } from '../performance/people';
import type { Context } from '../shared/context';
import { own } from '../shared/rows';
import { getReview } from './read';
import { selfReviewNotice } from './reminders';
import { about, beginStep, changeReview, type FoundReview } from './standing';
import { findUsableTemplate } from './templates';

/** A review with nothing written yet, holding its own copy of the template. */
export function blankReview(
  person: { id: string; branchId: string },
  template?: Pick<ReviewTemplate, 'name' | 'criteria'>,
) {
  const criteria = template?.criteria ?? [];
  const unrated = criteria.map(() => null);
  return {
    employeeId: person.id,
    branchId: person.branchId,
    templateName: template?.name,
    criteria,
    ratings: unrated,
    selfRatings: unrated,
  };
}

export async function createReview(ctx: Context, input: NewReview) {
  const { id, period, note, privateNote, selfReview } = input;
  const person = await findFollowed(ctx, input.employeeId, 'employeeId');
  if (!person.reviewable) throw noAccess();
  const template = input.templateId ? await findUsableTemplate(ctx, input.templateId) : undefined;
  const { from, to } = daysOfPeriod(period);
  requireEmployed(person, from, to, 'period');
  const [existing] = await ctx.db
    .select({ reviewId: reviews.id })
    .from(reviews)
    .where(own(ctx, reviews, eq(reviews.employeeId, person.id), eq(reviews.period, period)));
  if (existing) {
    throw refused('review_exists', `${person.name} already has a review for this period`, {
      field: 'period',
      details: { ...existing, name: person.name },
    });
  }

  const score = input.score?.toFixed(2);
  ctx.stage.insert(reviews, [
    {
      ...blankReview(person, template),
      id,
      period,
      periodEnd: to,
      status: template ? 'draft' : 'submitted',
      reviewerId: ctx.member.userId,
      reviewerChosen: true,
      editedBy: ctx.member.userId,
      ratedScore: score,
      weightedScore: score,
      note,
      privateNote,
      selfReview,
    },
  ]);
  announceAbout(ctx, person, selfReview ? 'open' : 'private');
  if (selfReview) await notify(ctx, [selfReviewNotice({ id, period, userId: person.userId })]);
  return getReview(ctx, id);
}

/** Refuses a caller who names a revision that is no longer the latest. */
export function requireRevision(seen: number | undefined, latest: number) {
  if (seen === undefined || seen === latest) return;
  throw refused('review_changed', 'This review was changed meanwhile. Read it again first');
}

export const unrated = () => refused('review_unrated', 'Rate at least one criterion first');

function requireFitting({ criteria }: FoundReview, ratings?: Ratings) {
  if (!ratings || ratings.length === criteria.length) return;
  throw invalid('ratings', 'invalid_input', `Give ${criteria.length} ratings, or null for none`);
}

export async function updateReview(ctx: Context, id: string, input: ReviewChanges) {
  const { revision, score, ...changes } = input;
  const review = await beginStep(ctx, id, 'write');
  const me = ctx.member.userId;
  const quick = review.criteria.length === 0;
  requireFitting(review, changes.ratings);
  if (score && !quick) throw invalid('score', 'invalid_input', 'The ratings give this score');
  requireRevision(revision, review.revision);
  if (revision === undefined && (review.editedBy ?? me) !== me) {
    throw refused('review_changed', 'Someone else wrote this. Send the revision that you read');
  }

  const ratedScore = quick
    ? (score?.toFixed(2) ?? review.ratedScore)
    : weightedScoreOf(review.criteria, changes.ratings ?? review.ratings);
  await changeReview(ctx, review, review.status === 'draft' ? 'typing' : 'private', {
    ...changes,
    ratedScore,
    weightedScore: ratedScore,
    status: ratedScore ? review.status : 'draft',
    reviewerId: review.reviewerId ?? me,
    revision: review.revision + 1,
    editedBy: me,
  });
  return getReview(ctx, id);
}

export async function updateSelfReview(ctx: Context, id: string, changes: SelfChanges) {
  const review = await beginStep(ctx, id, 'writeSelf');
  requireFitting(review, changes.ratings);
  requireRevision(changes.revision, review.selfRevision);
  await changeReview(ctx, review, 'typing', {
    selfRatings: changes.ratings,
    selfNote: changes.note,
    selfRevision: review.selfRevision + 1,
  });
  return getReview(ctx, id);
}

export async function submitSelfReview(ctx: Context, id: string, { revision }: ReviewAction) {
  const review = await beginStep(ctx, id, 'writeSelf');
  requireRevision(revision, review.selfRevision);
  const selfScore = weightedScoreOf(review.criteria, review.selfRatings);
  if (!selfScore) throw unrated();
  await changeReview(ctx, review, 'open', { selfScore, selfSubmittedAt: ctx.now });
  await notify(ctx, [
    { kind: 'self_review_sent', to: { userIds: [review.reviewerId] }, ...about(review) },
  ]);
  return getReview(ctx, id);
}

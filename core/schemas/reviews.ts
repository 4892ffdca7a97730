import { z } from 'zod';
import { reviewStatuses, reviewStepNames } from '../rules/review-access';
import { readPeriod } from '../rules/review-periods';
import {
  day,
  decimal,
  decimalInput,
  flag,
  id,
  instant,
  optionalText,
  problem,
  reason,
  requiredText,
  searchQuery,
  text,
} from './common';
import { award } from './review-outcomes';
import { criterion, MAX_CRITERIA } from './review-templates';

export const MAX_NOTE_LENGTH = 5000;

export const period = text(20).transform((typed, context) => {
  const read = readPeriod(typed);
  if (read) return read;
  const message = 'Use a month (2026-03), quarter (2026-Q1), half (2026-H1) or year (2026)';
  context.addIssue({ code: 'custom', ...problem('bad_period', message) });
  return z.NEVER;
});

const ONE_TO_FIVE = 'Use a whole number from 1 to 5';
const rating = z.int(ONE_TO_FIVE).min(1, ONE_TO_FIVE).max(5, ONE_TO_FIVE);
const ratings = z.array(rating.nullable()).max(MAX_CRITERIA);
const note = text(MAX_NOTE_LENGTH);
/** The revision that the sender last saw. It is needed once someone else has written the part. */
const revision = z.int().min(0).optional();

export const reviewSummary = z.object({
  id,
  employeeId: id,
  employeeName: z.string(),
  jobTitle: z.string().nullable(),
  employeeActive: z.boolean(),
  branchId: id,
  period: z.string(),
  cycleId: id.nullable(),
  templateName: z.string().nullable(),
  dueDate: day.nullable(),
  status: z.enum(reviewStatuses),
  /** A user id. */
  reviewerId: id.nullable(),
  reviewerName: z.string().nullable(),
  /** Whether the caller is the person reviewed. */
  own: z.boolean(),
  selfReview: z.boolean(),
  selfSubmittedAt: instant.nullable(),
  selfScore: decimal.nullable(),
  sharedAt: instant.nullable(),
  acknowledgedAt: instant.nullable(),
  reply: z.string().nullable(),
  disagreed: z.boolean(),
  // The manager's part, which is left out for the person reviewed until it is shared.
  score: z.int().nullish(),
  weightedScore: decimal.nullish(),
  note: z.string().optional(),
});
export type ReviewSummary = z.output<typeof reviewSummary>;

export const feedback = z.object({
  id,
  employeeName: z.string(),
  period: z.string(),
  reviewerName: z.string().nullable(),
  colleagueName: z.string().nullable(),
  question: z.string().nullable(),
  answer: z.string().nullable(),
  answeredAt: instant.nullable(),
  /** Whether an answer is still wanted. */
  open: z.boolean(),
});
export type Feedback = z.output<typeof feedback>;

/** A review as it stood when it was reopened. */
export const reviewVersion = z.object({
  id,
  ratings,
  weightedScore: decimal,
  note: z.string(),
  privateNote: z.string().optional(),
  sharedAt: instant.nullable(),
  acknowledgedAt: instant.nullable(),
  reply: z.string().nullable(),
  disagreed: z.boolean(),
  reason: z.string(),
  at: instant,
  byName: z.string().nullable(),
});
export type ReviewVersion = z.output<typeof reviewVersion>;

const adjustment = z.object({
  from: decimal,
  to: decimal,
  reason: z.string(),
  at: instant,
  by: id,
});
export type Adjustment = z.output<typeof adjustment>;

export const review = reviewSummary.extend({
  /** Empty in a quick review, which is scored as a whole. */
  criteria: z.array(criterion),
  ratings: ratings.optional(),
  /** What the ratings come to, before any adjustment. */
  ratedScore: decimal.nullish(),
  /** For the person reviewed, and for others once it is sent. */
  self: z.object({ ratings, note: z.string(), revision: z.int() }).optional(),
  // Never for the person reviewed.
  privateNote: z.string().optional(),
  revision: z.int().optional(),
  editorName: z.string().nullish(),
  skipReason: z.string().nullish(),
  adjustments: z.array(adjustment.extend({ byName: z.string().nullable() })).optional(),
  /** For the reviewer alone. */
  feedback: z.array(feedback).optional(),
  hrShares: z.boolean(),
  versions: z.array(reviewVersion),
  awards: z.array(award),
  planId: id.nullable(),
  /** What the caller can do with it now. */
  steps: z.array(z.enum(reviewStepNames)),
});
export type Review = z.output<typeof review>;

/** With a score, a finished quick review. With a template, a draft to be rated. */
export const newReview = z
  .strictObject({
    id,
    employeeId: id,
    period,
    score: rating.optional(),
    note: note.default(''),
    privateNote: note.default(''),
    templateId: id.optional(),
    selfReview: z.boolean().default(false),
  })
  .refine(({ score, templateId }) => (score === undefined) !== (templateId === undefined), {
    ...problem('score_or_template', 'Give either a score from 1 to 5 or a template'),
    path: ['score'],
  })
  .refine(({ selfReview, templateId }) => !selfReview || templateId, {
    ...problem('self_needs_template', 'A self review needs a template'),
    path: ['selfReview'],
  });
export type NewReview = z.output<typeof newReview>;

export const selfChanges = z.strictObject({ revision, ratings, note }).partial();
export type SelfChanges = z.output<typeof selfChanges>;

export const reviewChanges = selfChanges.extend({ score: rating, privateNote: note }).partial();
export type ReviewChanges = z.output<typeof reviewChanges>;

/** With a revision, the step is refused if the part has changed since. */
export const reviewAction = z.strictObject({ id, revision });
export type ReviewAction = z.output<typeof reviewAction>;

export const acknowledgement = z
  .strictObject({ id, reply: optionalText(MAX_NOTE_LENGTH), disagree: z.boolean().default(false) })
  .refine(({ reply, disagree }) => !disagree || reply, {
    ...problem('disagreement_unexplained', 'Say what you disagree with'),
    path: ['reply'],
  });
export type Acknowledgement = z.output<typeof acknowledgement>;

export const newAdjustment = z.strictObject({
  id,
  weightedScore: decimalInput({ places: 2, max: '5' }).refine(
    (score) => !score.startsWith('0'),
    problem('score_below_one', 'A score is at least 1'),
  ),
  reason,
});
export type NewAdjustment = z.output<typeof newAdjustment>;

export const reassignment = z.strictObject({ id, reviewerId: id });

export const feedbackRequest = z.strictObject({ id, userId: id, question: optionalText(500) });
export type FeedbackRequest = z.output<typeof feedbackRequest>;
export const feedbackAnswer = z.strictObject({ id, answer: requiredText(MAX_NOTE_LENGTH) });

/** A member, by their user id. */
export const colleague = z.object({ id, name: z.string(), roleName: z.string() });

export const reviewQuery = searchQuery.extend({
  employeeId: id.optional(),
  branchId: id.optional(),
  cycleId: id.optional(),
  reviewerId: id.optional(),
  period: period.optional(),
  status: z.enum(reviewStatuses).optional(),
  /** Those that the caller, as their reviewer, has yet to write or share. */
  toDo: flag.optional(),
  disagreed: flag.optional(),
});
export type ReviewQuery = z.output<typeof reviewQuery>;

import { z } from 'zod';
import { reviewStatuses } from '../rules/review-access';
import { day, decimal, flag, id, instant, pageQuery } from './common';
import { period } from './reviews';

export const reviewCycle = z.object({
  id,
  period: z.string(),
  /** Those of its branches that are the caller's. */
  branchIds: z.array(id),
  templateName: z.string(),
  openedOn: day,
  dueDate: day,
  selfReview: z.boolean(),
  hrShares: z.boolean(),
  /** The period for which it opens again, if it repeats. */
  nextPeriod: z.string().nullable(),
  closedAt: instant.nullable(),
  /** Whether the caller works in all of its branches, and so may change it. */
  editable: z.boolean(),
  /** How many of the reviews that the caller may see are in each state. */
  counts: z.record(z.enum(reviewStatuses), z.int()),
});
export type ReviewCycle = z.output<typeof reviewCycle>;

export const newReviewCycle = z.strictObject({
  id,
  period,
  branchIds: z.array(id).min(1, 'Choose at least one branch').max(1000),
  templateId: id,
  /** Whether someone whose job title has a template of its own gets that one instead. */
  matchJobs: z.boolean().default(true),
  dueDate: day,
  selfReview: z.boolean().default(true),
  hrShares: z.boolean().default(true),
  repeats: z.boolean().default(false),
});
export type NewReviewCycle = z.output<typeof newReviewCycle>;

export const reviewCycleChanges = z.strictObject({ dueDate: day, repeats: z.boolean() }).partial();
export type ReviewCycleChanges = z.output<typeof reviewCycleChanges>;

export const reviewCycleQuery = pageQuery.extend({ open: flag.optional() });
export type ReviewCycleQuery = z.output<typeof reviewCycleQuery>;

/** `counts` says how many scores round to each of 1 to 5. */
const scoreSpread = z.object({
  count: z.int(),
  mean: decimal.nullable(),
  counts: z.array(z.int()),
});
export type ScoreSpread = z.output<typeof scoreSpread>;

const namedSpreads = z.array(scoreSpread.extend({ id, name: z.string() }));
export const cycleSpread = z.object({
  overall: scoreSpread,
  reviewers: namedSpreads,
  branches: namedSpreads,
});
export type CycleSpread = z.output<typeof cycleSpread>;

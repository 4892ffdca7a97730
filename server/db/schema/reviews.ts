import type { ReviewStatus } from '@erp/core/rules/review-access';
import type { Fact } from '@erp/core/rules/review-facts';
import type { Criterion } from '@erp/core/schemas/review-templates';
import type { Adjustment } from '@erp/core/schemas/reviews';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { employees } from './employees';

const criteria = () => jsonb().$type<Criterion[]>().notNull();
const ratings = () => jsonb().$type<(number | null)[]>().notNull();

export const reviewTemplates = businessTable(
  'review_templates',
  {
    id: uuid().notNull(),
    name: text().notNull(),
    jobTitle: text(),
    criteria: criteria(),
    archived: boolean().notNull().default(false),
  },
  (t) => [keyOf(t, t.id)],
);

export const reviewCycles = businessTable(
  'review_cycles',
  {
    id: uuid().notNull(),
    period: text().notNull(),
    branchIds: uuid().array().notNull(),
    templateId: uuid().notNull(),
    matchJobs: boolean().notNull(),
    selfReview: boolean().notNull(),
    hrShares: boolean().notNull(),
    openedOn: date().notNull(),
    dueDate: date().notNull(),
    remindedOn: date().notNull(),
    /** Cleared once the repeat has opened, which carries the series on. */
    nextPeriod: text(),
    closedAt: instant(),
    by: uuid().notNull(),
  },
  (t) => [keyOf(t, t.id), link(t, t.templateId, reviewTemplates)],
);

/** What reopening a review puts aside. */
const verdict = () => ({
  ratings: ratings(),
  note: text().notNull().default(''),
  privateNote: text().notNull().default(''),
  adjustments: jsonb().$type<Adjustment[]>().notNull().default([]),
  facts: jsonb().$type<Fact[]>(),
  sharedAt: instant(),
  acknowledgedAt: instant(),
  reply: text(),
  disagreed: boolean().notNull().default(false),
});

export const reviews = businessTable(
  'reviews',
  {
    id: uuid().notNull(),
    employeeId: uuid().notNull(),
    /** Where the period was worked, which a later move does not change. */
    branchId: uuid().notNull(),
    period: text().notNull(),
    periodEnd: date().notNull(),
    cycleId: uuid(),
    status: text().$type<ReviewStatus>().notNull().default('draft'),
    skipReason: text(),
    reviewerId: uuid(),
    /** Picked by hand, and so no longer following the person's manager. */
    reviewerChosen: boolean().notNull().default(false),
    hrShares: boolean().notNull().default(false),
    templateName: text(),
    criteria: criteria(),
    ...verdict(),
    ratedScore: numeric(),
    weightedScore: numeric(),
    revision: integer().notNull().default(0),
    editedBy: uuid(),
    selfReview: boolean().notNull(),
    selfRatings: ratings(),
    selfNote: text().notNull().default(''),
    selfRevision: integer().notNull().default(0),
    /** Both are set when the self review is sent. */
    selfScore: numeric(),
    selfSubmittedAt: instant(),
    everShared: boolean().notNull().default(false),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.employeeId, employees),
    link(t, t.branchId, branches),
    link(t, t.cycleId, reviewCycles),
    uniqueIndex('reviews_by_employee').on(t.businessId, t.employeeId, t.period),
    index('reviews_by_period').on(t.businessId, t.periodEnd, t.id),
    index('reviews_by_cycle').on(t.businessId, t.cycleId, t.status),
    index('reviews_by_reviewer').on(t.businessId, t.reviewerId, t.status),
  ],
);

export const reviewVersions = businessTable(
  'review_versions',
  {
    reviewId: uuid().notNull(),
    id: uuid().notNull(),
    ...verdict(),
    weightedScore: numeric().notNull(),
    reason: text().notNull(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [keyOf(t, t.reviewId, t.id), link(t, t.reviewId, reviews)],
);

export const reviewFeedback = businessTable(
  'review_feedback',
  {
    id: uuid().notNull(),
    reviewId: uuid().notNull(),
    userId: uuid().notNull(),
    question: text(),
    askedAt: instant().notNull(),
    answer: text(),
    answeredAt: instant(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.reviewId, reviews),
    uniqueIndex('review_feedback_by_review').on(t.businessId, t.reviewId, t.userId),
    index('review_feedback_by_user').on(t.businessId, t.userId),
  ],
);

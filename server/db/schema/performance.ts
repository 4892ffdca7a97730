import type { Measure } from '@erp/core/rules/review-facts';
import type { StaffNote } from '@erp/core/schemas/performance';
import type { Award, CheckIn, ImprovementPlan } from '@erp/core/schemas/review-outcomes';
import { boolean, date, index, jsonb, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { employees } from './employees';
import { reviews } from './reviews';

/** Once approved, its id is that of the salary or bonus row that it became. */
export const reviewAwards = businessTable(
  'review_awards',
  {
    id: uuid().notNull(),
    reviewId: uuid().notNull(),
    kind: text().$type<Award['kind']>().notNull(),
    month: text().notNull(),
    percent: numeric(),
    /** A percentage becomes an amount when it is approved. */
    amount: numeric(),
    note: text(),
    status: text().$type<Award['status']>().notNull(),
    proposedAt: instant().notNull(),
    proposedBy: uuid().notNull(),
    decidedBy: uuid(),
    declineReason: text(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.reviewId, reviews),
    index('review_awards_by_review').on(t.businessId, t.reviewId),
    index('review_awards_by_time').on(t.businessId, t.proposedAt, t.id),
  ],
);

export const improvementPlans = businessTable(
  'improvement_plans',
  {
    id: uuid().notNull(),
    reviewId: uuid().notNull(),
    employeeId: uuid().notNull(),
    summary: text().notNull(),
    checkIns: jsonb().$type<CheckIn[]>().notNull(),
    remindedOn: date().notNull(),
    result: text().$type<NonNullable<ImprovementPlan['result']>>(),
    closingNote: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.reviewId, reviews),
    link(t, t.employeeId, employees),
    index('improvement_plans_by_employee').on(t.businessId, t.employeeId),
  ],
);

export const goals = businessTable(
  'goals',
  {
    id: uuid().notNull(),
    employeeId: uuid().notNull(),
    planId: uuid(),
    title: text().notNull(),
    measure: text().$type<Measure>(),
    target: numeric().notNull(),
    /** Entered by hand. A goal with a measure does not use it. */
    current: numeric().notNull().default('0'),
    startDate: date().notNull(),
    dueDate: date().notNull(),
    dropped: boolean().notNull().default(false),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.employeeId, employees),
    link(t, t.planId, improvementPlans),
    index('goals_by_employee').on(t.businessId, t.employeeId, t.dueDate),
  ],
);

export const staffNotes = businessTable(
  'staff_notes',
  {
    id: uuid().notNull(),
    employeeId: uuid().notNull(),
    kind: text().$type<StaffNote['kind']>().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.employeeId, employees),
    index('staff_notes_by_employee').on(t.businessId, t.employeeId, t.at),
  ],
);

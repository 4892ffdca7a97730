import { z } from 'zod';
import { goalStatuses } from '../rules/goals';
import { measures } from '../rules/review-facts';
import {
  amountOrZero,
  day,
  decimal,
  id,
  instant,
  pageQuery,
  requiredText,
  searchQuery,
} from './common';

export const factSheet = z.object({
  from: day,
  to: day,
  /** Each measure that applies, beside the branch's median and the stretch before. */
  facts: z.array(
    z.object({
      measure: z.enum(measures),
      value: decimal,
      median: decimal.nullable(),
      peers: z.int(),
      previous: decimal.nullable(),
    }),
  ),
});
export type FactSheet = z.output<typeof factSheet>;

/** A measure that does not apply to the person is left out. Rates are percentages. */
export const metrics = factSheet.extend({
  ...Object.fromEntries(measures.map((name) => [name, decimal.optional()])),
  saleCount: z.int().optional(),
});

/** By default, this month so far. */
export const metricsQuery = z.strictObject({ from: day.optional(), to: day.optional() });
export type MetricsQuery = z.output<typeof metricsQuery>;

const scored = z.object({ id, period: z.string(), weightedScore: decimal });
const person = z.object({ id, name: z.string(), jobTitle: z.string().nullable(), branchId: id });

export const teamMember = person.extend({
  /** The last two finished reviews, latest first. */
  scores: z.array(scored),
  onPlan: z.boolean(),
});
export type TeamMember = z.output<typeof teamMember>;

/** The caller's place in reviews: the employee that they are, and whether they review anyone. */
export const reviewPlace = z.object({ employeeId: id.nullable(), hasTeam: z.boolean() });

export const teamQuery = searchQuery.extend({ branchId: id.optional() });
export type TeamQuery = z.output<typeof teamQuery>;

export const performance = person.extend({
  own: z.boolean(),
  /** Whether the caller may start a review of this person. */
  reviewable: z.boolean(),
  /** Oldest first. */
  trend: z.array(scored),
  /** Mean ratings over the latest reviews, strongest first. */
  criteria: z.array(z.object({ name: z.string(), mean: decimal, count: z.int() })),
  planId: id.nullable(),
});
export type Performance = z.output<typeof performance>;

export const goal = z.object({
  id,
  employeeId: id,
  planId: id.nullable(),
  title: z.string(),
  /** The fact from which `current` fills itself in. Without one, progress is entered by hand. */
  measure: z.enum(measures).nullable(),
  target: decimal,
  current: decimal.nullable(),
  percent: z.int(),
  startDate: day,
  dueDate: day,
  status: z.enum(goalStatuses),
});
export type Goal = z.output<typeof goal>;

export const goalTerms = z.strictObject({
  title: requiredText(),
  measure: z.enum(measures).nullish(),
  target: amountOrZero,
  /** Today by default. */
  startDate: day.optional(),
  dueDate: day,
});
export const newGoal = goalTerms.extend({ id, employeeId: id });
export type NewGoal = z.output<typeof newGoal>;

export const goalChanges = goalTerms
  .omit({ measure: true })
  .extend({ current: amountOrZero, dropped: z.boolean() })
  .partial();
export type GoalChanges = z.output<typeof goalChanges>;

export const noteKinds = ['praise', 'concern'] as const;

export const staffNote = z.object({
  id,
  employeeId: id,
  kind: z.enum(noteKinds),
  text: z.string(),
  at: instant,
  by: id,
  byName: z.string().nullable(),
});
export type StaffNote = z.output<typeof staffNote>;

export const newStaffNote = z.strictObject({
  id,
  employeeId: id,
  kind: z.enum(noteKinds),
  text: requiredText(2000),
});
export type NewStaffNote = z.output<typeof newStaffNote>;

export const personQuery = pageQuery.extend({ employeeId: id });
export type PersonQuery = z.output<typeof personQuery>;

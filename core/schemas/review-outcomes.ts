import { z } from 'zod';
import {
  amount,
  day,
  decimal,
  decimalInput,
  id,
  instant,
  month,
  optionalText,
  pageQuery,
  problem,
  requiredText,
} from './common';
import { goal, goalTerms } from './performance';

export const awardKinds = ['raise', 'bonus'] as const;
/** `revoked` is an approved bonus that payroll has since removed. */
export const awardStatuses = ['proposed', 'approved', 'declined', 'revoked'] as const;

/** A raise or a bonus that follows from a review. */
export const award = z.object({
  id,
  reviewId: id,
  employeeId: id,
  employeeName: z.string(),
  period: z.string(),
  kind: z.enum(awardKinds),
  month,
  /** Of that month's salary. */
  percent: decimal.nullable(),
  /** Beside a percentage it would tell the salary, so it is then only for those who may see that. */
  amount: decimal.optional(),
  note: z.string().nullish(),
  status: z.enum(awardStatuses),
  proposerName: z.string().nullable(),
  deciderName: z.string().nullable(),
  declineReason: z.string().nullable(),
});
export type Award = z.output<typeof award>;

export const newAward = z
  .strictObject({
    id,
    kind: z.enum(awardKinds),
    month,
    amount: amount.optional(),
    percent: decimalInput({ places: 2, positive: true, max: '1000' }).optional(),
    note: optionalText(500),
  })
  .refine((given) => (given.amount === undefined) !== (given.percent === undefined), {
    ...problem('amount_or_percent', 'Give either an amount or a percentage'),
    path: ['amount'],
  });
export type NewAward = z.output<typeof newAward>;

/** Another month can be named, as when the proposed one's payroll has since been approved. */
export const awardApproval = z.strictObject({ id, month: month.optional() });
export type AwardApproval = z.output<typeof awardApproval>;

export const awardQuery = pageQuery.extend({ status: z.enum(awardStatuses).optional() });
export type AwardQuery = z.output<typeof awardQuery>;

export const planResults = ['met', 'not_met', 'cancelled'] as const;
export const MAX_CHECK_INS = 52;

const checkIn = z.object({ date: day, note: z.string().nullable(), heldAt: instant.nullable() });
export type CheckIn = z.output<typeof checkIn>;

export const improvementPlan = z.object({
  id,
  reviewId: id,
  employeeId: id,
  employeeName: z.string(),
  own: z.boolean(),
  summary: z.string(),
  goals: z.array(goal),
  checkIns: z.array(checkIn),
  /** Null while it runs. */
  result: z.enum(planResults).nullable(),
  closingNote: z.string().nullable(),
});
export type ImprovementPlan = z.output<typeof improvementPlan>;

export const newPlan = z.strictObject({
  id,
  summary: requiredText(2000),
  goals: z.array(goalTerms).min(1, 'Add at least one goal').max(20),
  checkInDates: z.array(day).min(1, 'Add at least one check-in').max(MAX_CHECK_INS),
});
export type NewPlan = z.output<typeof newPlan>;

export const heldCheckIn = z.strictObject({ id, date: day, note: requiredText(2000) });
export type HeldCheckIn = z.output<typeof heldCheckIn>;

export const planClosing = z.strictObject({
  id,
  result: z.enum(planResults),
  note: optionalText(2000),
});
export type PlanClosing = z.output<typeof planClosing>;

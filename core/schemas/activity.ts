import { z } from 'zod';
import { id, instant, pageQuery } from './common';

/** `thing.what_happened`. The app words each in i18n/activity.ts. */
const actions = [
  'business.deletion_requested',
  'business.deletion_cancelled',
  'member.invited',
  'member.changed',
  'member.removed',
  'role.created',
  'role.changed',
  'item.price_changed',
  'item.cost_changed',
  'receipt.reversed',
  'sale.voided',
  'return.reversed',
  'debt.payment_reversed',
  'debt.written_off',
  'journal.reversed',
  'employee.salary_changed',
  'employee.bonus_granted',
  'employee.bonus_removed',
  'employee.link_changed',
  'payroll.reversed',
  'loan.policy_overridden',
  'loan.written_off',
  'loan.entry_reversed',
] as const;

export const activity = z.object({
  id,
  action: z.enum(actions),
  subjectId: id,
  subject: z.string(),
  branchId: id.nullable(),
  details: z.object({
    from: z.string().nullish(),
    to: z.string().nullish(),
    amount: z.string().nullish(),
    reason: z.string().nullish(),
  }),
  at: instant,
  by: id,
  byName: z.string().nullable(),
});
export type Activity = z.output<typeof activity>;
export type ActivityAction = Activity['action'];

export const activityGroups = ['prices', 'access', 'pay', 'reversals'] as const;
export type ActivityGroup = (typeof activityGroups)[number];

export const activityQuery = pageQuery.extend({ group: z.enum(activityGroups).optional() });
export type ActivityQuery = z.output<typeof activityQuery>;

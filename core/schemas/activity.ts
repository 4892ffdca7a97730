import { z } from 'zod';
import { id, instant, pageQuery } from './common';

export const activity = z.object({
  id,
  /** `thing.what_happened`, such as `item.price_changed`. */
  action: z.string(),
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

export const activityGroups = ['prices', 'access', 'pay', 'reversals'] as const;
export type ActivityGroup = (typeof activityGroups)[number];

export const activityQuery = pageQuery.extend({ group: z.enum(activityGroups).optional() });
export type ActivityQuery = z.output<typeof activityQuery>;

import { z } from 'zod';
import { languages } from '../notices/wording';
import { flag, id, instant, pageQuery } from './common';

export const notification = z.object({
  id,
  /** Such as `low_stock` or `payment_due`. The app words it, from its values, in its own language. */
  kind: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
  /** The same in English, for clients that do not know the kind. */
  title: z.string(),
  body: z.string(),
  /** The app's screen that it opens. */
  link: z.string(),
  branchId: id.nullable(),
  at: instant,
  readAt: instant.nullable(),
});
export type Notification = z.output<typeof notification>;

export const notificationQuery = pageQuery.extend({ unread: flag.optional() });
export type NotificationQuery = z.output<typeof notificationQuery>;

export const MAX_UNREAD_COUNT = 100;
export const unreadCount = z.object({ count: z.int().max(MAX_UNREAD_COUNT) });

const hour = z.int().min(0).max(23);

export const notificationPreferences = z.strictObject({
  /** Kept as those left out, so that a member hears of a branch that they are given later. */
  mutedBranchIds: z.array(id).max(1000),
  phone: z.boolean(),
  /** The hour of the daily email in the business's time zone, or null for none. */
  digestHour: hour.nullable(),
  /** The phone stays silent from one hour until the other, by its own clock. */
  quietHours: z.strictObject({ from: hour, to: hour }).nullable(),
  /** The language of the email. */
  language: z.enum(languages),
});
export type NotificationPreferences = z.output<typeof notificationPreferences>;

export const offeredPreferences = notificationPreferences.extend({
  /** False where the server has no mail server to send through. */
  sendsMail: z.boolean(),
});

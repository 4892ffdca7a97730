import type { Language, NoticeValues } from '@erp/core/notices/wording';
import type { Permission } from '@erp/core/permissions';
import type { NotificationPreferences } from '@erp/core/schemas/notifications';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf } from '../columns';

export const notifications = businessTable(
  'notifications',
  {
    id: uuid().notNull(),
    userId: uuid().notNull(),
    kind: text().notNull(),
    values: jsonb().$type<NoticeValues>().notNull(),
    link: text().notNull(),
    // The rights that it was sent to: a member who loses them no longer sees it.
    branchId: uuid(),
    anyOf: text().array().$type<readonly Permission[]>(),
    at: instant().notNull(),
    readAt: instant(),
  },
  (t) => [
    keyOf(t, t.id),
    index('notifications_by_user').on(t.businessId, t.userId, t.at, t.id),
    index('notifications_unread')
      .on(t.businessId, t.userId, t.at, t.id)
      .where(sql`read_at is null`),
  ],
);

export const inboxPreferences = businessTable(
  'inbox_preferences',
  {
    userId: uuid().notNull(),
    mutedBranchIds: uuid().array().notNull(),
    phone: boolean().notNull(),
    digestHour: integer(),
    quietHours: jsonb().$type<NotificationPreferences['quietHours']>(),
    language: text().$type<Language>().notNull(),
  },
  (t) => [keyOf(t, t.userId)],
);

/** How far each member's daily email has come. */
export const digests = businessTable(
  'digests',
  {
    userId: uuid().notNull(),
    sentOn: date(),
    sentAt: instant(),
    /** Set by the server that is sending, and left by one that failed. */
    retryAt: instant(),
  },
  (t) => [keyOf(t, t.userId)],
);

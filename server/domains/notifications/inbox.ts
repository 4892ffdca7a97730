import { wordNotice } from '@erp/core/notices/kinds';
import { DONE } from '@erp/core/schemas/common';
import { MAX_UNREAD_COUNT, type NotificationQuery } from '@erp/core/schemas/notifications';
import { subDays } from 'date-fns/subDays';
import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { notifications } from '../../db/schema';
import { notFound } from '../../failure';
import type { BusinessContext, Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { anyOf, own } from '../shared/rows';

export const isUnread = isNull(notifications.readAt);

/** The member's messages, less those that were sent to rights which they have since lost. */
export function inInbox(ctx: Context, ...conditions: (SQL | undefined)[]) {
  const { userId, branchIds, permissions } = ctx.member;
  return own(
    ctx,
    notifications,
    eq(notifications.userId, userId),
    or(isNull(notifications.branchId), anyOf(notifications.branchId, branchIds)),
    or(isNull(notifications.anyOf), sql`${notifications.anyOf} && ${sql.param(permissions)}`),
    ...conditions,
  );
}

export const announceInbox = (ctx: Context) =>
  ctx.announce({ topic: 'notifications' }, { userIds: [ctx.member.userId] });

const worded = (row: typeof notifications.$inferSelect) => ({ ...row, ...wordNotice(row, 'en') });

export async function listNotifications(ctx: Context, query: NotificationQuery) {
  const page = await listPage(
    ctx.db.select().from(notifications),
    {
      where: inInbox(ctx, query.unread ? isUnread : undefined),
      by: { at: notifications.at, id: notifications.id },
      descending: true,
    },
    query,
  );
  return mapPage(page, worded);
}

export async function getNotification(ctx: Context, id: string) {
  const [row] = await ctx.db
    .select()
    .from(notifications)
    .where(inInbox(ctx, eq(notifications.id, id)));
  if (!row) throw notFound('Message');
  return worded(row);
}

export async function countUnread(ctx: Context) {
  const unread = await ctx.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(inInbox(ctx, isUnread))
    .limit(MAX_UNREAD_COUNT);
  return { count: unread.length };
}

export async function markAllRead(ctx: Context, among?: SQL) {
  await ctx.db
    .update(notifications)
    .set({ readAt: ctx.now })
    .where(inInbox(ctx, and(isUnread, among)));
  announceInbox(ctx);
  return DONE;
}

export async function markRead(ctx: Context, id: string) {
  await markAllRead(ctx, eq(notifications.id, id));
  return getNotification(ctx, id);
}

const KEEP_READ_DAYS = 180;

export async function forgetOldMessages(ctx: BusinessContext) {
  const readLongAgo = lt(notifications.readAt, subDays(ctx.now, KEEP_READ_DAYS).toISOString());
  await ctx.db.delete(notifications).where(own(ctx, notifications, readLongAgo));
}

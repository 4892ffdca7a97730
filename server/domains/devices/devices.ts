import type { PageQuery } from '@erp/core/schemas/common';
import { and, eq, or, sql } from 'drizzle-orm';
import { members, sessions } from '../../db/schema';
import { notFound } from '../../failure';
import type { Session } from '../auth/sessions';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { own } from '../shared/rows';

const selectDevices = (ctx: Context, session: Session) =>
  ctx.db
    .select({
      id: sessions.id,
      name: sessions.device,
      userId: sessions.userId,
      userName: members.name,
      businessId: sessions.currentBusinessId,
      signedInAt: sessions.createdAt,
      renewedAt: sessions.refreshedAt,
      current: sql<boolean>`${eq(sessions.id, session.id)}`,
    })
    .from(sessions)
    .innerJoin(
      members,
      own(ctx, members, eq(members.userId, sessions.userId), eq(members.status, 'active')),
    );

/** The caller's own, and for an Owner whichever are at work in this business. */
const theirs = ({ member, businessId }: Context) =>
  sql`${or(eq(sessions.userId, member.userId), member.isOwner ? eq(sessions.currentBusinessId, businessId) : undefined)}`;

export const listDevices = (ctx: Context, session: Session, query: PageQuery) =>
  listPage(
    selectDevices(ctx, session),
    {
      where: theirs(ctx),
      by: { signedInAt: sessions.createdAt, id: sessions.id },
      descending: true,
    },
    query,
  );

export async function getDevice(ctx: Context, session: Session, id: string) {
  const [device] = await selectDevices(ctx, session).where(and(theirs(ctx), eq(sessions.id, id)));
  if (!device) throw notFound('Device');
  return device;
}

import { eq, exists, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { employees, reviews } from '../../db/schema';
import { forbidden, noAccess, notFound } from '../../failure';
import { can, worksIn } from '../shared/access';
import type { BusinessContext, Context } from '../shared/context';
import { anyOf, byId, own } from '../shared/rows';

// Conditions on a row of `employees`, for what the caller is to that person.

export const isCaller = ({ member }: Context) =>
  sql<boolean>`(${employees.userId} is not distinct from ${member.userId})`;

const callers = alias(employees, 'callers');

export function managedByCaller(ctx: Context) {
  const caller = ctx.db
    .select({ id: callers.id })
    .from(callers)
    .where(own(ctx, callers, eq(callers.userId, ctx.member.userId)));
  return sql<boolean>`coalesce(${eq(employees.managerId, caller)}, false)`;
}

const assignedToCaller = (ctx: Context) =>
  exists(
    ctx.db
      .select({ id: reviews.id })
      .from(reviews)
      .where(
        own(
          ctx,
          reviews,
          eq(reviews.employeeId, employees.id),
          eq(reviews.reviewerId, ctx.member.userId),
          anyOf(reviews.branchId, ctx.member.branchIds),
          inArray(reviews.status, ['draft', 'submitted', 'shared']),
        ),
      ),
  );

/** HR and the manager follow a person in their own branches, a reviewer until the review is done. */
export function followedByCaller(ctx: Context) {
  const responsible = can(ctx, 'hr.review') ? sql`true` : managedByCaller(ctx);
  const nearby = anyOf(employees.branchId, ctx.member.branchIds);
  return sql<boolean>`(not ${isCaller(ctx)} and ${or(sql`(${nearby} and ${responsible})`, assignedToCaller(ctx))})`;
}

export const ownReview = () => forbidden('own_review', 'Nobody reviews themselves');

/** An employee whose performance the caller follows, or the caller themselves. */
export async function findPerson(ctx: Context, id: string, field?: string) {
  const [person] = await ctx.db
    .select({
      ...getTableColumns(employees),
      own: isCaller(ctx),
      managed: managedByCaller(ctx),
      followed: followedByCaller(ctx),
    })
    .from(employees)
    .where(byId(ctx, employees, id));
  if (!person) throw notFound('Employee', field);
  if (!person.own && !person.followed) throw noAccess();
  const responsible = worksIn(ctx, person.branchId) && (person.managed || can(ctx, 'hr.review'));
  return { ...person, reviewable: !person.own && responsible };
}

/** As `findPerson`, for what nobody does to themselves. */
export async function findFollowed(ctx: Context, id: string, field?: string) {
  const person = await findPerson(ctx, id, field);
  if (person.own) throw ownReview();
  return person;
}

interface Subject {
  branchId: string;
  userId: string | null;
}

/**
 * Tells the person's branch, since managers and reviewers hold no permission to be found by. The
 * event carries no data, yet the person hears none for work that is kept from them.
 */
export function announceAbout(ctx: BusinessContext, person: Subject, work: 'open' | 'private') {
  const { branchId, userId } = person;
  ctx.announce({ topic: 'reviews' }, { branchId, exceptUserId: userId });
  if (userId && work === 'open') ctx.announce({ topic: 'reviews' }, { userIds: [userId] });
}

import type { SearchQuery } from '@erp/core/schemas/common';
import { arrayContains, eq, ne, or, sql } from 'drizzle-orm';
import { members, roles } from '../../db/schema';
import { refused } from '../../failure';
import { selectMembers } from '../members/membership';
import { ownReview } from '../performance/people';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { containing, own } from '../shared/rows';
import { findReview, type FoundReview } from './standing';

/** The members of the review's branch, other than its subject. */
const colleaguesIn = (ctx: Context, { branchId, userId }: FoundReview) =>
  own(
    ctx,
    members,
    ne(members.status, 'removed'),
    userId ? ne(members.userId, userId) : undefined,
    or(eq(roles.isOwner, true), arrayContains(members.branchIds, [branchId])),
  );

export async function listColleagues(ctx: Context, reviewId: string, query: SearchQuery) {
  const review = await findReview(ctx, reviewId);
  if (review.own) throw ownReview();
  const where = own(ctx, members, colleaguesIn(ctx, review), containing(members.name, query.q));
  const by = { name: members.name, userId: members.userId };
  const page = await listPage(selectMembers(ctx), { where, by }, query);
  return mapPage(page, (member) => ({ ...member, id: member.userId }));
}

export async function requireColleague(
  ctx: Context,
  review: FoundReview,
  userId: string,
  field: string,
) {
  const [colleague] = await selectMembers(ctx).where(
    sql`${colleaguesIn(ctx, review)} and ${eq(members.userId, userId)}`,
  );
  if (colleague) return;
  throw refused('not_a_colleague', 'Choose someone else who works in this branch', { field });
}

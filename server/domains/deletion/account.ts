import { FORMER_MEMBER } from '@erp/core/rules/deletion';
import { DONE } from '@erp/core/schemas/common';
import { eq, gt, like, ne, or } from 'drizzle-orm';
import {
  activities,
  employees,
  inboxPreferences,
  members,
  notifications,
  requests,
  roles,
  userBusinesses,
  users,
} from '../../db/schema';
import { queryGlobal, transactIn, type Transaction } from '../../db/transaction';
import { refused } from '../../failure';
import type { Services } from '../../services';
import { beginAccessChange, loadPremises } from '../business/premises';
import { keepAnOwner } from '../members/members';
import { findMemberByUser, selectMembers } from '../members/membership';
import { perform, type Context, type Membership } from '../shared/context';
import { anyOf, byId, idsOf, own } from '../shared/rows';

const REPLIES_A_STEP = 500;

interface Leaver {
  userId: string;
  name: string;
  email: string;
}

/** The user's place in a business, past or present. Its last Owner cannot give theirs up. */
async function placeToLeave(tx: Transaction, userId: string) {
  const premises = await loadPremises(tx);
  const member = premises && (await findMemberByUser({ ...tx, ...premises }, userId));
  if (!premises || !member) return [];
  const otherOwners = await selectMembers(tx).where(
    own(
      tx,
      members,
      eq(roles.isOwner, true),
      eq(members.status, 'active'),
      ne(members.userId, userId),
    ),
  );
  if (otherOwners.length > 0) return [{ ...premises, member }];
  const { name } = premises.business;
  throw refused(
    'sole_owner',
    `You are the only Owner of ${name}: make someone else an Owner, or delete the business`,
    { details: { name } },
  );
}

/** Clears the next run of the replies that are kept for repeated calls, and returns its last id. */
async function forgetInReplies(tx: Transaction, { userId, name, email }: Leaver, after?: string) {
  const run = await tx.db
    .select({ id: requests.id })
    .from(requests)
    .where(own(tx, requests, after ? gt(requests.id, after) : undefined))
    .orderBy(requests.id)
    .limit(REPLIES_A_STEP);
  const ids = idsOf(run);
  const theirs = await tx.db
    .select()
    .from(requests)
    .where(own(tx, requests, anyOf(requests.id, ids), like(requests.reply, `%${userId}%`)));
  const anonymous = (field: string, value: unknown) => {
    if (value === email) return '';
    return value === name && /name$/i.test(field) ? FORMER_MEMBER : value;
  };
  tx.stage.upsert(
    requests,
    theirs.map((row) => ({ ...row, reply: JSON.stringify(JSON.parse(row.reply), anonymous) })),
  );
  return ids.at(-1);
}

async function forgetMember(ctx: Context) {
  const { id, userId, name } = ctx.member;
  await beginAccessChange(ctx);
  await ctx.db
    .update(members)
    .set({ email: '', name: FORMER_MEMBER, status: 'removed' })
    .where(byId(ctx, members, id));
  await keepAnOwner(ctx);
  const aboutThem = or(eq(activities.subjectId, id), eq(activities.subject, name));
  await ctx.db
    .update(activities)
    .set({ subject: FORMER_MEMBER })
    .where(own(ctx, activities, like(activities.action, 'member.%'), aboutThem));
  await ctx.db
    .update(employees)
    .set({ userId: null })
    .where(own(ctx, employees, eq(employees.userId, userId)));
  for (const table of [notifications, inboxPreferences]) {
    await ctx.db.delete(table).where(own(ctx, table, eq(table.userId, userId)));
  }
}

/** Removes who the user is. What they sold, posted and were paid stays in the books. */
export async function deleteAccount(services: Services, userId: string) {
  const { engine } = services;
  const links = await queryGlobal(engine, (db) =>
    db.select().from(userBusinesses).where(eq(userBusinesses.userId, userId)),
  );
  const places: (Membership & { member: Leaver })[] = [];
  for (const { memberOf } of links) {
    places.push(...(await transactIn(engine, memberOf, (tx) => placeToLeave(tx, userId))));
  }

  for (const place of places) {
    let after: string | undefined;
    do
      after = await transactIn(engine, place.business.id, (tx) =>
        forgetInReplies(tx, place.member, after),
      );
    while (after);
    await perform(services, place, forgetMember);
  }
  await queryGlobal(engine, (db) => db.delete(users).where(eq(users.id, userId)));
  return DONE;
}

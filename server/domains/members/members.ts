import { DONE, type PageQuery } from '@erp/core/schemas/common';
import type { Invite, MemberChanges } from '@erp/core/schemas/members';
import { desc, eq, ne, sql } from 'drizzle-orm';
import { businesses, members, roles, userBusinesses } from '../../db/schema';
import { notFound, refused } from '../../failure';
import { nameFromEmail, userWithEmail } from '../auth/users';
import { beginAccessChange } from '../business/premises';
import { findBranch, worksEverywhere } from '../shared/access';
import { audit } from '../shared/audit';
import type { BusinessContext, Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { byId, own } from '../shared/rows';
import { requireWithinOwnRights } from './grants';
import { findMemberByUser, selectMembers, withOwnerRights } from './membership';
import { getRole } from './roles';

/** Owners, those who share a branch with the caller, and those who have none. */
const knownToCaller = (ctx: Context) =>
  worksEverywhere(ctx)
    ? undefined
    : sql`(${roles.isOwner} or ${members.branchIds} = '{}' or ${members.branchIds} && ${sql.param(ctx.member.branchIds)})`;

export async function listMembers(ctx: Context, query: PageQuery) {
  const where = own(ctx, members, ne(members.status, 'removed'), knownToCaller(ctx));
  const page = await listPage(
    selectMembers(ctx),
    { where, by: { name: members.name, id: members.id } },
    query,
  );
  return mapPage(page, (member) => withOwnerRights(ctx, member));
}

export async function getMember(ctx: Context, id: string) {
  const [member] = await selectMembers(ctx).where(
    own(ctx, members, eq(members.id, id), knownToCaller(ctx)),
  );
  if (!member) throw notFound('Member');
  return withOwnerRights(ctx, member);
}

async function checkedGrant(
  ctx: Context,
  { roleId, branchIds }: Pick<Invite, 'roleId' | 'branchIds'>,
) {
  const role = await getRole(ctx, roleId, 'roleId');
  for (const branchId of branchIds) findBranch(ctx, branchId, 'branchIds');
  requireWithinOwnRights(ctx, { ...role, branchIds });
  return { roleId, branchIds: [...new Set(branchIds)] };
}

export async function inviteMember(ctx: Context, input: Invite) {
  await beginAccessChange(ctx);
  const { id, email } = input;
  const grant = await checkedGrant(ctx, input);
  const { id: userId } = await userWithEmail(ctx.db, email);
  const former = await findMemberByUser(ctx, userId);
  if (former && former.status !== 'removed') {
    throw refused('already_member', 'This person is already a member or invited', {
      field: 'email',
    });
  }

  const invited = {
    id,
    email,
    name: input.name ?? former?.name ?? nameFromEmail(email),
    ...grant,
    status: 'invited' as const,
  };
  await ctx.db
    .insert(members)
    .values({ ...invited, businessId: ctx.businessId, userId })
    .onConflictDoUpdate({ target: [members.businessId, members.userId], set: invited });
  await ctx.db
    .insert(userBusinesses)
    .values({ userId, memberOf: ctx.businessId })
    .onConflictDoNothing();

  const member = await getMember(ctx, id);
  audit(ctx, {
    action: 'member.invited',
    subjectId: id,
    subject: member.name,
    details: { to: member.roleName },
  });
  ctx.afterCommit(({ mail }) =>
    mail.send({
      to: email,
      subject: `You are invited to ${ctx.business.name}`,
      text: `${ctx.member.name} has invited you to ${ctx.business.name} as ${member.roleName}.\n\nOpen Cloud Retail ERP and sign in with this email address to join.`,
    }),
  );
  return member;
}

export async function updateMember(ctx: Context, id: string, changes: MemberChanges) {
  await beginAccessChange(ctx);
  const before = await getMember(ctx, id);
  requireWithinOwnRights(ctx, before);
  const grant = await checkedGrant(ctx, { ...before, ...changes });
  await ctx.db
    .update(members)
    .set({ ...changes, ...grant })
    .where(byId(ctx, members, id));
  await keepAnOwner(ctx);

  const member = await getMember(ctx, id);
  audit(ctx, {
    action: changes.status ? 'member.removed' : 'member.changed',
    subjectId: id,
    subject: member.name,
    details: { from: before.roleName, to: member.roleName },
  });
  return member;
}

export async function updateOwnMembership(
  ctx: Context,
  changes: Pick<MemberChanges, 'name' | 'status'>,
) {
  await beginAccessChange(ctx);
  await ctx.db
    .update(members)
    .set(changes)
    .where(byId(ctx, members, ctx.member.id));
  await keepAnOwner(ctx);
  return DONE;
}

/** Refuses a change that has left no Owner, and passes the business on if its own Owner has gone. */
export async function keepAnOwner(ctx: BusinessContext) {
  const [owner] = await selectMembers(ctx)
    .where(own(ctx, members, eq(roles.isOwner, true), eq(members.status, 'active')))
    .orderBy(desc(eq(members.userId, ctx.business.ownerId)), members.joinedAt)
    .limit(1);
  if (!owner) throw refused('last_owner', 'A business keeps at least one Owner');
  await ctx.db
    .update(businesses)
    .set({ ownerId: owner.userId })
    .where(eq(businesses.id, ctx.businessId));
}

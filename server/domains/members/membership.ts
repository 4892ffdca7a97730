import { permissions } from '@erp/core/permissions';
import type { Role } from '@erp/core/schemas/members';
import { eq, getTableColumns } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { members, roles } from '../../db/schema';
import { transactIn, type Transaction } from '../../db/transaction';
import { forbidden } from '../../failure';
import type { Services } from '../../services';
import type { Session } from '../auth/sessions';
import { loadPremises } from '../business/premises';
import type { Membership, Premises } from '../shared/context';
import { idsOf, own } from '../shared/rows';

export const selectMembers = (tx: Transaction) =>
  tx.db
    .select({
      ...getTableColumns(members),
      roleName: roles.name,
      isOwner: roles.isOwner,
      permissions: roles.permissions,
    })
    .from(members)
    .innerJoin(roles, own(tx, roles, eq(roles.id, members.roleId)));

type MemberRow = Awaited<ReturnType<typeof selectMembers>>[number];

// An Owner's rights are not read from a list, so they cover later permissions and branches too.
export const withOwnerPermissions = <Holder extends Pick<Role, 'isOwner' | 'permissions'>>(
  holder: Holder,
): Holder => (holder.isOwner ? { ...holder, permissions: [...permissions] } : holder);

export const withOwnerRights = ({ branches }: Premises, member: MemberRow): MemberRow =>
  member.isOwner ? { ...withOwnerPermissions(member), branchIds: idsOf(branches) } : member;

/** The member that a user is or once was. */
export async function findMemberByUser(ctx: Transaction & Premises, userId: string) {
  const [member] = await selectMembers(ctx).where(own(ctx, members, eq(members.userId, userId)));
  return member && withOwnerRights(ctx, member);
}

export async function loadMembership(
  tx: Transaction,
  userId: string,
): Promise<Membership | undefined> {
  const premises = await loadPremises(tx);
  const member = premises && (await findMemberByUser({ ...tx, ...premises }, userId));
  return premises && member?.status === 'active' ? { ...premises, member } : undefined;
}

// Keyed by the business's access stamp, so an entry is never read once anything in it has changed.
const remembered = new LRUCache<string, Membership>({ max: 5000 });

export async function membershipOf(
  { engine }: Services,
  { businessId, userId, accessStamp }: Session,
): Promise<Membership> {
  const key = `${businessId} ${accessStamp} ${userId}`;
  const membership =
    remembered.get(key) ??
    (businessId && (await transactIn(engine, businessId, (tx) => loadMembership(tx, userId))));
  if (!membership) throw forbidden('no_business', 'You are not a member of a business');
  remembered.set(key, membership);
  return membership;
}

import type { PageQuery } from '@erp/core/schemas/common';
import type { NewRole, RoleChanges } from '@erp/core/schemas/members';
import { eq, ne } from 'drizzle-orm';
import { members, roles } from '../../db/schema';
import { refused } from '../../failure';
import { beginAccessChange } from '../business/premises';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { requireFreeName } from '../shared/names';
import { listPage, mapPage } from '../shared/paging';
import { findRow, own } from '../shared/rows';
import { requireWithinOwnRights } from './grants';
import { withOwnerPermissions } from './membership';

export async function listRoles(ctx: Context, query: PageQuery) {
  const page = await listPage(
    ctx.db.select().from(roles),
    { where: own(ctx, roles), by: { name: roles.name, id: roles.id } },
    query,
  );
  return mapPage(page, withOwnerPermissions);
}

export const getRole = async (ctx: Context, id: string, field?: string) =>
  withOwnerPermissions(await findRow(ctx, roles, id, 'Role', { field }));

export async function createRole(ctx: Context, input: NewRole) {
  const role = {
    ...input,
    permissions: [...new Set(input.permissions)],
    businessId: ctx.businessId,
    isOwner: false,
  };
  requireWithinOwnRights(ctx, role);
  await beginAccessChange(ctx);
  await requireFreeName(ctx, roles, role);
  ctx.stage.insert(roles, [role]);
  audit(ctx, {
    action: 'role.created',
    subjectId: role.id,
    subject: role.name,
    details: { to: role.permissions.join() },
  });
  return role;
}

export async function updateRole(ctx: Context, id: string, changes: RoleChanges) {
  await beginAccessChange(ctx);
  const before = await getRole(ctx, id);
  const role = {
    ...before,
    ...changes,
    permissions: [...new Set(changes.permissions ?? before.permissions)],
  };
  // The change reaches every branch in which someone holds the role.
  const holders = await ctx.db
    .select()
    .from(members)
    .where(own(ctx, members, eq(members.roleId, id), ne(members.status, 'removed')));
  requireWithinOwnRights(ctx, {
    ...before,
    branchIds: holders.flatMap((holder) => holder.branchIds),
  });
  requireWithinOwnRights(ctx, role);
  if (before.isOwner) throw refused('owner_role_fixed', 'The Owner role cannot be changed');
  await requireFreeName(ctx, roles, role);

  ctx.stage.upsert(roles, [role]);
  audit(ctx, {
    action: 'role.changed',
    subjectId: id,
    subject: role.name,
    details: { from: before.permissions.join(), to: role.permissions.join() },
  });
  return role;
}

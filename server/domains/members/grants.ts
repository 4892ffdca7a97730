import type { Role } from '@erp/core/schemas/members';
import { forbidden } from '../../failure';
import { can, worksIn } from '../shared/access';
import type { Context } from '../shared/context';

type Rights = Pick<Role, 'isOwner' | 'permissions'> & { branchIds?: string[] };

/** Nobody gives, or takes away, a permission or a branch that they lack themselves. */
export function requireWithinOwnRights(
  ctx: Context,
  { isOwner, permissions, branchIds = [] }: Rights,
) {
  const within =
    (ctx.member.isOwner || !isOwner) &&
    permissions.every((permission) => can(ctx, permission)) &&
    branchIds.every((branchId) => worksIn(ctx, branchId));
  if (!within)
    throw forbidden(
      'beyond_own_rights',
      'This involves a permission or branch that you do not have',
    );
}

import { z } from 'zod';
import { permissions } from '../permissions';
import { email, id, instant, optionalText, requiredText } from './common';

const permissionList = z.array(z.enum(permissions)).max(200);
const branchIds = z.array(id).max(1000);

export const role = z.object({
  id,
  businessId: id,
  name: z.string(),
  permissions: permissionList,
  /** The Owner role holds every permission in every branch, and cannot be changed. */
  isOwner: z.boolean(),
});
export type Role = z.output<typeof role>;

export const newRole = z.strictObject({ id, name: requiredText(), permissions: permissionList });
export type NewRole = z.output<typeof newRole>;

export const roleChanges = newRole.omit({ id: true }).partial();
export type RoleChanges = z.output<typeof roleChanges>;

const memberStatuses = ['invited', 'active', 'removed'] as const;

export const member = z.object({
  id,
  businessId: id,
  userId: id,
  email: z.string(),
  name: z.string(),
  roleId: id,
  roleName: z.string(),
  isOwner: z.boolean(),
  branchIds,
  status: z.enum(memberStatuses),
});
export type Member = z.output<typeof member>;

export const invite = z.strictObject({ id, email, name: optionalText(), roleId: id, branchIds });
export type Invite = z.output<typeof invite>;

export const memberChanges = z
  .strictObject({ name: requiredText(), roleId: id, branchIds, status: z.literal('removed') })
  .partial();
export type MemberChanges = z.output<typeof memberChanges>;

/** A member as they act: what they may do, and where. */
export const actor = z.object({
  id,
  userId: id,
  name: z.string(),
  roleId: id,
  roleName: z.string(),
  isOwner: z.boolean(),
  permissions: permissionList,
  branchIds,
  joinedAt: instant.nullable(),
});
export type Actor = z.output<typeof actor>;

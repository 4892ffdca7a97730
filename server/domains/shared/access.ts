import { holdsAny, type Permission } from '@erp/core/permissions';
import { inArray, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { forbidden, noAccess, notFound, refused } from '../../failure';
import type { Membership, Premises } from './context';

export const can = ({ member }: Pick<Membership, 'member'>, ...anyOf: readonly Permission[]) =>
  holdsAny(member.permissions, anyOf);

export function requirePermission(ctx: Membership, ...anyOf: readonly Permission[]) {
  if (!can(ctx, ...anyOf)) throw noAccess();
}

/** Any branch of the business, whether or not it is the caller's. */
export function findBranch(ctx: Premises, branchId: string, field?: string) {
  const branch = ctx.branches.find(({ id }) => id === branchId);
  if (!branch) throw notFound('Branch', field);
  return branch;
}

export function findOpenBranch(ctx: Premises, branchId: string, field = 'branchId') {
  const branch = findBranch(ctx, branchId, field);
  if (!branch.archived) return branch;
  throw refused('branch_archived', `${branch.name} is archived`, {
    field,
    details: { name: branch.name },
  });
}

export const worksIn = (ctx: Membership, branchId: string) =>
  ctx.member.branchIds.includes(branchId);

export const worksEverywhere = (ctx: Membership) =>
  ctx.branches.every(({ id }) => worksIn(ctx, id));

/** One of the caller's branches. */
export function requireBranch(ctx: Membership, branchId: string, field?: string) {
  const branch = findBranch(ctx, branchId, field);
  if (worksIn(ctx, branchId)) return branch;
  throw forbidden('no_branch_access', 'You have no access to this branch', { field });
}

/** One of the caller's branches that still takes new work. */
export function requireOpenBranch(ctx: Membership, branchId: string, field = 'branchId') {
  requireBranch(ctx, branchId, field);
  return findOpenBranch(ctx, branchId, field);
}

/**
 * Keeps a query to the branch asked for, or else to the caller's. Rows of no branch are left for
 * those who work in all of them.
 */
export function inBranches(ctx: Membership, column: PgColumn, asked?: string): SQL | undefined {
  if (asked) return eq(column, requireBranch(ctx, asked, 'branchId').id);
  return worksEverywhere(ctx) ? undefined : inArray(column, ctx.member.branchIds);
}

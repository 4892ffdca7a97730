import {
  seesLoans,
  seesSalaries,
  seesSales,
  seesStock,
  type Permission,
} from '@erp/core/permissions';
import type { ActivityGroup, ActivityQuery } from '@erp/core/schemas/activity';
import { eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import { activities } from '../../db/schema';
import { notFound } from '../../failure';
import { can } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, nameOfUser, own } from '../shared/rows';

/** The log shows nobody what they could not see elsewhere. Any other action is for Owners alone. */
const readers: Record<string, readonly Permission[]> = {
  'business.%': ['admin'],
  'member.%': ['admin'],
  'role.%': ['admin'],
  'item.price_changed': seesStock,
  'item.cost_changed': ['cost.view'],
  'receipt.%': seesStock,
  'sale.%': seesSales,
  'return.%': seesSales,
  'debt.%': ['debts.collect', 'debts.writeoff'],
  'journal.%': ['acct.post'],
  'employee.%': seesSalaries,
  'payroll.%': ['hr.payroll'],
  'loan.%': seesLoans,
};

const groups: Record<ActivityGroup, string[]> = {
  prices: ['item.%'],
  access: ['business.%', 'member.%', 'role.%'],
  pay: ['employee.%', 'payroll.%', 'loan.%'],
  reversals: ['%voided', '%reversed', '%written_off'],
};

const actionLike = (patterns: string[]) =>
  sql`${activities.action} like any(${sql.param(patterns)})`;

function readable(ctx: Context, condition?: SQL) {
  const allowed = Object.entries(readers).flatMap(([action, rights]) =>
    can(ctx, ...rights) ? action : [],
  );
  return own(
    ctx,
    activities,
    ctx.member.isOwner ? undefined : actionLike(allowed),
    or(isNull(activities.branchId), anyOf(activities.branchId, ctx.member.branchIds)),
    condition,
  );
}

const selectActivities = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(activities), byName: nameOfUser(ctx, activities.by) })
    .from(activities);

export const listActivity = (ctx: Context, query: ActivityQuery) =>
  listPage(
    selectActivities(ctx),
    {
      where: readable(ctx, query.group && actionLike(groups[query.group])),
      by: { id: activities.id },
      descending: true,
    },
    query,
  );

export async function getActivity(ctx: Context, id: string) {
  const [activity] = await selectActivities(ctx).where(readable(ctx, eq(activities.id, id)));
  if (!activity) throw notFound('Activity');
  return activity;
}

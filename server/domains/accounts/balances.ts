import { and, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { accountDays } from '../../db/schema';
import { inBranches } from '../shared/access';
import type { Context } from '../shared/context';
import { own, total } from '../shared/rows';

/** The days and branch that a figure covers: by default all days, and the caller's branches. */
export interface Scope {
  from?: string;
  to?: string;
  branchId?: string;
}

export const inPeriod = (date: PgColumn, { from, to }: Scope) =>
  and(from ? gte(date, from) : undefined, to ? lte(date, to) : undefined);

export const inScope = (
  ctx: Context,
  table: Record<'businessId' | 'date' | 'branchId', PgColumn>,
  scope: Scope,
  ...conditions: (SQL | undefined)[]
) =>
  own(
    ctx,
    table,
    inPeriod(table.date, scope),
    inBranches(ctx, table.branchId, scope.branchId),
    ...conditions,
  );

export const netDebit = total(sql`${accountDays.debit} - ${accountDays.credit}`);

/** Debits less credits, by account id, for the accounts that have any. */
export async function readBalances(ctx: Context, scope: Scope, which?: SQL) {
  const rows = await ctx.db
    .select({ id: accountDays.accountId, balance: netDebit })
    .from(accountDays)
    .where(inScope(ctx, accountDays, scope, which))
    .groupBy(accountDays.accountId);
  return new Map(rows.map(({ id, balance }) => [id, balance]));
}

import { sum } from '@erp/core/money';
import { owedOn } from '@erp/core/rules/debts';
import { saleStatus } from '@erp/core/rules/sales';
import type { Statement } from '@erp/core/schemas/debts';
import { count, eq, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { customers, sales } from '../../db/schema';
import { inBranches } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow, only, own, total } from '../shared/rows';

/** Spelled out, not a parameter, so that the indexes over open sales always apply. */
export const isOwed = sql`${sales.status} = 'open'`;

/** The unpaid sales of the caller's branches. */
export const debtsWhere = (ctx: Context, ...conditions: (SQL | undefined)[]) =>
  own(ctx, sales, isOwed, inBranches(ctx, sales.branchId), ...conditions);

/** A debt that the business brought with it is older than any of its sales. */
export const oldestFirst = [
  isNotNull(sales.number),
  sales.at,
  sales.number,
  sales.dueDate,
  sales.id,
];

export const selectDebtsOf = (ctx: Context, customerId: string) =>
  ctx.db
    .select()
    .from(sales)
    .where(debtsWhere(ctx, eq(sales.customerId, customerId)))
    .orderBy(...oldestFirst);

export async function getStatement(ctx: Context, customerId: string): Promise<Statement> {
  const customer = await findRow(ctx, customers, customerId, 'Customer');
  const debts = (await selectDebtsOf(ctx, customerId)).map((sale) => ({
    ...sale,
    saleId: sale.id,
    dueDate: sale.dueDate ?? sale.date,
    owed: money(ctx, owedOn(sale)),
    overdue: saleStatus(sale, ctx.today) === 'overdue',
  }));
  return {
    ...customer,
    date: ctx.today,
    balance: money(ctx, sum(debts.map(({ owed }) => owed))),
    overdue: debts.some(({ overdue }) => overdue),
    debts,
  };
}

export async function overdueDebts(ctx: Context, branchId?: string) {
  const late = only(
    await ctx.db
      .select({
        total: sql<string>`${total(sales.total)} - ${total(sales.paidAmount)}`,
        count: count(),
      })
      .from(sales)
      .where(
        debtsWhere(ctx, lt(sales.dueDate, ctx.today), inBranches(ctx, sales.branchId, branchId)),
      ),
  );
  return { ...late, total: money(ctx, late.total) };
}

import { dec, sum, type DecimalLike } from '@erp/core/money';
import type { DaySummary, DaySummaryQuery } from '@erp/core/schemas/shifts';
import { count, eq, sql } from 'drizzle-orm';
import { members, returns, saleLines, sales, shifts } from '../../db/schema';
import { requireBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { anyOf, groupBy, only, own, total } from '../shared/rows';

async function readDay(ctx: Context, branchId: string, date: string) {
  const daySales = own(
    ctx,
    sales,
    eq(sales.date, date),
    eq(sales.branchId, branchId),
    sql`${sales.number} is not null`,
  );
  const sellers = await ctx.db
    .select({
      userId: sales.sellerId,
      count: count(),
      total: total(sales.total),
      discount: total(sales.discount),
      cash: total(sales.cashAmount),
      card: total(sales.cardAmount),
      credit: total(sql`${sales.total} - ${sales.cashAmount} - ${sales.cardAmount}`),
    })
    .from(sales)
    .where(daySales)
    .groupBy(sales.sellerId);
  const refunds = await ctx.db
    .select({
      userId: returns.by,
      lines: returns.lines,
      total: returns.amount,
      cash: returns.cashAmount,
      card: returns.cardAmount,
      credit: sql<string>`${returns.debtCancelled} + ${returns.writeOffCancelled}`,
    })
    .from(returns)
    .where(own(ctx, returns, eq(returns.date, date), eq(returns.branchId, branchId)));
  const rates = await ctx.db
    .select({
      taxRate: saleLines.taxRate,
      amount: total(saleLines.total),
      tax: total(saleLines.tax),
    })
    .from(sales)
    .innerJoin(saleLines, own(ctx, saleLines, eq(saleLines.saleId, sales.id)))
    .where(daySales)
    .groupBy(saleLines.taxRate);
  const cashiers = await ctx.db
    .select({ userId: members.userId, name: members.name })
    .from(members)
    .where(
      own(
        ctx,
        members,
        anyOf(
          members.userId,
          [...sellers, ...refunds].map(({ userId }) => userId),
        ),
      ),
    )
    .orderBy(members.name);
  const cashUps = await ctx.db
    .select({ difference: total(shifts.difference) })
    .from(shifts)
    .where(own(ctx, shifts, eq(shifts.closedOn, date), eq(shifts.branchId, branchId)));
  return { sellers, refunds, rates, cashiers, cashDifference: only(cashUps).difference };
}

type Day = Awaited<ReturnType<typeof readDay>>;

function netByTaxRate(ctx: Context, { rates, refunds }: Day): DaySummary['byTax'] {
  const refunded = refunds
    .flatMap(({ lines }) => lines)
    .map(({ taxRate, amount, tax }) => ({
      taxRate,
      amount: dec(amount).neg(),
      tax: dec(tax).neg(),
    }));
  return [
    ...groupBy<{ taxRate: string; amount: DecimalLike; tax: DecimalLike }, string>(
      [...rates, ...refunded],
      (line) => line.taxRate,
    ),
  ]
    .map(([taxRate, lines]) => {
      const tax = sum(lines.map((line) => line.tax));
      return {
        taxRate,
        base: money(ctx, sum(lines.map((line) => line.amount)).minus(tax)),
        tax: money(ctx, tax),
      };
    })
    .sort((a, b) => dec(a.taxRate).cmp(b.taxRate));
}

export async function summariseDay(
  ctx: Context,
  { branchId, date = ctx.today }: DaySummaryQuery,
): Promise<DaySummary> {
  requireBranch(ctx, branchId, 'branchId');
  const day = await readDay(ctx, branchId, date);

  function takings(figure: 'total' | 'cash' | 'card' | 'credit', cashier?: string) {
    const theirs = ({ userId }: { userId: string | null }) => !cashier || userId === cashier;
    const sellers = day.sellers.filter(theirs);
    const sold = sum(sellers.map((row) => row[figure]));
    const refunded = sum(day.refunds.filter(theirs).map((row) => row[figure]));
    const saleCount = sum(sellers.map((row) => row.count)).toNumber();
    return {
      saleCount,
      sold: money(ctx, sold),
      refunded: money(ctx, refunded),
      net: money(ctx, sold.minus(refunded)),
    };
  }

  return {
    branchId,
    date,
    ...takings('total'),
    discount: money(ctx, sum(day.sellers.map(({ discount }) => discount))),
    cashDifference: money(ctx, day.cashDifference),
    byPayment: (['cash', 'card', 'credit'] as const).map((payment) => ({
      payment,
      ...takings(payment),
    })),
    byCashier: day.cashiers.map((cashier) => ({ ...cashier, ...takings('total', cashier.userId) })),
    byTax: netByTaxRate(ctx, day),
  };
}

import { sum } from '@erp/core/money';
import type { ShiftQuery } from '@erp/core/schemas/shifts';
import { count, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import { debtPayments, drawerMoves, returns, sales, shifts } from '../../db/schema';
import { notFound } from '../../failure';
import { inBranches, requireBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, nameOfUser, only, own, total } from '../shared/rows';

const selectShifts = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(shifts),
      openedByName: nameOfUser(ctx, shifts.openedBy),
      closedByName: nameOfUser(ctx, shifts.closedBy),
    })
    .from(shifts);

export function listShifts(ctx: Context, query: ShiftQuery) {
  const byState =
    query.open === undefined ? undefined : (query.open ? isNull : isNotNull)(shifts.closedAt);
  const where = own(ctx, shifts, inBranches(ctx, shifts.branchId, query.branchId), byState);
  return listPage(
    selectShifts(ctx),
    { where, by: { openedAt: shifts.openedAt, id: shifts.id }, descending: true },
    query,
  );
}

export async function getShift(ctx: Context, id: string) {
  const [shift] = await selectShifts(ctx).where(byId(ctx, shifts, id));
  if (!shift) throw notFound('Shift');
  requireBranch(ctx, shift.branchId);

  const sold = only(
    await ctx.db
      .select({ count: count(), cash: total(sales.cashAmount) })
      .from(sales)
      .where(own(ctx, sales, eq(sales.shiftId, id))),
  );
  const refunded = only(
    await ctx.db
      .select({ cash: total(returns.cashAmount) })
      .from(returns)
      .where(own(ctx, returns, eq(returns.shiftId, id))),
  );
  const collected = only(
    await ctx.db
      .select({ cash: total(debtPayments.amount) })
      .from(debtPayments)
      .where(own(ctx, debtPayments, eq(debtPayments.shiftId, id))),
  );
  const moves = await ctx.db
    .select({ ...getTableColumns(drawerMoves), byName: nameOfUser(ctx, drawerMoves.by) })
    .from(drawerMoves)
    .where(own(ctx, drawerMoves, eq(drawerMoves.shiftId, id)))
    .orderBy(drawerMoves.at);

  const expected = sum([
    shift.openingFloat,
    sold.cash,
    collected.cash,
    ...moves.map(({ amount }) => amount),
  ]).minus(refunded.cash);
  return {
    ...shift,
    saleCount: sold.count,
    cashSales: money(ctx, sold.cash),
    debtPayments: money(ctx, collected.cash),
    cashRefunds: money(ctx, refunded.cash),
    moves,
    expected: money(ctx, expected),
  };
}

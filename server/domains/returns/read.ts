import type { ReturnQuery } from '@erp/core/schemas/returns';
import { eq, getTableColumns } from 'drizzle-orm';
import { returns, sales } from '../../db/schema';
import { notFound } from '../../failure';
import { inBranches, requireBranch, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, findRow, ifGiven, nameOfUser, own } from '../shared/rows';

const selectReturns = (ctx: Context) =>
  ctx.db.select({ ...getTableColumns(returns), byName: nameOfUser(ctx, returns.by) }).from(returns);

export function listReturns(ctx: Context, query: ReturnQuery) {
  const where = own(
    ctx,
    returns,
    eq(returns.kind, 'return'),
    ifGiven(returns.saleId, query.saleId),
    inBranches(ctx, returns.branchId, query.branchId),
  );
  return listPage(
    selectReturns(ctx),
    { where, by: { date: returns.date, at: returns.at, id: returns.id }, descending: true },
    query,
  );
}

/** A return belongs to the branch that took it and to the one that made the sale. */
export async function getReturn(ctx: Context, id: string) {
  const [taken] = await selectReturns(ctx).where(byId(ctx, returns, id));
  if (!taken) throw notFound('Return');
  if (!worksIn(ctx, taken.branchId))
    requireBranch(ctx, (await findRow(ctx, sales, taken.saleId, 'Sale')).branchId);
  return taken;
}

import type { StockQuery } from '@erp/core/schemas/stock';
import { getTableColumns } from 'drizzle-orm';
import { stockLevels, stockMoves } from '../../db/schema';
import { findBranch, inBranches } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { ifGiven, nameOfUser, own } from '../shared/rows';

/** Whoever sees stock sees every branch's quantities, so as to know where to ask. */
export function listLevels(ctx: Context, query: StockQuery) {
  if (query.branchId) findBranch(ctx, query.branchId, 'branchId');
  const where = own(
    ctx,
    stockLevels,
    ifGiven(stockLevels.itemId, query.itemId),
    ifGiven(stockLevels.branchId, query.branchId),
  );
  return listPage(
    ctx.db.select().from(stockLevels),
    { where, by: { itemId: stockLevels.itemId, branchId: stockLevels.branchId } },
    query,
  );
}

export function listMoves(ctx: Context, query: StockQuery) {
  const where = own(
    ctx,
    stockMoves,
    ifGiven(stockMoves.itemId, query.itemId),
    inBranches(ctx, stockMoves.branchId, query.branchId),
  );
  return listPage(
    ctx.db
      .select({ ...getTableColumns(stockMoves), byName: nameOfUser(ctx, stockMoves.by) })
      .from(stockMoves),
    { where, by: { at: stockMoves.at, id: stockMoves.id }, descending: true },
    query,
  );
}

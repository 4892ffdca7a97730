import { barcodeKey } from '@erp/core/rules/barcodes';
import type { CountSheetQuery } from '@erp/core/schemas/reconciliations';
import type { BranchPageQuery } from '@erp/core/schemas/stock';
import { eq, getTableColumns, ne, or } from 'drizzle-orm';
import { countLines, items, reconciliations, stockLevels } from '../../db/schema';
import { notFound } from '../../failure';
import { inBranches, requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { byId, matching, nameOfUser, own } from '../shared/rows';

/** The items that keep stock, archived ones while the branch still has some. */
export async function listCountSheet(ctx: Context, query: CountSheetQuery) {
  const { branchId, barcode } = query;
  requireBranch(ctx, branchId, 'branchId');
  const { id, name, sku, unit, cost, searchText } = items;
  const where = own(
    ctx,
    items,
    eq(items.tracked, true),
    or(eq(items.archived, false), ne(stockLevels.qty, '0')),
    matching(searchText, query.q),
    barcode ? eq(items.barcodeKey, barcodeKey(barcode)) : undefined,
  );
  const page = await listPage(
    ctx.db
      .select({ id, name, sku, unit, cost, searchText, qty: stockLevels.qty })
      .from(items)
      .leftJoin(
        stockLevels,
        own(ctx, stockLevels, eq(stockLevels.itemId, id), eq(stockLevels.branchId, branchId)),
      ),
    { where, by: { searchText, id } },
    query,
  );
  return mapPage(page, (row) => ({ ...row, qty: row.qty ?? '0', readAt: ctx.now }));
}

const selectCounts = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(reconciliations), byName: nameOfUser(ctx, reconciliations.by) })
    .from(reconciliations);

export function listReconciliations(ctx: Context, query: BranchPageQuery) {
  const { id, at, branchId } = reconciliations;
  const where = own(ctx, reconciliations, inBranches(ctx, branchId, query.branchId));
  return listPage(selectCounts(ctx), { where, by: { at, id }, descending: true }, query);
}

export async function getReconciliation(ctx: Context, id: string) {
  const [count] = await selectCounts(ctx).where(byId(ctx, reconciliations, id));
  if (!count) throw notFound('Reconciliation');
  requireBranch(ctx, count.branchId);
  const lines = await ctx.db
    .select()
    .from(countLines)
    .where(own(ctx, countLines, eq(countLines.reconciliationId, id)))
    .orderBy(eq(countLines.countedQty, countLines.systemQty), countLines.name);
  return { ...count, lines };
}

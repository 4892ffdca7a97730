import { barcodeKey } from '@erp/core/rules/barcodes';
import type { PageQuery } from '@erp/core/schemas/common';
import type { ItemQuery } from '@erp/core/schemas/items';
import { eq, exists, isNotNull, or, sql } from 'drizzle-orm';
import { items, stockLevels } from '../../db/schema';
import { findBranch, inBranches } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, findRow, groupBy, idsOf, ifGiven, matching, only, own } from '../shared/rows';

async function withLevels<Item extends { id: string }>(ctx: Context, found: Item[]) {
  const ids = idsOf(found);
  const levels = await ctx.db
    .select()
    .from(stockLevels)
    .where(own(ctx, stockLevels, anyOf(stockLevels.itemId, ids)));
  const levelsByItem = groupBy(levels, (level) => level.itemId);
  return found.map((item) => ({ ...item, levels: levelsByItem.get(item.id) ?? [] }));
}

const hasBarcode = (code: string) => eq(items.barcodeKey, barcodeKey(code));

const isLow = (ctx: Context, branchId?: string) =>
  exists(
    ctx.db
      .select()
      .from(stockLevels)
      .where(
        own(
          ctx,
          stockLevels,
          eq(stockLevels.itemId, items.id),
          sql`${stockLevels.lowAlerted}`,
          inBranches(ctx, stockLevels.branchId, branchId),
        ),
      ),
  );

export async function listItems(ctx: Context, query: ItemQuery) {
  if (query.branchId) findBranch(ctx, query.branchId, 'branchId');
  const where = own(
    ctx,
    items,
    query.q ? or(matching(items.searchText, query.q), hasBarcode(query.q)) : undefined,
    query.barcode ? hasBarcode(query.barcode) : undefined,
    query.lowStock ? isLow(ctx, query.branchId) : undefined,
    ifGiven(items.category, query.category),
    ifGiven(items.isRaw, query.isRaw),
    ifGiven(items.tracked, query.tracked),
    ifGiven(items.incomplete, query.incomplete),
    eq(items.archived, query.archived),
  );
  const page = await listPage(
    ctx.db.select().from(items),
    { where, by: { searchText: items.searchText, id: items.id } },
    query,
  );
  return { ...page, items: await withLevels(ctx, page.items) };
}

export const getItem = async (ctx: Context, id: string) =>
  only(await withLevels(ctx, [await findRow(ctx, items, id, 'Item')]));

export const listCategories = (ctx: Context, query: PageQuery) =>
  listPage(
    ctx.db.selectDistinct({ name: sql<string>`${items.category}` }).from(items),
    {
      where: own(ctx, items, isNotNull(items.category), eq(items.archived, false)),
      by: { name: items.category },
    },
    query,
  );

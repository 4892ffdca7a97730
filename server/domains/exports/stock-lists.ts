import { shiftDay, startOfDayIn } from '@erp/core/calendar';
import { eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { items, stockLevels, stockMoves } from '../../db/schema';
import { can, inBranches, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { nameOfUser, own } from '../shared/rows';
import { branchName, figure, localTime, tableOf, yesOrNo, type List } from './list';

type Quantities = Record<string, string> | null;

const quantitiesByBranch = (ctx: Context) =>
  sql<Quantities>`(select json_object_agg(branch_id, qty::text) from ${stockLevels}
    where ${own(ctx, stockLevels, eq(stockLevels.itemId, items.id))})`;

/** Under the titles that the import knows, with a column of stock for each branch. */
export const itemList: List = (caller, { branchId }) => {
  const stockColumns = caller.branches
    .filter(({ id }) => worksIn(caller, id) && id === (branchId ?? id))
    .map(
      ({ id, name }) =>
        [
          `In stock [${name}]`,
          ({ stock }: { stock: Quantities }) => figure(stock?.[id] ?? null),
        ] as const,
    );
  return tableOf(
    (ctx, page) =>
      listPage(
        ctx.db.select({ ...getTableColumns(items), stock: quantitiesByBranch(ctx) }).from(items),
        { where: own(ctx, items), by: { searchText: items.searchText, id: items.id } },
        page,
      ),
    {
      SKU: (item) => item.sku,
      Name: (item) => item.name,
      Barcode: (item) => item.barcode,
      Category: (item) => item.category,
      Price: (item) => figure(item.price),
      Cost: can(caller, 'cost.view') && ((item) => figure(item.cost)),
      'Tax rate': (item) => `${item.taxRate}%`,
      Unit: (item) => item.unit,
      ...Object.fromEntries(stockColumns),
      'Reorder level': (item) => figure(item.reorderLevel) || 'off',
      'Target level': (item) => figure(item.targetLevel),
      Supplier: (item) => item.supplier,
      'Pack size': (item) => figure(item.packSize),
      'Lead time (days)': (item) => figure(item.leadTimeDays),
      'Price at till': (item) => yesOrNo(item.priceAtTill),
      'Track stock': (item) => yesOrNo(item.tracked),
      'Raw material': (item) => yesOrNo(item.isRaw),
      Archived: (item) => yesOrNo(item.archived),
      ID: (item) => item.id,
    },
  );
};

export const moveList: List = (caller, { branchId, from, to }) => {
  const startOf = (day: string) => startOfDayIn(caller.business.timeZone, day).toISOString();
  return tableOf(
    (ctx, page) =>
      listPage(
        ctx.db
          .select({
            ...getTableColumns(stockMoves),
            sku: items.sku,
            name: items.name,
            byName: nameOfUser(ctx, stockMoves.by),
          })
          .from(stockMoves)
          .innerJoin(items, own(ctx, items, eq(items.id, stockMoves.itemId))),
        {
          where: own(
            ctx,
            stockMoves,
            inBranches(ctx, stockMoves.branchId, branchId),
            from ? gte(stockMoves.at, startOf(from)) : undefined,
            to ? lt(stockMoves.at, startOf(shiftDay(to, 1))) : undefined,
          ),
          by: { at: stockMoves.at, id: stockMoves.id },
        },
        page,
      ),
    {
      Time: (move) => localTime(caller, move.at),
      Branch: (move) => branchName(caller, move.branchId),
      SKU: (move) => move.sku,
      Item: (move) => move.name,
      Type: (move) => move.type,
      Quantity: (move) => figure(move.qty),
      'Stock after': (move) => figure(move.qtyAfter),
      Reason: (move) => move.reason,
      By: (move) => move.byName,
    },
  );
};

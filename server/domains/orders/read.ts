import { dec, sum } from '@erp/core/money';
import type { SearchQuery } from '@erp/core/schemas/common';
import type { OrderQuery } from '@erp/core/schemas/orders';
import { eq, getTableColumns, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { items, orderLines, orders } from '../../db/schema';
import { notFound } from '../../failure';
import { inBranches, requireBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { BusinessContext, Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, byId, containing, ifGiven, nameOfUser, own } from '../shared/rows';

export const selectOrders = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(orders),
      byName: nameOfUser(ctx, orders.by),
      lineCount: ctx.db.$count(orderLines, own(ctx, orderLines, eq(orderLines.orderId, orders.id))),
    })
    .from(orders);

export function listOrders(ctx: Context, query: OrderQuery) {
  const where = own(
    ctx,
    orders,
    inBranches(ctx, orders.branchId, query.branchId),
    ifGiven(orders.status, query.status),
  );
  return listPage(
    selectOrders(ctx),
    { where, by: { number: orders.number }, descending: true },
    query,
  );
}

export async function getOrder(ctx: Context, id: string) {
  const [order] = await selectOrders(ctx).where(byId(ctx, orders, id));
  if (!order) throw notFound('Order');
  requireBranch(ctx, order.branchId);
  const { name, sku, barcode, unit, packSize, leadTimeDays, cost } = items;
  const { itemId, qty, receivedQty } = orderLines;
  const lines = await ctx.db
    .select({ itemId, qty, receivedQty, name, sku, barcode, unit, packSize, leadTimeDays, cost })
    .from(orderLines)
    .innerJoin(items, own(ctx, items, eq(items.id, itemId)))
    .where(own(ctx, orderLines, eq(orderLines.orderId, id)))
    .orderBy(items.searchText);
  const value = money(ctx, sum(lines.map((line) => dec(line.qty).times(line.cost))));
  return {
    ...order,
    lines,
    value,
    leadTimeDays: Math.max(...lines.map((line) => line.leadTimeDays)),
  };
}

export type WholeOrder = Awaited<ReturnType<typeof getOrder>>;

/** What is still to come of some items, on a branch's drafts and placed orders, soonest first. */
export const linesToCome = (ctx: BusinessContext, branchId: string, itemIds: readonly string[]) =>
  ctx.db
    .select({
      id: orders.id,
      number: orders.number,
      placed: sql<boolean>`${orders.status} = 'ordered'`,
      expectedDate: orders.expectedDate,
      itemId: orderLines.itemId,
      qty: sql<string>`trim_scale(${orderLines.qty} - ${orderLines.receivedQty})`,
    })
    .from(orderLines)
    .innerJoin(orders, own(ctx, orders, eq(orders.id, orderLines.orderId)))
    .where(
      own(
        ctx,
        orderLines,
        anyOf(orderLines.itemId, itemIds),
        gt(orderLines.qty, orderLines.receivedQty),
        eq(orders.branchId, branchId),
        inArray(orders.status, ['draft', 'ordered']),
      ),
    )
    .orderBy(orders.expectedDate, orders.number);

export function listSuppliers(ctx: Context, query: SearchQuery) {
  const { supplier } = items;
  const named = containing(supplier, query.q);
  return listPage(
    ctx.db.selectDistinct({ name: sql<string>`${supplier}` }).from(items),
    {
      where: own(ctx, items, isNotNull(supplier), eq(items.archived, false), named),
      by: { name: supplier },
    },
    query,
  );
}

import { neededQty } from '@erp/core/rules/work-orders';
import type { WorkOrderDetail, WorkOrderQuery } from '@erp/core/schemas/production';
import { eq, getTableColumns } from 'drizzle-orm';
import { items, stockLevels, workOrderLines, workOrders } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { notFound } from '../../failure';
import { inBranches, requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, byId, ifGiven, own } from '../shared/rows';
import { materialsFor, namedMaterials } from './boms';

export type WorkOrderRow = RowOf<typeof workOrders>;

const selectOrders = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(workOrders), name: items.name, unit: items.unit })
    .from(workOrders)
    .innerJoin(items, own(ctx, items, eq(items.id, workOrders.finishedItemId)));

export function listWorkOrders(ctx: Context, query: WorkOrderQuery) {
  const where = own(
    ctx,
    workOrders,
    inBranches(ctx, workOrders.branchId, query.branchId),
    ifGiven(workOrders.status, query.status),
  );
  return listPage(
    selectOrders(ctx),
    { where, by: { number: workOrders.number }, descending: true },
    query,
  );
}

/** A draft follows the item's bill of materials; from its release on, an order has its own copy. */
export async function needsOf(ctx: Context, order: WorkOrderRow) {
  const materials = await (order.status === 'draft'
    ? materialsFor(ctx, order.finishedItemId)
    : namedMaterials(ctx, workOrderLines, eq(workOrderLines.workOrderId, order.id)));
  return materials.map((material) => ({
    ...material,
    needed: neededQty(material.qtyPer, order.qty).toFixed(),
  }));
}

export async function getWorkOrder(ctx: Context, id: string): Promise<WorkOrderDetail> {
  const [order] = await selectOrders(ctx).where(byId(ctx, workOrders, id));
  if (!order) throw notFound('Work order');
  requireBranch(ctx, order.branchId);

  const needs = await needsOf(ctx, order);
  const itemIds = needs.map(({ rawItemId }) => rawItemId);
  const levels = await ctx.db
    .select({ itemId: stockLevels.itemId, qty: stockLevels.qty })
    .from(stockLevels)
    .where(
      own(
        ctx,
        stockLevels,
        anyOf(stockLevels.itemId, itemIds),
        eq(stockLevels.branchId, order.branchId),
      ),
    );
  const onHand = new Map(levels.map(({ itemId, qty }) => [itemId, qty]));
  return {
    ...order,
    materials: needs.map((need) => ({
      ...need,
      available: need.tracked ? (onHand.get(need.rawItemId) ?? '0') : null,
    })),
  };
}

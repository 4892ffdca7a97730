import { dec, ZERO } from '@erp/core/money';
import { canBecome, costWorkOrder, type workOrderSteps } from '@erp/core/rules/work-orders';
import type { NewWorkOrder, WorkOrderChanges } from '@erp/core/schemas/production';
import { max } from 'drizzle-orm';
import { workOrderLines, workOrders } from '../../db/schema';
import { refused } from '../../failure';
import { postJournal } from '../journals/post';
import { requireBranch, requireOpenBranch } from '../shared/access';
import { money, readAmount } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow, only, own } from '../shared/rows';
import { holdStock } from '../stock/hold';
import { moveStock, type Move } from '../stock/move';
import { requireEnough, trackedItem } from '../stock/shortages';
import { announceProduction } from './boms';
import { getWorkOrder, needsOf, type WorkOrderRow } from './read';

function saveOrder(ctx: Context, order: WorkOrderRow) {
  const cost = (field: 'labourCost' | 'overheadCost' | 'materialCost') =>
    money(ctx, readAmount(ctx, order[field], field));
  ctx.stage.upsert(workOrders, [
    {
      ...order,
      labourCost: cost('labourCost'),
      overheadCost: cost('overheadCost'),
      materialCost: cost('materialCost'),
    },
  ]);
  announceProduction(ctx, order.branchId);
  return getWorkOrder(ctx, order.id);
}

async function holdOrder(ctx: Context, id: string, next: keyof typeof workOrderSteps) {
  const order = await findRow(ctx, workOrders, id, 'Work order', { lock: true });
  requireBranch(ctx, order.branchId);
  if (canBecome(order.status, next)) return order;
  throw refused('work_order_state', `This cannot be done to a ${order.status} work order`);
}

export async function createWorkOrder(ctx: Context, input: NewWorkOrder) {
  const { branchId, finishedItemId: itemId } = input;
  requireOpenBranch(ctx, branchId);
  trackedItem(await holdStock(ctx, [branchId], [{ itemId }]), itemId, 'finishedItemId');

  ctx.lock('work order numbers');
  const { last } = only(
    await ctx.db
      .select({ last: max(workOrders.number) })
      .from(workOrders)
      .where(own(ctx, workOrders)),
  );
  const uncosted = { labourCost: '0', overheadCost: '0', materialCost: '0', unitCost: '0' };
  return saveOrder(ctx, {
    ...uncosted,
    ...input,
    number: (last ?? 0) + 1,
    status: 'draft',
    completedAt: null,
  });
}

/** An order can be changed for as long as it can be cancelled. */
export const updateWorkOrder = async (ctx: Context, id: string, changes: WorkOrderChanges) =>
  saveOrder(ctx, { ...(await holdOrder(ctx, id, 'cancelled')), ...changes });

export const cancelWorkOrder = async (ctx: Context, id: string) =>
  saveOrder(ctx, { ...(await holdOrder(ctx, id, 'cancelled')), status: 'cancelled' });

export async function releaseWorkOrder(ctx: Context, id: string) {
  const order = await holdOrder(ctx, id, 'released');
  const needs = await needsOf(ctx, order);
  if (needs.length === 0) throw refused('no_bom', 'Give the item a bill of materials first');
  ctx.stage.insert(
    workOrderLines,
    needs.map((need) => ({ ...need, workOrderId: id })),
  );
  return saveOrder(ctx, { ...order, status: 'released' });
}

export async function completeWorkOrder(ctx: Context, id: string) {
  const order = await holdOrder(ctx, id, 'completed');
  const { branchId, finishedItemId } = order;
  requireOpenBranch(ctx, branchId);

  const needs = (await needsOf(ctx, order)).map((need) => ({
    itemId: need.rawItemId,
    qty: dec(need.needed),
  }));
  const stock = await holdStock(ctx, 'everywhere', [...needs, { itemId: finishedItemId }]);
  const { name } = trackedItem(stock, finishedItemId, 'finishedItemId');
  await requireEnough(ctx, stock, branchId, needs);

  const materials = needs.map((need) => ({ ...stock.item(need.itemId), ...need }));
  const { materialCost, unitCost, postings } = costWorkOrder(
    order,
    materials,
    ctx.business.decimals,
  );
  const consumed = materials
    .filter(({ tracked, qty }) => tracked && qty.gt(ZERO))
    .map(({ itemId, qty }): Move => ({ itemId, branchId, qty: qty.neg() }));
  const corrections = await moveStock(ctx, stock, { type: 'consume', refId: id }, [
    ...consumed,
    { type: 'produce', itemId: finishedItemId, branchId, qty: dec(order.qty), cost: unitCost },
  ]);
  postJournal(ctx, { id, source: 'work_order', sourceId: id, memo: `#${order.number} ${name}` }, [
    ...postings,
    ...corrections,
  ]);
  return saveOrder(ctx, {
    ...order,
    status: 'completed',
    materialCost: materialCost.toFixed(),
    unitCost: unitCost.toFixed(),
    completedAt: ctx.now,
  });
}

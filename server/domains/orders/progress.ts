import { shiftDay } from '@erp/core/calendar';
import { dec, ZERO } from '@erp/core/money';
import type { Delivery, OrderChanges, OrderLine, Placement } from '@erp/core/schemas/orders';
import { eq } from 'drizzle-orm';
import { orderLines, orders } from '../../db/schema';
import { invalid, notFound, refused } from '../../failure';
import { requireBranch, requireOpenBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { findRow, indexBy, own } from '../shared/rows';
import { receiveStock } from '../stock/receive';
import { beginOrderChange, readLines } from './drafts';
import { matchAlertsToOrders } from './expected';
import { getOrder, type WholeOrder } from './read';

type Line = OrderLine & { receivedQty: string };
const leftOn = ({ qty, receivedQty }: Line) => dec(qty).minus(receivedQty);

async function holdOpen(ctx: Context, id: string) {
  const { branchId } = await findRow(ctx, orders, id, 'Order');
  requireBranch(ctx, branchId);
  beginOrderChange(ctx, branchId);
  const order = await getOrder(ctx, id);
  if (order.status === 'draft' || order.status === 'ordered') return order;
  throw refused('order_done', 'This order is already received or closed');
}

async function save(ctx: Context, { lines: before, ...head }: WholeOrder, lines: Line[] = before) {
  const complete = lines.every((line) => leftOn(line).eq(ZERO));
  ctx.stage.upsert(orders, [complete ? { ...head, status: 'received' } : head]);
  ctx.stage.upsert(
    orderLines,
    lines.map(({ itemId, qty, receivedQty }) => ({ orderId: head.id, itemId, qty, receivedQty })),
  );
  await matchAlertsToOrders(ctx, { branchId: head.branchId, lines: [...before, ...lines] });
  return getOrder(ctx, head.id);
}

function requireNotPast(ctx: Context, expectedDate: string) {
  if (expectedDate >= ctx.today) return;
  throw invalid('expectedDate', 'expected_past', 'The expected date cannot be in the past');
}

async function replaceLines(ctx: Context, order: WholeOrder, asked: OrderLine[]) {
  const wanted = await readLines(ctx, asked);
  const lines = new Map(wanted.map((line) => [line.itemId, { ...line, receivedQty: '0' }]));
  for (const { itemId, name, receivedQty } of order.lines) {
    const line = lines.get(itemId);
    if (dec(line?.qty ?? 0).lt(receivedQty)) {
      throw refused('below_received', `${receivedQty} of ${name} has already arrived`, {
        field: 'lines',
        details: { name, receivedQty },
      });
    }
    if (line) line.receivedQty = receivedQty;
  }
  await ctx.db.delete(orderLines).where(own(ctx, orderLines, eq(orderLines.orderId, order.id)));
  return [...lines.values()];
}

export async function updateOrder(ctx: Context, id: string, { lines, ...head }: OrderChanges) {
  const order = await holdOpen(ctx, id);
  if (head.expectedDate && head.expectedDate !== order.expectedDate) {
    requireNotPast(ctx, head.expectedDate);
  }
  return save(ctx, { ...order, ...head }, lines && (await replaceLines(ctx, order, lines)));
}

export async function placeOrder(ctx: Context, id: string, input: Placement) {
  const order = await holdOpen(ctx, id);
  requireOpenBranch(ctx, order.branchId);
  if (order.status !== 'draft') throw refused('order_placed', 'This is already ordered');
  const expectedDate =
    input.expectedDate ?? order.expectedDate ?? shiftDay(ctx.today, order.leadTimeDays);
  requireNotPast(ctx, expectedDate);
  return save(ctx, { ...order, status: 'ordered', expectedDate });
}

/** Marks the quantities as received on the order's lines, and returns them. */
function markReceived(order: WholeOrder, asked: Delivery['lines']) {
  const arrived =
    asked ?? order.lines.map((line) => ({ itemId: line.itemId, qty: leftOn(line).toFixed() }));
  const linesByItem = indexBy(order.lines, 'itemId');
  for (const [index, { itemId, qty }] of arrived.entries()) {
    const line = linesByItem.get(itemId);
    if (!line) throw notFound('Line', `lines.${index}.itemId`);
    const left = leftOn(line).toFixed();
    if (dec(qty).gt(left)) {
      throw refused('above_ordered', `Only ${left} of ${line.name} is still to come`, {
        field: `lines.${index}.qty`,
        details: { name: line.name, left },
      });
    }
    line.receivedQty = dec(line.receivedQty).plus(qty).toFixed();
  }
  return arrived.filter(({ qty }) => ZERO.lt(qty));
}

export async function receiveOrder(ctx: Context, id: string, input: Delivery) {
  const order = await holdOpen(ctx, id);
  if (order.status === 'draft') throw refused('order_not_placed', 'Mark it as ordered first');
  const lines = markReceived(order, input.lines);
  if (lines.length === 0) throw invalid('lines', 'nothing_arrived', 'Enter what has arrived');
  const note = [`#${order.number}`, order.supplier].filter(Boolean).join(' ');
  await receiveStock(ctx, { ...input, branchId: order.branchId, lines, note });
  return save(ctx, order);
}

export const closeOrder = async (ctx: Context, id: string) =>
  save(ctx, { ...(await holdOpen(ctx, id)), status: 'closed' });

import { sum, ZERO } from '@erp/core/money';
import { watchesStock } from '@erp/core/permissions';
import { orderQty } from '@erp/core/rules/restocking';
import { MAX_LINES } from '@erp/core/schemas/common';
import type { ListedItem, NewOrder, OrderLine } from '@erp/core/schemas/orders';
import { eq, inArray, max, sql } from 'drizzle-orm';
import { alerts, items, orderLines, orders, stockLevels } from '../../db/schema';
import { notFound } from '../../failure';
import { isUnresolved } from '../alerts/events';
import { freshPositions } from '../outlook/forecasts';
import type { PositionRow } from '../outlook/positions';
import { requireOpenBranch } from '../shared/access';
import type { Context, Stepper } from '../shared/context';
import { anyOf, groupBy, indexBy, newId, only, own } from '../shared/rows';
import { requireTracked } from '../stock/shortages';
import { getOrder, linesToCome, selectOrders } from './read';

/** Changes to orders are few, so they simply take turns. */
export function beginOrderChange(ctx: Context, branchId: string) {
  ctx.lock('orders');
  ctx.announce({ topic: 'orders' }, { anyOf: watchesStock, branchId });
}

/** Checks a request's lines, and makes one of those that name the same item. */
export async function readLines(ctx: Context, lines: readonly OrderLine[]) {
  const byItem = groupBy(lines, ({ itemId }) => itemId);
  const found = await ctx.db
    .select({ id: items.id, name: items.name, tracked: items.tracked, supplier: items.supplier })
    .from(items)
    .where(own(ctx, items, anyOf(items.id, [...byItem.keys()])));
  const known = indexBy(found, 'id');
  for (const [index, { itemId }] of lines.entries()) {
    const item = known.get(itemId);
    if (!item) throw notFound('Item', `lines.${index}.itemId`);
    requireTracked(item, `lines.${index}.itemId`);
  }
  return found.map(({ id, supplier }) => ({
    itemId: id,
    supplier,
    qty: sum(byItem.get(id)?.map(({ qty }) => qty) ?? []).toFixed(),
  }));
}

async function startDraft(ctx: Context, head: Omit<NewOrder, 'lines'>) {
  const { last } = only(
    await ctx.db
      .select({ last: max(orders.number) })
      .from(orders)
      .where(own(ctx, orders)),
  );
  ctx.stage.insert(orders, [
    { ...head, number: (last ?? 0) + 1, status: 'draft', at: ctx.now, by: ctx.member.userId },
  ]);
  return { id: head.id, lineCount: 0 };
}

const putLines = (ctx: Context, orderId: string, lines: readonly OrderLine[]) =>
  ctx.stage.upsert(
    orderLines,
    lines.map(({ itemId, qty }) => ({ orderId, itemId, qty, receivedQty: '0' })),
  );

export async function createOrder(ctx: Context, { lines, ...head }: NewOrder) {
  requireOpenBranch(ctx, head.branchId);
  const checked = await readLines(ctx, lines);
  beginOrderChange(ctx, head.branchId);
  await startDraft(ctx, head);
  putLines(ctx, head.id, checked);
  return getOrder(ctx, head.id);
}

/** Puts lines on the supplier's draft, or on new ones where it has none with room. */
async function addToDraft(ctx: Context, head: Omit<NewOrder, 'lines'>, lines: OrderLine[]) {
  const sameSupplier = sql`lower(${orders.supplier}) is not distinct from lower(${head.supplier})`;
  const drafts = await selectOrders(ctx)
    .where(
      own(
        ctx,
        orders,
        eq(orders.status, 'draft'),
        eq(orders.branchId, head.branchId),
        sameSupplier,
      ),
    )
    .orderBy(orders.number);
  const draft =
    drafts.find(({ lineCount }) => lineCount < MAX_LINES) ?? (await startDraft(ctx, head));
  const room = MAX_LINES - draft.lineCount;
  putLines(ctx, draft.id, lines.slice(0, room));
  if (lines.length > room) await addToDraft(ctx, { ...head, id: newId() }, lines.slice(room));
  return draft.id;
}

export async function listItem(ctx: Context, { id, branchId, ...line }: ListedItem) {
  requireOpenBranch(ctx, branchId);
  const { supplier } = only(await readLines(ctx, [line]));
  beginOrderChange(ctx, branchId);
  return getOrder(ctx, await addToDraft(ctx, { id, branchId, supplier }, [line]));
}

async function listWhatIsMissing(ctx: Context, branchId: string, positions: PositionRow[]) {
  beginOrderChange(ctx, branchId);
  const itemIds = positions.map(({ itemId }) => itemId);
  const toCome = groupBy(await linesToCome(ctx, branchId, itemIds), ({ itemId }) => itemId);
  const missing = positions.flatMap((position) => {
    const lines = toCome.get(position.itemId) ?? [];
    const qty = orderQty({ ...position, onOrder: sum(lines.map((line) => line.qty)) });
    const wanted = qty.gt(ZERO) && lines.every(({ placed }) => placed);
    return wanted ? { ...position, qty: qty.toFixed() } : [];
  });
  for (const [supplier, lines] of groupBy(missing, (line) => line.supplier)) {
    await addToDraft(ctx, { id: newId(), branchId, supplier }, lines);
  }
  return missing.length;
}

const ALERTS_A_STEP = 100;

export async function draftForAlerts(caller: Stepper, asked?: string) {
  const { step } = caller;
  const isOpen = inArray(alerts.status, ['open', 'acknowledged']);
  let count = 0;
  for (const branchId of asked ? [requireOpenBranch(caller, asked).id] : caller.member.branchIds) {
    const open = await step(async (ctx) =>
      ctx.db
        .select({ itemId: alerts.itemId })
        .from(alerts)
        .where(own(ctx, alerts, isUnresolved, isOpen, eq(alerts.branchId, branchId))),
    );
    for (let start = 0; start < open.length; start += ALERTS_A_STEP) {
      const itemIds = open.slice(start, start + ALERTS_A_STEP).map(({ itemId }) => itemId);
      const among = eq(stockLevels.branchId, branchId);
      const { positions } = await freshPositions(step, { itemIds, among });
      count += await step((ctx) => listWhatIsMissing(ctx, branchId, positions));
    }
  }
  return { count };
}

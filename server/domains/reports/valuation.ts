import { dec, ZERO } from '@erp/core/money';
import type { ReportQuery, ValuedItemQuery } from '@erp/core/schemas/reports';
import { count, eq, gt, ne, sql } from 'drizzle-orm';
import { items, stockLevels } from '../../db/schema';
import type { Caller } from '../../http/route';
import { inBranches } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { matching, only, own, total } from '../shared/rows';

const ITEMS_A_STEP = 2500;

const heldOfItem = (ctx: Context, branchId?: string) =>
  ctx.db
    .select({ qty: total(stockLevels.qty).as('qty') })
    .from(stockLevels)
    .where(
      own(
        ctx,
        stockLevels,
        eq(stockLevels.itemId, items.id),
        inBranches(ctx, stockLevels.branchId, branchId),
      ),
    )
    .as('held');

export async function listValuedItems(ctx: Context, query: ValuedItemQuery) {
  const { id, name, sku, unit, cost, searchText } = items;
  const held = heldOfItem(ctx, query.branchId);
  const page = await listPage(
    ctx.db
      .select({ id, name, sku, unit, cost, searchText, qty: held.qty })
      .from(items)
      .crossJoinLateral(held),
    {
      where: own(ctx, items, matching(searchText, query.q), ne(held.qty, '0')),
      by: { searchText, id },
    },
    query,
  );
  return mapPage(page, (item) => ({ ...item, value: money(ctx, dec(item.qty).times(item.cost)) }));
}

async function valueItemsAfter(ctx: Context, after: string | null, branchId?: string) {
  const held = heldOfItem(ctx, branchId);
  const batch = ctx.db
    .select({ id: items.id, cost: items.cost, qty: held.qty })
    .from(items)
    .crossJoinLateral(held)
    .where(own(ctx, items, after ? gt(items.id, after) : undefined))
    .orderBy(items.id)
    .limit(ITEMS_A_STEP)
    .as('batch');
  return only(
    await ctx.db
      .select({
        value: total(sql`${batch.qty} * ${batch.cost}`),
        inStock: count(sql`nullif(${batch.qty}, 0)`),
        lastId: sql<string | null>`max(${batch.id}::text collate "C")`,
      })
      .from(batch),
  );
}

/** Adds the items up in short steps, so that no till waits behind a large catalogue. */
export async function getStockValuation(caller: Caller, { branchId }: ReportQuery) {
  const stepAfter = (id: string | null) => caller.step((ctx) => valueItemsAfter(ctx, id, branchId));
  let value = ZERO;
  let itemCount = 0;
  for (let step = await stepAfter(null); step.lastId; step = await stepAfter(step.lastId)) {
    value = value.plus(step.value);
    itemCount += step.inStock;
  }
  return { total: money(caller, value), itemCount };
}

import { greatest, sum, ZERO, type DecimalLike } from '@erp/core/money';
import type { Shortage } from '@erp/core/schemas/stock';
import { desc, gt, ne } from 'drizzle-orm';
import { stockLevels } from '../../db/schema';
import { refused } from '../../failure';
import { findBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { anyOf, groupBy, own } from '../shared/rows';
import { qtyIn, type HeldItem, type HeldStock } from './hold';

interface Need {
  itemId: string;
  qty: DecimalLike;
}

/** The tracked items of which a branch has less than the lines take together. */
export function findShortages(stock: HeldStock, branchId: string, needs: readonly Need[]) {
  return [...groupBy(needs, (need) => need.itemId)].flatMap(([itemId, lines]) => {
    const item = stock.item(itemId);
    const available = greatest(qtyIn(item, branchId), ZERO);
    const missing = sum(lines.map(({ qty }) => qty)).minus(available);
    return item.tracked && missing.gt(ZERO) ? [{ item, available, missing }] : [];
  });
}

function describe({ name, available, missing, elsewhere }: Shortage) {
  const others = elsewhere.map((branch) => `${branch.name} has ${branch.qty}`);
  return `${name} (${[`${available} here`, `${missing} missing`, ...others].join(', ')})`;
}

/** Refuses with each short item, how much is missing, and the branches that have it. */
export async function requireEnough(
  ctx: Context,
  stock: HeldStock,
  branchId: string,
  needs: readonly Need[],
) {
  const short = findShortages(stock, branchId, needs);
  if (short.length === 0) return;

  const itemIds = short.map(({ item }) => item.id);
  const levels = await ctx.db
    .select()
    .from(stockLevels)
    .where(
      own(
        ctx,
        stockLevels,
        anyOf(stockLevels.itemId, itemIds),
        ne(stockLevels.branchId, branchId),
        gt(stockLevels.qty, '0'),
      ),
    )
    .orderBy(desc(stockLevels.qty));
  const levelsByItem = groupBy(levels, (level) => level.itemId);
  const shortages = short.map(({ item, available, missing }): Shortage => ({
    itemId: item.id,
    name: item.name,
    available: available.toFixed(),
    missing: missing.toFixed(),
    elsewhere: (levelsByItem.get(item.id) ?? []).map(({ branchId, qty }) => ({
      branchId,
      name: findBranch(ctx, branchId).name,
      qty,
    })),
  }));
  throw refused('insufficient_stock', `Insufficient stock: ${shortages.map(describe).join('; ')}`, {
    details: { shortages },
  });
}

/** The item of a request's line, refused if it keeps no stock. */
export const trackedItem = (stock: HeldStock, itemId: string, field: string) =>
  requireTracked(stock.item(itemId, field), field);

export function requireTracked<Item extends Pick<HeldItem, 'name' | 'tracked'>>(
  item: Item,
  field: string,
) {
  if (item.tracked) return item;
  throw refused('item_untracked', `${item.name} keeps no stock`, {
    field,
    details: { name: item.name },
  });
}

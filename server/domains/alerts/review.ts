import type { Branch } from '@erp/core/schemas/business';
import { eq } from 'drizzle-orm';
import { stockLevels } from '../../db/schema';
import type { BusinessContext } from '../shared/context';
import { own } from '../shared/rows';
import { holdStock, type HeldStock } from '../stock/hold';
import { flagLevel, recordCrossings } from './rule';

/** Applies the low-stock rule to held stock whose settings have changed. */
export async function reviewHeld(ctx: BusinessContext, stock: HeldStock) {
  const crossings = [...stock.items.values()].flatMap((item) =>
    [...item.levels.values()].flatMap((level) => flagLevel(ctx, item, level, level.qty) ?? []),
  );
  ctx.stage.upsert(
    stockLevels,
    crossings.map(({ level }) => level),
  );
  await recordCrossings(ctx, crossings, { cause: 'settings' });
}

/** Applies the low-stock rule after any number of items' levels, tracking or archiving changed. */
export async function reviewItems(ctx: BusinessContext, itemIds: readonly string[]) {
  const wanted = itemIds.map((itemId) => ({ itemId }));
  await reviewHeld(ctx, await holdStock(ctx, 'everywhere', wanted));
}

/** Applies the low-stock rule to a branch that has just been archived or reopened. */
export async function reviewBranch(ctx: BusinessContext, branch: Branch) {
  const stocked = await ctx.db
    .select({ itemId: stockLevels.itemId })
    .from(stockLevels)
    .where(own(ctx, stockLevels, eq(stockLevels.branchId, branch.id)));
  const branches = ctx.branches.map((other) => (other.id === branch.id ? branch : other));
  await reviewHeld({ ...ctx, branches }, await holdStock(ctx, [branch.id], stocked));
}

import { dayIn } from '@erp/core/calendar';
import { dec, sum, ZERO, type Decimal } from '@erp/core/money';
import { seesStock } from '@erp/core/permissions';
import { averageIn } from '@erp/core/rules/costing';
import { credit, debit, type Posting } from '@erp/core/rules/postings';
import type { MoveType } from '@erp/core/schemas/stock';
import { sql } from 'drizzle-orm';
import { items, stockLevels, stockMoves } from '../../db/schema';
import { announceAlerts } from '../alerts/events';
import { flagLevel, recordCrossings } from '../alerts/rule';
import type { Context } from '../shared/context';
import { idsOf, newId, own } from '../shared/rows';
import { levelOf, qtyIn, qtyOverall, type HeldItem, type HeldLevel, type HeldStock } from './hold';

export interface Move {
  itemId: string;
  branchId: string;
  /** Positive into the branch, negative out of it. */
  qty: Decimal;
  /** The unit cost to average in, or out again. Without it the item's cost stays as it is. */
  cost?: Decimal;
  /** The cost to go back to where averaging a move out leaves none. */
  costIfEmptied?: Decimal;
  reason?: string;
  /** In place of the cause's, for a move that belongs to another document. */
  type?: MoveType;
  refId?: string;
}

interface Cause {
  type: MoveType;
  refId: string;
  /** By default now, and the caller. */
  at?: string;
  by?: string;
}

const MAX_LEVELS_IN_EVENT = 40;

/**
 * The one way in which stock changes. It applies the low-stock rule to where each level ends up,
 * and does not judge whether there is enough. Returns postings that the document's journal must
 * include: they keep the inventory account equal to the valuation where a cost was set outright.
 */
export async function moveStock(
  ctx: Context,
  stock: HeldStock,
  cause: Cause,
  moves: readonly Move[],
): Promise<Posting[]> {
  const { type, refId, at = ctx.now, by = ctx.member.userId } = cause;
  const changed = new Map<HeldLevel, { item: HeldItem; qtyBefore: string }>();
  const recosted = new Set<HeldItem>();
  const corrections = new Map<string, Decimal>();

  const rows = moves.map((move) => {
    const { itemId, branchId, qty, cost, reason } = move;
    const item = stock.item(itemId);
    if (cost) {
      if (!stock.everywhere) throw new Error('A move with a cost needs the stock held everywhere');
      const average = averageIn(
        { qty: qtyOverall(item), cost: dec(item.cost) },
        { qty, cost },
        move.costIfEmptied,
      );
      if (!average.cost.eq(item.cost)) recosted.add(item);
      item.cost = average.cost.toFixed();
      corrections.set(branchId, sum([corrections.get(branchId) ?? ZERO, average.correction]));
    }
    const level = levelOf(item, branchId, ctx.now);
    if (!changed.has(level)) changed.set(level, { item, qtyBefore: level.qty });
    level.qty = qtyIn(item, branchId).plus(qty).toFixed();
    return {
      id: newId(),
      itemId,
      branchId,
      qty: qty.toFixed(),
      qtyAfter: level.qty,
      type: move.type ?? type,
      refId: move.refId ?? refId,
      reason,
      at,
      by,
    };
  });

  ctx.stage.insert(stockMoves, rows);
  const backdated = at !== ctx.now && dayIn(ctx.business.timeZone, new Date(at)) < ctx.today;
  const crossings = [...changed].flatMap(([level, { item, qtyBefore }]) => {
    level.version++;
    level.changedAt = ctx.now;
    if (backdated) level.backdatedMoves++;
    return flagLevel(ctx, item, level, qtyBefore) ?? [];
  });
  saveLevels(ctx, [...changed.keys()]);
  if (crossings.length > 0) await recordCrossings(ctx, crossings, { cause: type, by });
  if (recosted.size > 0) await saveCosts(ctx, [...recosted]);
  return [...corrections].flatMap(([branchId, amount]) => [
    debit('inventory', amount, branchId),
    credit('cogs', amount, branchId),
  ]);
}

function saveLevels(ctx: Context, levels: HeldLevel[]) {
  if (levels.length === 0) return;
  ctx.stage.upsert(stockLevels, levels);

  const changes = levels.map(({ itemId, branchId, qty, version }) => ({
    itemId,
    branchId,
    qty,
    version,
  }));
  ctx.announce(
    { topic: 'stock', levels: levels.length <= MAX_LEVELS_IN_EVENT ? changes : undefined },
    { anyOf: seesStock },
  );
  announceAlerts(
    ctx,
    levels.filter((level) => level.lowAlerted).map((level) => level.branchId),
  );
}

export async function saveCosts(ctx: Context, recosted: HeldItem[]) {
  const ids = sql.param(idsOf(recosted));
  const costs = sql.param(recosted.map(({ cost }) => cost));
  await ctx.db
    .update(items)
    .set({ cost: sql`fresh.cost` })
    .from(sql`unnest(${ids}::uuid[], ${costs}::numeric[]) as fresh(id, cost)`)
    .where(own(ctx, items, sql`${items.id} = fresh.id`));
}
